import type { TillMode } from '@domkrat/core/employees/permissions';
import type { TaxSystem } from '@domkrat/core/organisations/schemas';

export const TAX_SYSTEM_LABELS: Record<TaxSystem, string> = {
  osn: 'Общая (ОСН)',
  usn_income: 'УСН «Доходы»',
  usn_income_outcome: 'УСН «Доходы минус расходы»',
  patent: 'Патент',
};

export const TILL_MODE_LABELS: Record<TillMode, string> = {
  mechanic: 'Кассу ведёт механик',
  cashier: 'Отдельный кассир',
};

/** Returns one sentence for each organisation that has unsent edits, or an empty string. */
export function describeUnsentEdits(
  organisations: { name: string; unsentCount: number }[],
): string {
  return organisations
    .filter(({ unsentCount }) => unsentCount > 0)
    .map(({ name, unsentCount }) => `${name}: не отправлено правок — ${unsentCount}.`)
    .join(' ');
}
