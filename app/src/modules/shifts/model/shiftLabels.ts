import { formatDate, formatRelativeDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import {
  formatAmount,
  formatCount,
  formatMoney,
  selectPluralForm,
} from '@domkrat/core/common/numberFormat';
import { isCashReversal } from '@domkrat/core/shifts/cashTransfers';
import {
  CASH_COLLECTION_LABELS,
  type CashCollection,
  type CashShift,
  type ShiftTotals,
} from '@domkrat/core/shifts/schemas';
import type { Tone } from '../../../theme';

export function formatShiftNumber({ number }: CashShift): string {
  return `Смена № ${number}`;
}

/** Formats as `Открыта в 08:52`, `Открыта вчера в 08:52` or `Закрыта 12 января в 20:05`. */
export function describeShiftStatus(
  { opened_at, closed_at }: Pick<CashShift, 'opened_at' | 'closed_at'>,
  timeZone: string,
  today: LocalDate,
): string {
  const instant = closed_at ?? opened_at;
  const date = getLocalDate(instant, timeZone);
  const day = date === today ? '' : ` ${formatRelativeDate(date, today)}`;

  return `${closed_at ? 'Закрыта' : 'Открыта'}${day} в ${formatTime(instant, timeZone)}`;
}

/** Formats as `15 января, 08:52–20:05`, or `14 января – 15 января` for a shift of several days. */
export function describeShiftInterval(
  { opened_at, closed_at }: CashShift,
  timeZone: string,
  today: LocalDate,
): string {
  const openingDay = formatDate(getLocalDate(opened_at, timeZone), today);
  const openingTime = formatTime(opened_at, timeZone);
  if (!closed_at) {
    return `${openingDay}, с ${openingTime}`;
  }

  const closingDay = formatDate(getLocalDate(closed_at, timeZone), today);
  return closingDay === openingDay
    ? `${openingDay}, ${openingTime}–${formatTime(closed_at, timeZone)}`
    : `${openingDay} – ${closingDay}`;
}

/** Appends the first word of the employee's name: `Открыта в 08:52 · Ольга`. */
export function appendAuthor(text: string, author: { name: string } | undefined): string {
  return author ? `${text} · ${author.name.split(' ')[0]}` : text;
}

/** Formats as `Размен 5 000 + оплаты 48 300 − инкассация 30 000`, without the zero terms. */
export function describeExpectedCash(float: number, { takings, collections }: ShiftTotals): string {
  const terms = [
    { label: takings.cash < 0 ? 'возвраты' : 'оплаты', amount: takings.cash },
    { label: 'внесения', amount: -collections.deposit },
    { label: 'инкассация', amount: -collections.collection },
    {
      label: 'выплаты',
      amount: -(collections.payroll + collections.supplier + collections.expense),
    },
  ]
    .filter(({ amount }) => amount !== 0)
    .map(({ label, amount }) =>
      [amount > 0 ? '+' : '−', label, formatAmount(Math.abs(amount))].join('\u00A0'),
    );

  return [`Размен ${formatAmount(float)}`, ...terms].join(' ');
}

/** `difference` is counted minus expected cash. */
export function describeCashDifference(difference: number): { label: string; tone: Tone } {
  if (difference === 0) return { label: 'Касса сходится', tone: 'success' };
  return difference < 0
    ? { label: 'Недостача', tone: 'error' }
    : { label: 'Излишек', tone: 'warning' };
}

/** `difference` is the float minus the cash counted at the previous close. */
export function describeFloatDifference(difference: number): string {
  return `Размен на ${formatMoney(Math.abs(difference))} ${difference < 0 ? 'меньше' : 'больше'}`;
}

export function describeBlockedClose(receiptCount: number): string {
  const verb = selectPluralForm(receiptCount, ['пробит', 'пробиты', 'пробиты']);
  return `Смену нельзя закрыть, пока не ${verb} ${formatCount(receiptCount, ['чек', 'чека', 'чеков'])}`;
}

export function getCashCollectionTitle(collection: CashCollection): string {
  return CASH_COLLECTION_LABELS[collection.kind] + (isCashReversal(collection) ? ': отмена' : '');
}

export function getReversalTitle({ kind }: CashCollection): string {
  return kind === 'deposit' ? 'Отмена внесения' : 'Отмена инкассации';
}
