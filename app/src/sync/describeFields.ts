import { isNil, isString } from 'es-toolkit';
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

  // A list or an object has no text unless its field has a formatter.
  const formatValue = formats[field]?.[1] ?? (typeof value === 'object' ? undefined : formatText);

  return (!isNil(value) && formatValue?.(value, tables)) || 'не указано';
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
