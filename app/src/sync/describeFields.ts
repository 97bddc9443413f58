import { isString } from 'es-toolkit';
import { formatText, type FieldFormats } from './fieldFormats';
import type { Tables } from './tables';

export function formatFieldValue(
  field: string,
  value: unknown,
  formats: FieldFormats,
  tables: Tables,
): string {
  if (Array.isArray(value) && value.length > 0 && value.every(isString)) {
    return value.map((element) => formatFieldValue(field, element, formats, tables)).join(', ');
  }

  const [, formatValue = formatText] = formats[field] ?? [];
  const isScalar =
    typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean';

  return (isScalar && formatValue(value, tables)) || 'не указано';
}

/** Returns a `label: value` line for each field of `fields` that has an entry in `formats`. */
export function describeFields(fields: object, formats: FieldFormats, tables: Tables): string[] {
  return Object.entries(fields).flatMap(([field, value]: [string, unknown]) => {
    const [label] = formats[field] ?? [];
    return label && value !== undefined
      ? `${label}: ${formatFieldValue(field, value, formats, tables)}`
      : [];
  });
}
