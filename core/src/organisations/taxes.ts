import Big from 'big.js';
import { roundToKopecks } from '../common/money';
import type { TaxSystem, VatRate } from './schemas';

export const VAT_PERCENTS: Record<VatRate, number> = { none: 0, vat5: 5, vat7: 7, vat22: 22 };

export const PATENT_VAT_MESSAGE = 'На патенте нет НДС. Выберите «Без НДС»';

export function isVatRateAllowed(settings: { tax_system: TaxSystem; vat_rate: VatRate }): boolean {
  return settings.tax_system !== 'patent' || settings.vat_rate === 'none';
}

export function formatVatRate(vatRate: VatRate): string {
  return vatRate === 'none' ? 'Без НДС' : `НДС ${VAT_PERCENTS[vatRate]}%`;
}

/** Returns the VAT that `amount` already includes. */
export function calculateIncludedVat(amount: number, vatRate: VatRate): number {
  const percent = VAT_PERCENTS[vatRate];
  return roundToKopecks(new Big(amount).times(percent).div(100 + percent));
}
