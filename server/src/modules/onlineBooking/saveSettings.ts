import { randomBytes } from 'node:crypto';
import type { SaveOnlineBookingInput } from '@domkrat/core/onlineBooking/schemas';
import { uniq } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { onlineBookingSettings } from '../../database/schema/onlineBooking';
import { assertServicesExist } from '../schedule/bookingReferences';

/** The token is public, so it only has to be unique and short enough to type. */
const TOKEN_BYTE_COUNT = 6;

/** Returns the organisation's id. */
export async function saveOnlineBookingSettings(
  context: TenantWriteContext,
  input: SaveOnlineBookingInput,
): Promise<string> {
  const org_id = context.organisation.id;
  const fields = { is_enabled: input.is_enabled, service_ids: uniq(input.service_ids) };
  await assertServicesExist(context, fields.service_ids);

  await context.database
    .insert(onlineBookingSettings)
    .values({ ...fields, org_id, token: randomBytes(TOKEN_BYTE_COUNT).toString('hex') })
    .onConflictDoUpdate({ target: onlineBookingSettings.org_id, set: fields });

  context.auditEvents.push({
    action: 'online_booking.updated',
    entity_id: org_id,
    details: { is_enabled: fields.is_enabled, service_count: fields.service_ids.length },
  });
  return org_id;
}
