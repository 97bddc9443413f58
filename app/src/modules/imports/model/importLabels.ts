import {
  formatCount,
  formatMoney,
  formatNumber,
  type PluralForms,
} from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { getUnitLabel } from '@domkrat/core/common/quantity';
import {
  getFieldLabel,
  listImportFields,
  type ImportEntityType,
  type ImportField,
} from '@domkrat/core/imports/fields';
import type { FileLayout, RecordChange } from '@domkrat/core/imports/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';

/** In the accusative case, as after «Загрузить». */
const RECORD_NOUNS: Record<ImportEntityType, PluralForms> = {
  items: ['товар', 'товара', 'товаров'],
  services: ['работу', 'работы', 'работ'],
  clients: ['клиента', 'клиентов', 'клиентов'],
};

export function formatRecordCount(entityType: ImportEntityType, count: number): string {
  return formatCount(count, RECORD_NOUNS[entityType]);
}

export function getColumnLabel({ columns }: FileLayout, index: number): string {
  return columns[index]?.title || `Столбец ${index + 1}`;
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
  if (field === 'price' || field === 'cost') return formatMoney(Number(value));
  if (field === 'phone') return formatPhone(String(value));
  if (field === 'unit') return getUnitLabel(String(value));
  if (field === 'messenger') return getEnumEntry(MESSENGER_LABELS, String(value), 'другой');
  return typeof value === 'number' && field !== 'year' ? formatNumber(value) : String(value);
}

export function describeRecordChange(
  entityType: ImportEntityType,
  { name, values }: RecordChange,
): string {
  const descriptions = listImportFields({ entityType, canViewCost: true }).flatMap((field) => {
    const value = values[field];
    const isShown = value !== undefined && !(field === 'name' && value === name);
    return isShown
      ? [`${getFieldLabel(entityType, field)}: ${formatFieldValue(field, value)}`]
      : [];
  });
  return descriptions.join(' · ');
}
