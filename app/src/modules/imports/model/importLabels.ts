import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import {
  formatCount,
  formatMoney,
  formatNumber,
  type PluralForms,
} from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import {
  DATE_FIELDS,
  getFieldLabel,
  listEntityFields,
  MONEY_FIELDS,
  type ImportEntityType,
  type ImportField,
} from '@domkrat/core/imports/fields';
import type { FileLayout, GroupRole, RecordChange, RowGroup } from '@domkrat/core/imports/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';

/** In the accusative case, as after «Загрузить». */
const RECORD_NOUNS: Record<ImportEntityType, PluralForms> = {
  items: ['товар', 'товара', 'товаров'],
  services: ['работу', 'работы', 'работ'],
  clients: ['клиента', 'клиентов', 'клиентов'],
  suppliers: ['поставщика', 'поставщиков', 'поставщиков'],
  orders: ['заказ', 'заказа', 'заказов'],
};
const SUMMARY_GROUP_COUNT = 3;

export const GROUP_ROLE_LABELS: Record<GroupRole, string> = {
  category: 'Категория',
  record: 'Товар',
  ignored: 'Пропустить',
};

export function formatRecordCount(entityType: ImportEntityType, count: number): string {
  return formatCount(count, RECORD_NOUNS[entityType]);
}

export function getColumnLabel({ columns }: FileLayout, index: number): string {
  return columns[index]?.title || `Столбец ${index + 1}`;
}

export function getMappingPrompt(field: ImportField): string {
  return field === 'total_cost'
    ? 'Если «Себестоимость» указана за весь остаток, выберите её здесь'
    : 'Выберите столбец';
}

export function describeGroup({ row_number, role, row_count }: RowGroup): string {
  return joinDetails([
    `Строка ${row_number}`,
    getEnumEntry(GROUP_ROLE_LABELS, role, 'Группа'),
    role === 'category' && row_count > 0 && formatRecordCount('items', row_count),
  ]);
}

export function summarizeGroups(groups: RowGroup[]): string {
  const names = groups.filter(({ role }) => role === 'category').map(({ name }) => name);
  const listedNames = names.slice(0, SUMMARY_GROUP_COUNT).join(', ') || 'Без категорий';
  return names.length > SUMMARY_GROUP_COUNT
    ? `${listedNames} и ещё ${names.length - SUMMARY_GROUP_COUNT}`
    : listedNames;
}

/** Returns the labels of the columns that hold values and are not read. */
export function listIgnoredColumns(layout: FileLayout): string[] {
  const mappedIndexes = Object.values(layout.column_mapping);
  return layout.columns.flatMap(({ example }, index) =>
    example && !mappedIndexes.includes(index) ? [getColumnLabel(layout, index)] : [],
  );
}

function formatFieldValue(field: ImportField, value: string | number | null): string {
  if (field === 'marketing_consent_at') return value ? 'да' : 'нет';
  if (value === null) return 'нет';
  if (MONEY_FIELDS.includes(field)) return formatMoney(Number(value));
  if (DATE_FIELDS.includes(field)) return formatNumericDate(String(value));
  if (field === 'phone' || field === 'extra_phones')
    return String(value).split(', ').map(formatPhone).join(', ');
  if (field === 'kind') return value === 'company' ? 'организация' : 'физлицо';
  if (field === 'unit') return getUnitLabel(String(value));
  if (field === 'messenger') return getEnumEntry(MESSENGER_LABELS, String(value), 'другой');
  return typeof value === 'number' && field !== 'year' ? formatNumber(value) : String(value);
}

/** A replaced value is shown as `old → new`. Each change of a stored record takes a line. */
export function describeRecordChange(
  entityType: ImportEntityType,
  { name, values, previous_values }: RecordChange,
): string {
  const descriptions = listEntityFields(entityType).flatMap((field) => {
    const value = values[field];
    if (value === undefined || (field === 'name' && value === name)) return [];

    const previousValue = previous_values?.[field] ?? '';
    const previousText = previousValue === '' ? '' : `${formatFieldValue(field, previousValue)} → `;
    return `${getFieldLabel(entityType, field)}: ${previousText}${formatFieldValue(field, value)}`;
  });
  return descriptions.join(previous_values ? '\n' : ' · ');
}
