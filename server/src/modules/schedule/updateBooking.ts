import { addDays, getLocalDate } from '@domkrat/core/common/localTime';
import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import { areSlotListsEqual, getJobId } from '@domkrat/core/schedule/jobs';
import type { BookingChanges, JobPlan, Slot } from '@domkrat/core/schedule/schemas';
import { SEARCH_DAY_COUNT } from '@domkrat/core/schedule/slotSearch';
import { planMove } from '@domkrat/core/schedule/spreadJob';
import { omit } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError } from '../../errors';
import { assertServicesExist, resolveSubject } from './bookingReferences';
import { assertValidInterval } from './checkSlot';
import { loadBookableSchedule } from './freeSlots';
import { assertPlanCurrent, assignSlots, saveJobEdits } from './jobEdits';
import { getBooking, loadJobParts } from './queries';

async function planPartMove(
  context: TenantContext,
  parts: BookingRow[],
  part: BookingRow,
  slot: Slot,
): Promise<Slot[]> {
  assertValidInterval(slot);
  if (parts.length === 1) {
    return [slot];
  }

  const date = getLocalDate(slot.start, context.organisation.time_zone);
  const schedule = await loadBookableSchedule(context, date, addDays(date, SEARCH_DAY_COUNT));
  const slots = planMove(schedule, parts, part, slot);
  if (!slots) {
    throw new ConflictError(
      'booking_no_free_time',
      `Employee ${slot.mechanic_id} has too little free time within ${SEARCH_DAY_COUNT} days of ${date}`,
    );
  }
  return slots;
}

/**
 * Moves or edits a booking, or changes its status. Every field but those of the slot applies to its
 * whole group. A restored booking needs its slot to be free.
 */
export async function updateBooking(
  context: TenantWriteContext,
  id: string,
  changes: BookingChanges,
  plan?: JobPlan,
): Promise<string> {
  const previousBooking = await getBooking(context, id);
  const previousParts = await loadJobParts(context, previousBooking);
  const booking = { ...previousBooking, ...changes };

  const isMoved = !areSlotListsEqual([booking], [previousBooking]);
  const isRestored = isActiveBooking(booking) && !isActiveBooking(previousBooking);
  const hasNewSubject = (['order_id', 'client_id', 'vehicle_id'] as const).some(
    (field) => booking[field] !== previousBooking[field],
  );

  if (previousBooking.status === 'arrived' && (hasNewSubject || booking.status === 'no_show')) {
    throw new ConflictError('booking_already_arrived', `Booking ${id} has status arrived`);
  }
  if ((isMoved || plan) && !isActiveBooking(booking)) {
    throw new ConflictError('booking_not_active', `Booking ${id} has status ${booking.status}`);
  }
  await assertServicesExist(context, changes.service_ids);

  const sharedChanges = omit(changes, ['mechanic_id', 'bay_id', 'start', 'end']);
  if (hasNewSubject || (isRestored && booking.order_id)) {
    Object.assign(sharedChanges, await resolveSubject(context, booking));
  }

  let parts = previousParts.map((part) => ({ ...part, ...sharedChanges }));
  if (plan) {
    assertPlanCurrent(previousParts, plan);
  }
  if (plan || isMoved) {
    const slots =
      plan?.slots ?? (await planPartMove(context, previousParts, previousBooking, booking));
    parts = assignSlots({ ...booking, ...sharedChanges }, parts, slots);
  }

  await saveJobEdits(context, [{ previousParts, parts }]);
  // A plan with fewer slots can delete the addressed part.
  return parts.some((part) => part.id === id) ? id : getJobId(booking);
}
