import { randomUUID } from 'node:crypto';
import { isActiveBooking } from '@domkrat/core/schedule/bookings';
import { areSlotListsEqual, getJobId, sortSlots } from '@domkrat/core/schedule/jobs';
import type { JobPlan, Slot } from '@domkrat/core/schedule/schemas';
import { differenceBy, isEqual } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import type { BookingRow } from '../../database/schema/schedule';
import { ConflictError } from '../../errors';
import { auditJobEdit, notifyMechanics, type JobEdit } from './bookingEvents';
import { deleteBooking, insertBooking, saveBookingChanges } from './bookingWrites';
import { checkSlot } from './checkSlot';

/** A plan that has been applied already is accepted, and then changes nothing. */
export function assertPlanCurrent(parts: BookingRow[], { expected_slots, slots }: JobPlan): void {
  if (
    expected_slots &&
    !areSlotListsEqual(parts, expected_slots) &&
    !areSlotListsEqual(parts, slots)
  ) {
    throw new ConflictError(
      'booking_plan_outdated',
      `The slots of booking ${parts[0]?.id} differ from expected_slots`,
    );
  }
}

/**
 * Returns one part for each slot. The rows of `parts` are reused in the order of time, so the first
 * part keeps the job's id. A further part is a copy of `booking`.
 */
export function assignSlots(booking: BookingRow, parts: BookingRow[], slots: Slot[]): BookingRow[] {
  const booking_group_id = slots.length > 1 ? getJobId(booking) : null;

  return sortSlots(slots).map((slot, index) => ({
    ...(parts[index] ?? { ...booking, id: randomUUID() }),
    ...slot,
    booking_group_id,
  }));
}

async function writeParts(
  context: TenantWriteContext,
  { previousParts, parts }: JobEdit,
): Promise<void> {
  for (const { id } of differenceBy(previousParts, parts, (part) => part.id)) {
    await deleteBooking(context, id);
  }

  for (const part of parts) {
    const previousPart = previousParts.find(({ id }) => id === part.id);
    if (!previousPart) {
      await insertBooking(context, part);
    } else if (!isEqual(part, previousPart)) {
      await saveBookingChanges(context, part.id, part);
    }
  }
}

async function checkParts(
  context: TenantWriteContext,
  { previousParts, parts }: JobEdit,
): Promise<void> {
  const heldSlots = previousParts.filter(isActiveBooking);
  const activeParts = parts.filter(isActiveBooking);
  if (areSlotListsEqual(activeParts, heldSlots)) {
    return;
  }

  for (const part of activeParts) {
    await checkSlot(context, part, heldSlots);
  }
}

/**
 * Stores, checks and reports the edits. The checks follow all writes, so that one job can take the
 * time that another frees; a failed check rolls the transaction back.
 */
export async function saveJobEdits(context: TenantWriteContext, edits: JobEdit[]): Promise<void> {
  for (const edit of edits) {
    await writeParts(context, edit);
  }

  for (const edit of edits) {
    await checkParts(context, edit);
    await auditJobEdit(context, edit);
    await notifyMechanics(context, edit);
  }
}
