import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { formatMoney, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { UNIT_LABELS } from '@domkrat/core/common/quantity';
import { MESSENGER_LABELS } from '../modules/clients/model/clientLabels';
import { listRows, type Tables } from './tables';

type ValueFormatter = (value: string | number | boolean, tables: Tables) => string | undefined;

const formatText: ValueFormatter = (value) => String(value);
const formatDecimal: ValueFormatter = (value) => formatNumber(Number(value));
const formatKopecks: ValueFormatter = (value) => formatMoney(Number(value));
const formatFlag: ValueFormatter = (value) => (value ? 'да' : 'нет');

const formatInstant: ValueFormatter = (value, tables) => {
  const [organisation] = listRows(tables.organisations);
  return organisation && formatNumericDateTime(String(value), organisation.time_zone);
};

function createLabelFormatter(labels: Record<string, string>): ValueFormatter {
  return (value) => labels[String(value)];
}

/** The label and format of each field that can be edited offline. */
const FIELD_FORMATS: Partial<Record<string, [label: string, formatValue: ValueFormatter]>> = {
  name: ['Наименование', formatText],
  notes: ['Заметка', formatText],
  archived: ['В архиве', formatFlag],
  phone: ['Телефон', (value) => formatPhone(String(value))],
  messenger: ['Мессенджер', createLabelFormatter(MESSENGER_LABELS)],
  address: ['Адрес', formatText],
  marketing_consent_at: ['Согласие на рассылку', formatInstant],
  plate: ['Госномер', formatText],
  make: ['Марка', formatText],
  model: ['Модель', formatText],
  year: ['Год выпуска', formatText],
  vin: ['VIN', formatText],
  mileage: ['Пробег', formatDecimal],
  client_id: ['Клиент', (id, tables) => tables.clients.get(String(id))?.name],
  vehicle_id: ['Автомобиль', (id, tables) => tables.vehicles.get(String(id))?.plate],
  column_id: ['Этап', (id, tables) => tables.board_columns.get(String(id))?.title],
  mechanic_id: ['Механик', (id, tables) => tables.employees.get(String(id))?.name],
  complaint: ['Причина обращения', formatText],
  visible_damage: ['Повреждения', formatText],
  promised_at: ['Срок готовности', formatInstant],
  start: ['Начало', formatInstant],
  qty: ['Количество', formatDecimal],
  price: ['Цена', formatKopecks],
  discount_pct: ['Скидка, %', formatDecimal],
  labour_hours: ['Нормо-часы', formatDecimal],
  category_id: ['Категория', (id, tables) => tables.categories.get(String(id))?.name],
  sku: ['Артикул', formatText],
  barcode: ['Штрихкод', formatText],
  manufacturer: ['Производитель', formatText],
  storage_location: ['Место хранения', formatText],
  unit: ['Единица', createLabelFormatter(UNIT_LABELS)],
  opening_qty: ['Начальный остаток', formatDecimal],
  min_qty: ['Минимальный остаток', formatDecimal],
  cost: ['Себестоимость', formatKopecks],
  promo_pct: ['Процент механику', formatDecimal],
  comment: ['Комментарий', formatText],
};

export function formatFieldValue(field: string, value: unknown, tables: Tables): string {
  const [, formatValue = formatText] = FIELD_FORMATS[field] ?? [];
  const isScalar =
    typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';

  return (isScalar && formatValue(value, tables)) || 'не указано';
}

/** Returns a `label: value` line for each field of `fields` that has a user-facing label. */
export function describeFields(fields: object, tables: Tables): string[] {
  return Object.entries(fields).flatMap(([field, value]: [string, unknown]) => {
    const [label] = FIELD_FORMATS[field] ?? [];
    return label && value !== undefined
      ? `${label}: ${formatFieldValue(field, value, tables)}`
      : [];
  });
}
