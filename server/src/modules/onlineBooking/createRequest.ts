import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import { and, eq, gt } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { IS_REQUESTED_BOOKING } from '../../database/onlineBookingQueries';
import { bookingRequests } from '../../database/schema/onlineBooking';
import { bookings } from '../../database/schema/schedule';
import { hashText, signText } from '../../encryption';
import { ConflictError } from '../../errors';
import { RateLimitError } from '../../limits/LimitError';
import type { LimitName } from '../../limits/limits';
import { createBooking } from '../schedule/createBooking';
import { getBooking } from '../schedule/queries';
import { UNKNOWN_WORK, type WorkOption } from './bookingPage';
import { notifySchedulers } from './notifySchedulers';
import { findOfferedSlot } from './offeredSlots';

interface NewRequest {
  /** A random value of the rendered form. */
  submission_key: string;
  work: readonly WorkOption[];
  start: string;
  name: string;
  phone: string;
  vehicle: string;
}

async function enforceRequestLimits(
  context: TenantContext,
  phone: string,
  addressHash: string,
): Promise<void> {
  const { limits } = context.services.settings;
  const openRequests = await context.database
    .select({ phone: bookings.contact_phone })
    .from(bookings)
    .where(
      and(matchTenant(context, bookings), IS_REQUESTED_BOOKING, gt(bookings.start, context.now)),
    );
  const addressRequestCount = await context.database.$count(
    bookingRequests,
    and(
      matchTenant(context, bookingRequests),
      eq(bookingRequests.address_hash, addressHash),
      gt(bookingRequests.consent_at, addMilliseconds(context.now, -DAY_MS)),
    ),
  );

  const counts: [LimitName, number][] = [
    ['phone_open_requests', openRequests.filter((request) => request.phone === phone).length],
    ['organisation_open_requests', openRequests.length],
    ['address_requests_per_day', addressRequestCount],
  ];
  for (const [limit, count] of counts) {
    if (count >= limits[limit]) {
      throw new RateLimitError(limits, limit);
    }
  }
}

/** Returns the token of the visitor's link. A repeated submission gets the token of the first. */
export async function createRequest(
  context: TenantWriteContext,
  { submission_key, work, start, name, phone, vehicle }: NewRequest,
  addressKey: string,
): Promise<string> {
  const { database, organisation } = context;
  const { secretKey } = context.services.settings;

  const token = signText(
    `booking_request:${organisation.id}:${start}:${phone}:${submission_key}`,
    secretKey,
  );
  const token_hash = hashText(token);
  if ((await database.$count(bookingRequests, eq(bookingRequests.token_hash, token_hash))) > 0) {
    return token;
  }

  const slot = await findOfferedSlot(context, work, start);
  if (!slot) {
    throw new ConflictError('booking_no_free_time', `No offered slot starts at ${start}`);
  }
  const address_hash = signText(`booking_address:${addressKey}`, secretKey);
  await enforceRequestLimits(context, phone, address_hash);

  const fields = {
    contact_name: name,
    contact_phone: phone,
    vehicle_name: vehicle,
    service_ids: work.filter((option) => option !== UNKNOWN_WORK).map((option) => option.id),
    notes: work.includes(UNKNOWN_WORK) ? 'Нужен осмотр' : '',
  };
  const id = await createBooking(context, { ...slot, ...fields }, 'requested');
  await database
    .insert(bookingRequests)
    .values({ org_id: organisation.id, id, token_hash, address_hash, consent_at: context.now });

  await notifySchedulers(context, await getBooking(context, id), {
    kind: 'booking_requested',
    title: 'Заявка с сайта',
  });
  return token;
}
