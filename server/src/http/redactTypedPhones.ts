import { maskTypedPhones } from '@domkrat/core/clients/typedPhones';
import type { EmployeeContext } from '../context';

/** The fields in which people type free text, and those of a conflict that repeat it. */
const FREE_TEXT_FIELDS = new Set([
  'cancellation_reason',
  'comment',
  'complaint',
  'handling_note',
  'losing_value',
  'notes',
  'reason',
  'visible_damage',
  'winning_value',
]);

function maskFields(record: Record<string, unknown>): void {
  for (const field of Object.keys(record)) {
    const value = record[field];

    if (typeof value === 'object' && value !== null) {
      maskFields(value as Record<string, unknown>);
    } else if (typeof value === 'string' && FREE_TEXT_FIELDS.has(field)) {
      record[field] = maskTypedPhones(value);
    }
  }
}

/** Changes `responseBody` in place, at any depth, so that a new route or table needs no rule. */
export function redactTypedPhones(
  context: EmployeeContext,
  responseBody: Record<string, unknown>,
): Record<string, unknown> {
  if (!context.permissions.has('clients.view_contacts')) {
    maskFields(responseBody);
  }
  return responseBody;
}
