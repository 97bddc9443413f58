import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import { listRows, type Tables } from './tables';

type ValueFormatter = (value: unknown, tables: Tables) => string | undefined;

/** The label and the formatter of each field, by its name. */
export type FieldFormats = Partial<Record<string, [label: string, formatValue: ValueFormatter]>>;

export const formatText: ValueFormatter = (value) => String(value);
export const formatDecimal: ValueFormatter = (value) => formatNumber(Number(value));
export const formatKopecks: ValueFormatter = (value) => formatMoney(Number(value));
export const formatFlag: ValueFormatter = (value) => (value ? 'да' : 'нет');

export const formatInstant: ValueFormatter = (value, tables) => {
  const [organisation] = listRows(tables.organisations);
  return organisation && formatNumericDateTime(String(value), organisation.time_zone);
};

export function createLabelFormatter(labels: Record<string, string>): ValueFormatter {
  return (value) => labels[String(value)];
}

/** The fields that several modules have. */
export const commonFieldFormats: FieldFormats = {
  name: ['Наименование', formatText],
  notes: ['Заметка', formatText],
  comment: ['Комментарий', formatText],
  archived: ['В архиве', formatFlag],
  phone: ['Телефон', (value) => formatPhone(String(value))],
  address: ['Адрес', formatText],
  qty: ['Количество', formatDecimal],
  unit: ['Единица', createLabelFormatter(UNIT_LABELS)],
  price: ['Цена', formatKopecks],
};
