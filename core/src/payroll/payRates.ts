/**
 * A rate that an order has copied. A service rate has both ids, an item's promo rate has only
 * `line_id`, and the advisor's turnover rate has only `employee_id`.
 */
export interface PayRate {
  line_id: string | null;
  employee_id: string | null;
  rate_pct: number;
}

type PayRateKey = Omit<PayRate, 'rate_pct'>;

export function findPayRate(rates: readonly PayRate[], key: PayRateKey): PayRate | undefined {
  return rates.find((rate) => rate.line_id === key.line_id && rate.employee_id === key.employee_id);
}

/** An employee who stays keeps the copied rate, and a new one gets their current rate. */
export function keepCopiedRates(
  currentRates: readonly PayRate[],
  copiedRates: readonly PayRate[],
): PayRate[] {
  return currentRates.map((rate) => findPayRate(copiedRates, rate) ?? rate);
}
