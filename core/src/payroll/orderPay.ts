import { groupBy, sumBy, unionBy } from 'es-toolkit';
import { calculatePercentage, multiplyAmount, prorateAmount } from '../common/money';
import { findOnlyMechanicId } from '../orders/listOrderMechanicIds';
import {
  listMechanicShares,
  splitAmountByShares,
  type MechanicShare,
} from '../orders/mechanicShares';
import type { OrderLine, WorkOrder } from '../orders/schemas';
import { findPayRate, type PayRate } from './payRates';
import type { PayEntry } from './schemas';

type PayableLine = Pick<
  OrderLine,
  'id' | 'kind' | 'name' | 'qty' | 'price' | 'total' | 'returned_qty' | 'mechanic_shares'
>;

export type PayableOrder<Line extends PayableLine = PayableLine> = Pick<
  WorkOrder,
  'kind' | 'advisor_id' | 'mechanic_id'
> & { lines: readonly Line[] };

/** What an order owes one employee for one line, or for its turnover when `line_id` is null. */
export type OrderAccrual = Pick<
  PayEntry,
  'employee_id' | 'accrual_kind' | 'comment' | 'share_pct' | 'rate_pct' | 'line_amount' | 'amount'
> & { line_id: string | null };

/** Returns the part of a whole line's `amount` that belongs to its unreturned quantity. */
export function calculateUnreturnedAmount(
  amount: number,
  line: Pick<OrderLine, 'qty' | 'returned_qty'>,
): number {
  return amount - prorateAmount(amount, line.returned_qty, line.qty);
}

/** A warranty order is free, so its services are valued at their price. Its goods earn nothing. */
function calculatePayBase(order: PayableOrder, line: PayableLine): number {
  if (order.kind !== 'warranty') {
    return line.total;
  }
  return line.kind === 'service' ? multiplyAmount(line.price, line.qty) : 0;
}

/** A goods line without a mechanic belongs to the order's only mechanic. */
function listPaidShares(order: PayableOrder, line: PayableLine): MechanicShare[] {
  return line.kind === 'goods' && line.mechanic_shares.length === 0
    ? listMechanicShares({ mechanic_id: findOnlyMechanicId(order) })
    : line.mechanic_shares;
}

function calculateLinePay(
  order: PayableOrder,
  line: PayableLine,
  rates: readonly PayRate[],
): OrderAccrual[] {
  const isService = line.kind === 'service';
  const parts = splitAmountByShares(calculatePayBase(order, line), listPaidShares(order, line));

  return parts.map(({ employee_id, share_pct, amount }) => {
    const rateKey = { line_id: line.id, employee_id: isService ? employee_id : null };
    const rate_pct = findPayRate(rates, rateKey)?.rate_pct ?? 0;

    return {
      employee_id,
      line_id: line.id,
      accrual_kind: isService ? 'service' : 'promo',
      comment: line.name,
      share_pct,
      rate_pct,
      line_amount: calculateUnreturnedAmount(amount, line),
      amount: calculateUnreturnedAmount(calculatePercentage(amount, rate_pct), line),
    };
  });
}

function calculateTurnoverPay(order: PayableOrder, rates: readonly PayRate[]): OrderAccrual[] {
  if (order.advisor_id === null || order.kind === 'warranty') {
    return [];
  }

  const key = { line_id: null, employee_id: order.advisor_id };
  const rate_pct = findPayRate(rates, key)?.rate_pct ?? 0;
  const turnover = sumBy(order.lines, (line) => calculateUnreturnedAmount(line.total, line));

  return [
    {
      ...key,
      accrual_kind: 'turnover',
      comment: '',
      share_pct: 100,
      rate_pct,
      line_amount: turnover,
      amount: calculatePercentage(turnover, rate_pct),
    },
  ];
}

/** Returns all that a closed order owes its employees, net of returns. */
export function calculateOrderPay(
  order: PayableOrder,
  rates: readonly PayRate[],
  atFaultMechanicIds: readonly string[],
): OrderAccrual[] {
  const lineAccruals = order.lines
    .flatMap((line) => calculateLinePay(order, line, rates))
    .filter(({ employee_id }) => !atFaultMechanicIds.includes(employee_id));

  return [...lineAccruals, ...calculateTurnoverPay(order, rates)];
}

function getAccrualKey({ employee_id, line_id }: OrderAccrual): string {
  return [employee_id, line_id].join();
}

/** Returns the entries that bring the sums of `postedEntries` to `dueAccruals`. */
export function calculatePayDifferences(
  dueAccruals: readonly OrderAccrual[],
  postedEntries: readonly OrderAccrual[],
): OrderAccrual[] {
  const entriesByKey = groupBy(postedEntries, getAccrualKey);
  // The newest entry comes first, because it has the rate of the amount that is still posted.
  const emptyAccruals = postedEntries
    .map((entry) => ({ ...entry, share_pct: 0, line_amount: 0, amount: 0 }))
    .reverse();

  return unionBy<OrderAccrual, string>(dueAccruals, emptyAccruals, getAccrualKey)
    .map((accrual) => {
      const entries = entriesByKey[getAccrualKey(accrual)] ?? [];

      return {
        ...accrual,
        line_amount: (accrual.line_amount ?? 0) - sumBy(entries, (entry) => entry.line_amount ?? 0),
        amount: accrual.amount - sumBy(entries, (entry) => entry.amount),
      };
    })
    .filter(({ amount }) => amount !== 0);
}

/** Returns the lines whose pay would go to nobody. A counter sale needs no mechanic. */
export function listUnassignedLines<Line extends PayableLine>(
  order: PayableOrder<Line>,
  hasPromoRate: (line: Line) => boolean,
): Line[] {
  if (order.kind === 'counter_sale' || order.kind === 'imported') {
    return [];
  }

  return order.lines.filter(
    (line) =>
      (line.kind === 'service' || hasPromoRate(line)) &&
      calculateUnreturnedAmount(calculatePayBase(order, line), line) > 0 &&
      listPaidShares(order, line).length === 0,
  );
}
