import { CALL_STATUSES } from '@domkrat/core/telephony/schemas';
import { inArray } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { calls } from '../../database/schema/telephony';
import type { CallUpdate } from './pbxRequests';

/** A status replaces only one of lower precedence, so repeated and reordered requests agree. */
export async function recordCall(
  { database, organisation, now }: TenantWriteContext,
  update: CallUpdate,
): Promise<void> {
  const lowerStatuses = CALL_STATUSES.slice(0, CALL_STATUSES.indexOf(update.status));

  await database
    .insert(calls)
    .values({ org_id: organisation.id, started_at: now, ...update })
    .onConflictDoUpdate({
      target: [calls.org_id, calls.pbx_call_id],
      set: update,
      setWhere: inArray(calls.status, lowerStatuses),
    });
}
