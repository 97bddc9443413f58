import { randomUUID } from 'node:crypto';
import type { CreateBookingInput } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { assertServicesExist, resolveSubject } from './bookingReferences';
import { assignSlots, saveJobEdits } from './jobEdits';

export async function createBooking(
  context: TenantWriteContext,
  { id = randomUUID(), additional_slots = [], ...fields }: CreateBookingInput,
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
    is_retained: false,
    org_id: context.organisation.id,
    id,
    status,
    booking_group_id: null,
    revision: context.revision,
  };

  await assertServicesExist(context, booking.service_ids);

  const parts = assignSlots(booking, [booking], [booking, ...additional_slots]);
  await saveJobEdits(context, [{ previousParts: [], parts }]);
  return id;
}
