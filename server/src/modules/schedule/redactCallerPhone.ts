import { restoreTypedPhones } from '@domkrat/core/clients/typedPhones';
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

/** An employee who cannot see phones sends back a null `contact_phone` and masked `notes`. */
export async function keepHiddenPhones(
  context: EmployeeContext,
  id: string,
  changes: BookingChanges,
): Promise<BookingChanges> {
  if (context.permissions.has('clients.view_contacts')) {
    return changes;
  }

  const { notes } = await getBooking(context, id);
  return {
    ...(changes.contact_phone === null ? omit(changes, ['contact_phone']) : changes),
    ...(changes.notes && { notes: restoreTypedPhones(changes.notes, notes) }),
  };
}
