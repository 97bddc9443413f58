import type { CampaignTemplate, SkipReason } from '@domkrat/core/marketing/winbackSchemas';
import {
  buildDebtReminderValues,
  buildVisitValues,
  formatAmountDue,
} from '@domkrat/core/messages/placeholderValues';
import type { TemplateName } from '@domkrat/core/messages/templateDefinitions';
import { and, eq, gte, or } from 'drizzle-orm';
import { getToday, type TenantContext } from '../../context';
import { matchAnyElement } from '../../database/clientConditions';
import { matchTenant } from '../../database/conditions';
import { findRowById, getRowById } from '../../database/rowsById';
import { vehicles } from '../../database/schema/clients';
import { dueServices } from '../../database/schema/dueServices';
import { reviews } from '../../database/schema/marketing';
import type { MessageLogRow } from '../../database/schema/messages';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { bookings } from '../../database/schema/schedule';
import { listInvitationDates } from '../dueServices/queries';
import { listCoveredDebts } from './remindableDebts';
import { listSkipReasons } from './winbackEligibility';

/** Resolves to false when the cause of `message` has ended or its text is no longer true. */
type CauseCheck = (context: TenantContext, message: MessageLogRow) => Promise<boolean>;

const ENDED_INVITATION_REASONS: SkipReason[] = [
  'not_listed',
  'no_tyre_set',
  'open_order',
  'future_booking',
];

/** Returns undefined when the order has passed to another client. */
async function findClientOrder(
  context: TenantContext,
  { order_id, client_id }: MessageLogRow,
): Promise<WorkOrderRow | undefined> {
  const order = order_id ? await getRowById(context, workOrders, order_id) : undefined;
  return order?.client_id === client_id ? order : undefined;
}

const isOrderReady: CauseCheck = async (context, message) => {
  const order = await findClientOrder(context, message);
  return order?.status === 'ready' && formatAmountDue(order) === message.placeholder_values.amount;
};

const isOrderViewable: CauseCheck = async (context, message) => {
  const order = await findClientOrder(context, message);
  return order !== undefined && order.status !== 'cancelled';
};

const isOrderUnreviewed: CauseCheck = async (context, message) => {
  const order = await findClientOrder(context, message);
  if (order?.status !== 'closed') {
    return false;
  }

  const reviewCount = await context.database.$count(
    reviews,
    and(matchTenant(context, reviews), eq(reviews.order_id, order.id)),
  );
  return reviewCount === 0;
};

const isInstalmentUnpaid: CauseCheck = async (
  context,
  { client_id, order_id, placeholder_values },
) => {
  const debts = order_id ? await listCoveredDebts(context, client_id, order_id) : [];
  if (debts.length === 0) {
    return false;
  }

  const { amount, date } = buildDebtReminderValues(debts, getToday(context));
  return amount === placeholder_values.amount && date === placeholder_values.date;
};

const isVisitUpcoming: CauseCheck = async (context, { client_id, booking_start }) => {
  if (booking_start === null || booking_start <= context.now) {
    return false;
  }

  const bookingCount = await context.database.$count(
    bookings,
    and(
      matchTenant(context, bookings),
      eq(bookings.client_id, client_id),
      eq(bookings.start, booking_start),
      eq(bookings.status, 'booked'),
    ),
  );
  return bookingCount > 0;
};

const isBookingConfirmed: CauseCheck = async (
  context,
  { cause_id, client_id, placeholder_values },
) => {
  const booking = cause_id ? await findRowById(context, bookings, cause_id) : undefined;
  if (
    booking?.status !== 'booked' ||
    booking.client_id !== client_id ||
    booking.start <= context.now
  ) {
    return false;
  }

  const { date, time } = buildVisitValues(booking.start, context.organisation.time_zone);
  return date === placeholder_values.date && time === placeholder_values.time;
};

const isBookingCancelled: CauseCheck = async (context, { cause_id }) => {
  const booking = cause_id ? await findRowById(context, bookings, cause_id) : undefined;
  return booking?.status === 'cancelled' && booking.end > context.now;
};

function createCampaignCheck(template: CampaignTemplate): CauseCheck {
  return async (context, { client_id }) => {
    const [skip] = await listSkipReasons(context, template, [client_id]);
    return !ENDED_INVITATION_REASONS.some((reason) => reason === skip?.reason);
  };
}

const isServiceDue: CauseCheck = async (context, { client_id, cause_id }) => {
  if (cause_id === null) {
    return false;
  }

  const condition = and(
    eq(vehicles.client_id, client_id),
    or(eq(vehicles.id, cause_id), matchAnyElement(vehicles.merged_ids, [cause_id])),
    eq(dueServices.is_reminded, true),
    gte(dueServices.due_date, getToday(context)),
  );
  return (await listInvitationDates(context, condition, { rowLimit: 1 })).length > 0;
};

/** Runs before each attempt, because retries and rate limits can delay a message for days. */
export const CAUSE_CHECKS: Record<TemplateName, CauseCheck> = {
  car_ready: isOrderReady,
  instalment_reminder: isInstalmentUnpaid,
  booking_confirmation: isBookingConfirmed,
  booking_declined: isBookingCancelled,
  booking_reminder: isVisitUpcoming,
  review_request: isOrderUnreviewed,
  order_link: isOrderViewable,
  winback: createCampaignCheck('winback'),
  service_reminder: isServiceDue,
  tyre_invitation: createCampaignCheck('tyre_invitation'),
};
