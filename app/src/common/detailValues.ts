// The details of an audit entry are untyped JSON, so these functions accept any value.
import type { Details } from '@domkrat/core/api/envelope';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isPlainObject } from 'es-toolkit';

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
  return labels[String(value)] ?? String(value);
}

export function describeName({ name }: Details): string[] {
  return [String(name)];
}
