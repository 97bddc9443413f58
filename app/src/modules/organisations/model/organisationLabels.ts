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
