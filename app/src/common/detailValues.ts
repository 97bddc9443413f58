import type { Details } from '@domkrat/core/api/envelope';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isPlainObject } from 'es-toolkit';
import { getEnumEntry } from './getEnumEntry';

export function readObject(value: unknown): Details {
  return isPlainObject(value) ? value : {};
}

export function readArray(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function formatKopecks(amount: unknown): string {
  return formatMoney(Number(amount));
}

export function getLabel(labels: Partial<Record<string, string>>, value: unknown): string {
  return getEnumEntry(labels, String(value), 'Другое');
}

export function describeName({ name }: Details): string[] {
  return [String(name)];
}
