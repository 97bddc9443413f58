import { formatDayAndMonth, formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { areSlotListsEqual, getJobId } from '@domkrat/core/schedule/jobs';
import type { BookingStatus } from '@domkrat/core/schedule/schemas';
import { compact, isEqual, pick, uniqBy } from 'es-toolkit';
import type { TenantContext, TenantWriteContext } from '../../context';
import { getRowById } from '../../database/rowsById';
import { vehicles } from '../../database/schema/clients';
import { employees } from '../../database/schema/employees';
import type { BookingRow } from '../../database/schema/schedule';
import { notifyEmployees } from '../notifications/notifyEmployees';

/** The parts of one job before and after a write, each sorted by `start`. */
export interface JobEdit {
  previousParts: BookingRow[];
  parts: BookingRow[];
}

type BookingAction =
  | 'booking.created'
  | 'booking.moved'
  | 'booking.arrived'
  | 'booking.missed'
  | 'booking.cancelled'
  | 'booking.restored';

const ASSIGNMENT_TITLE = 'Новая запись к вам';
const WORK_FIELDS = ['service_ids', 'notes'] as const;

const STATUS_ACTIONS: Record<BookingStatus, BookingAction> = {
  requested: 'booking.created',
  booked: 'booking.restored',
  arrived: 'booking.arrived',
  no_show: 'booking.missed',
  cancelled: 'booking.cancelled',
};

/** Adds the event to the history of the booking's order. A booking without an order has none. */
async function auditBooking(
  context: TenantWriteContext,
  action: BookingAction,
  { id, order_id, mechanic_id, start, end }: BookingRow,
  previousBooking?: BookingRow,
): Promise<void> {
  if (!order_id) {
    return;
  }

  const mechanic = await getRowById(context, employees, mechanic_id);
  const previousValues = previousBooking && {
    previous_mechanic_name: (await getRowById(context, employees, previousBooking.mechanic_id))
      .name,
    previous_start: previousBooking.start,
    previous_end: previousBooking.end,
  };

  context.auditEvents.push({
    action,
    entity_id: id,
    order_id,
    details: { mechanic_name: mechanic.name, start, end, ...previousValues },
  });
}

export async function auditJobEdit(
  context: TenantWriteContext,
  { previousParts, parts }: JobEdit,
): Promise<void> {
  const [previousBooking] = previousParts;
  const [booking] = parts;
  if (!booking) {
    return;
  }
  if (previousBooking?.status === 'requested' && booking.status === 'cancelled') {
    context.auditEvents.push({
      action: 'booking_request.cancelled',
      entity_id: booking.id,
      details: { start: booking.start },
    });
  }
  if (!previousBooking || (previousBooking.status === 'requested' && booking.status === 'booked')) {
    await auditBooking(context, 'booking.created', booking);
    return;
  }

  const partWithNewStatus = parts.find((part) =>
    previousParts.some(({ id, status }) => id === part.id && status !== part.status),
  );
  if (booking.order_id !== previousBooking.order_id && booking.status !== 'arrived') {
    await auditBooking(context, 'booking.cancelled', previousBooking);
    await auditBooking(context, 'booking.created', booking);
  } else if (partWithNewStatus) {
    await auditBooking(context, STATUS_ACTIONS[partWithNewStatus.status], partWithNewStatus);
  } else if (!areSlotListsEqual(parts, previousParts)) {
    await auditBooking(context, 'booking.moved', booking, previousBooking);
  }
}

async function describeSubject(context: TenantContext, booking: BookingRow): Promise<string> {
  if (!booking.vehicle_id) {
    return booking.vehicle_name || booking.contact_name;
  }

  const { make, model, plate } = await getRowById(context, vehicles, booking.vehicle_id);
  return compact([make, model, plate]).join(' ');
}

/** A mechanic learns of a request only when it is confirmed. */
function listConfirmedParts(parts: BookingRow[]): BookingRow[] {
  return parts.filter(({ status }) => status === 'booked' || status === 'arrived');
}

function getRemovalTitle({ parts }: JobEdit, mechanicId: string): string {
  const ownPart = parts.find((part) => part.mechanic_id === mechanicId);
  if (!ownPart) {
    return 'Запись передана другому механику';
  }
  return ownPart.status === 'no_show' ? 'Клиент не приехал' : 'Запись отменена';
}

/** Returns null when the edit changes nothing for the mechanic. */
function getNotificationTitle(edit: JobEdit, mechanicId: string): string | null {
  const isOwnPart = (part: BookingRow): boolean => part.mechanic_id === mechanicId;
  const previousParts = listConfirmedParts(edit.previousParts).filter(isOwnPart);
  const parts = listConfirmedParts(edit.parts).filter(isOwnPart);
  const [previousPart] = previousParts;
  const [part] = parts;

  if (!previousPart) return ASSIGNMENT_TITLE;
  if (!part) return getRemovalTitle(edit, mechanicId);
  if (part.start !== previousPart.start) return 'Запись перенесена';

  const hasSameWork = isEqual(pick(part, WORK_FIELDS), pick(previousPart, WORK_FIELDS));
  return hasSameWork && areSlotListsEqual(parts, previousParts) ? null : 'Запись изменена';
}

export async function notifyMechanics(context: TenantWriteContext, edit: JobEdit): Promise<void> {
  const timeZone = context.organisation.time_zone;
  const allParts = listConfirmedParts([...edit.parts, ...edit.previousParts]);

  for (const part of uniqBy(allParts, ({ mechanic_id }) => mechanic_id)) {
    const title = getNotificationTitle(edit, part.mechanic_id);
    if (title === null) continue;

    const date = getLocalDate(part.start, timeZone);
    const startText = `${formatDayAndMonth(date)}, ${formatTime(part.start, timeZone)}`;
    await notifyEmployees(context, [part.mechanic_id], {
      kind: title === ASSIGNMENT_TITLE ? 'booking_assigned' : 'booking_changed',
      title,
      body: joinDetails([startText, await describeSubject(context, part)]),
      screen_path: `booking/${getJobId(part)}`,
    });
  }
}
