import { ROLE_LABELS } from '@domkrat/core/employees/permissions';
import { PAYMENT_SOURCE_LABELS } from '@domkrat/core/shifts/schemas';
import { getEnumEntry } from './getEnumEntry';

export function getRoleLabel(role: string): string {
  return getEnumEntry(ROLE_LABELS, role, 'Сотрудник');
}

export function getPaymentSourceLabel(source: string): string {
  return getEnumEntry(PAYMENT_SOURCE_LABELS, source, 'Другой источник');
}
