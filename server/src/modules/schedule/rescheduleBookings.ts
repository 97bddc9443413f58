import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import { getJobId } from '@domkrat/core/schedule/jobs';
import type { RescheduleInput } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import { ConflictError } from '../../errors';
import type { JobEdit } from './bookingEvents';
import { assertPlanCurrent, assignSlots, saveJobEdits } from './jobEdits';
import { getBooking, loadJobParts } from './queries';

/** Applies every change or none. Of two changes of one job the last applies. Returns the first job's id. */
export async function rescheduleBookings(
  context: TenantWriteContext,
  { changes, requires_working_hours }: RescheduleInput,
): Promise<string> {
  const editsByJobId = new Map<string, JobEdit>();

  for (const change of changes) {
    const booking = await getBooking(context, change.booking_id);
    if (!isActiveBooking(booking)) {
      throw new ConflictError(
        'booking_not_active',
        `Booking ${booking.id} has status ${booking.status}`,
      );
    }

    const previousParts = await loadJobParts(context, booking);
    assertPlanCurrent(previousParts, change);
    editsByJobId.set(getJobId(booking), {
      previousParts,
      parts: assignSlots(booking, previousParts, change.slots),
    });
  }

  await saveJobEdits(context, [...editsByJobId.values()]);
  if (
    requires_working_hours &&
    context.warnings.some(({ code }) => code === 'outside_working_hours')
  ) {
    throw new ConflictError(
      'booking_plan_outdated',
      'A slot is outside working hours, and requires_working_hours is true',
    );
  }

  const [firstJobId = ''] = editsByJobId.keys();
  return firstJobId;
}
