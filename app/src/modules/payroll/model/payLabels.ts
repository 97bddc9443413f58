import { formatMoney, formatNumber, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { Employee } from '@domkrat/core/employees/schemas';
import {
  calculateBalanceChange,
  calculateEarnings,
  calculatePayouts,
} from '@domkrat/core/payroll/payBalance';
import { isPayout } from '@domkrat/core/payroll/payEntries';
import {
  PAY_ENTRY_TYPES,
  type PayBalance,
  type PayEntry,
  type PayEntryType,
} from '@domkrat/core/payroll/schemas';
import { getRoleLabel } from '../../../common/enumLabels';
import type { Tone } from '../../../theme';
import { getPayEntryTitle } from './payEntryTexts';

/** Formats as `Премия 5 000 ₽`. */
export function formatPayEntrySummary(entry: PayEntry): string {
  return `${getPayEntryTitle(entry)} ${formatMoney(entry.amount)}`;
}

/** Returns null for an entry that needs no confirmation and is not reversed. */
export function getPayEntryStatus(entry: PayEntry): { label: string; tone: Tone } | null {
  if (entry.reversed_at !== null) return { label: 'Отменено', tone: 'neutral' };
  if (entry.status === 'pending') return { label: 'Не подтверждено', tone: 'warning' };
  return entry.confirmed_at === null ? null : { label: 'Подтверждено', tone: 'success' };
}

/** Formats the entry's effect on the balance as `+800 ₽` or `−5 000 ₽`. */
export function formatBalanceChange(entry: PayEntry): string {
  // The sign of a type from a newer server is unknown.
  return PAY_ENTRY_TYPES.includes(entry.type)
    ? formatSignedMoney(calculateBalanceChange([entry]))
    : formatMoney(entry.amount);
}

/** Describes how the recipient sees or confirms a new entry. */
export function describeRecipientAction(
  type: PayEntryType,
  { name, active }: Pick<Employee, 'name' | 'active'>,
): string {
  if (active) {
    return isPayout(type)
      ? `${name} подтвердит получение в своём телефоне.`
      : `${name} увидит запись в своей зарплате.`;
  }

  return isPayout(type)
    ? `${name} не сможет подтвердить выплату: доступ закрыт. Возьмите подпись на расчётном листке.`
    : `${name} не увидит запись: доступ закрыт.`;
}

export function getBalanceLabel(balance: number): string {
  return balance < 0 ? 'Долг сотрудника' : 'К выплате';
}

/** Formats as `Механик · 40% с работ · оклад 20 000 ₽`. */
export function describePayTerms({
  role,
  service_rate_pct = 0,
  turnover_rate_pct = 0,
  monthly_base_pay = 0,
}: Employee): string {
  const terms = [getRoleLabel(role)];
  if (service_rate_pct > 0) terms.push(`${formatNumber(service_rate_pct)}% с работ`);
  if (turnover_rate_pct > 0) terms.push(`${formatNumber(turnover_rate_pct)}% с заказов`);
  if (monthly_base_pay > 0) terms.push(`оклад ${formatMoney(monthly_base_pay)}`);

  return terms.join(' · ');
}

/** Returns the signed non-zero lines that sum to `total_balance`. */
export function listBalanceLines({
  totals,
  opening_balance,
  total_balance,
}: PayBalance): { label: string; amount: number }[] {
  const closingBalance = opening_balance + calculateEarnings(totals) - calculatePayouts(totals);

  return [
    { label: 'Остаток с прошлых месяцев', amount: opening_balance },
    { label: 'Начислено', amount: totals.accrual },
    { label: 'Премии', amount: totals.bonus },
    { label: 'Штрафы', amount: -totals.fine },
    { label: 'Выдано авансом', amount: -totals.advance },
    { label: 'Выплачено', amount: -totals.salary },
    { label: 'Записи следующих месяцев', amount: total_balance - closingBalance },
  ].filter(({ amount }) => amount !== 0);
}
