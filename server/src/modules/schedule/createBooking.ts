import { randomUUID } from 'node:crypto';
import type { CreateBookingInput } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { auditBooking, notifyAssignedMechanic } from './bookingEvents';
import { assertServicesExist, resolveSubject } from './bookingReferences';
import { insertBooking } from './bookingWrites';
import { checkSlot } from './checkSlot';

export async function createBooking(
  context: TenantWriteContext,
  { id = randomUUID(), ...fields }: CreateBookingInput,
  status: 'booked' | 'requested' = 'booked',
): Promise<string> {
  const booking: BookingRow = {
    bay_id: null,
    contact_name: '',
    contact_phone: null,
    vehicle_name: '',
    service_ids: [],
    notes: '',
    ...fields,
    ...(await resolveSubject(context, fields)),
    org_id: context.organisation.id,
    id,
    status,
    booking_group_id: null,
    revision: context.revision,
  };

  await assertServicesExist(context, booking.service_ids);
  await checkSlot(context, booking);

  await insertBooking(context, booking);
  await auditBooking(context, 'booking.created', booking);
  if (status === 'booked') {
    await notifyAssignedMechanic(context, booking);
  }
  return id;
}
