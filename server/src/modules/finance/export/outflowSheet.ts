import type { LocalDate } from '@domkrat/core/common/localTime';
import { convertToRoubles } from '@domkrat/core/common/money';
import { PAYMENT_SOURCE_LABELS, type PaymentSource } from '@domkrat/core/shifts/schemas';
import type { WorkbookColumn, WorkbookSheet } from '../../../spreadsheets/writeWorkbook';

interface Outflow {
  date: LocalDate;
  /** The category or the recipient. */
  subject: string;
  /** Negative in a reversal. */
  amount: number;
  payment_source: PaymentSource | null;
  comment: string;
}

export const DATE_COLUMN: WorkbookColumn = { title: 'Дата', isDate: true };
export const TAX_ID_COLUMN: WorkbookColumn = { title: 'ИНН', width: 14 };

export function defineMoneyColumn(title: string): WorkbookColumn {
  return { title: `${title}, ₽`, width: 16, isMoney: true };
}

/** The layout that expenses, supplier payments and payouts share. */
export function buildOutflowSheet(
  name: string,
  subjectTitle: string,
  outflows: Outflow[],
): WorkbookSheet {
  return {
    name,
    columns: [
      DATE_COLUMN,
      { title: subjectTitle, width: 44 },
      defineMoneyColumn('Сумма'),
      { title: 'Откуда деньги', width: 16 },
      { title: 'Комментарий', width: 40 },
    ],
    rows: outflows.map(({ date, subject, amount, payment_source, comment }) => [
      date,
      subject,
      convertToRoubles(amount),
      payment_source && PAYMENT_SOURCE_LABELS[payment_source],
      amount < 0 ? 'Отмена' : comment,
    ]),
  };
}
