import type { BookingChanges } from '@domkrat/core/schedule/schemas';
import { omit } from 'es-toolkit';
import type { EmployeeContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { getBooking } from './queries';

/** Every response and sync row with a booking passes through this. */
export function redactCallerPhone(context: EmployeeContext, booking: BookingRow): BookingRow {
  return context.permissions.has('clients.view_contacts')
    ? booking
    : { ...booking, contact_phone: null };
}

export async function getVisibleBooking(context: EmployeeContext, id: string): Promise<BookingRow> {
  return redactCallerPhone(context, await getBooking(context, id));
}

/** Drops the null `contact_phone` that an employee who cannot see the stored one sends back. */
export function keepHiddenPhone(context: EmployeeContext, changes: BookingChanges): BookingChanges {
  return changes.contact_phone === null && !context.permissions.has('clients.view_contacts')
    ? omit(changes, ['contact_phone'])
    : changes;
}
