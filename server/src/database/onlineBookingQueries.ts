import type { OnlineBookingSettings } from '@domkrat/core/onlineBooking/schemas';
import { sql } from 'drizzle-orm';
import type { TenantContext } from '../context';
import { matchTenant } from './conditions';
import { onlineBookingSettings } from './schema/onlineBooking';
import { bookings } from './schema/schedule';

/** The literal lets a cached statement use the partial index. */
export const IS_REQUESTED_BOOKING = sql`${bookings.status} = 'requested'`;

export function buildBookingPagePath(token: string): string {
  return `/book/${token}`;
}

export async function getOnlineBookingSettings(
  context: TenantContext,
): Promise<OnlineBookingSettings> {
  const [row] = await context.database
    .select()
    .from(onlineBookingSettings)
    .where(matchTenant(context, onlineBookingSettings));

  return {
    is_enabled: row?.is_enabled ?? false,
    service_ids: row?.service_ids ?? [],
    url: row?.is_enabled
      ? context.services.settings.publicUrl + buildBookingPagePath(row.token)
      : null,
  };
}

/** Returns the URL of the public booking page, or null while it is disabled. */
export async function findBookingUrl(context: TenantContext): Promise<string | null> {
  return (await getOnlineBookingSettings(context)).url;
}
