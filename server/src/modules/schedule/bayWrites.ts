import { randomUUID } from 'node:crypto';
import type { BayChanges, CreateBayInput } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { bays } from '../../database/schema/schedule';
import { clearBayOfFutureBookings } from './bookingWrites';
import { getBay } from './queries';

export async function createBay(
  context: TenantWriteContext,
  { id = randomUUID(), name }: CreateBayInput,
): Promise<string> {
  await context.database.insert(bays).values({ org_id: context.organisation.id, id, name });
  return id;
}

/** Archiving clears `bay_id` of the bookings that have not ended; they keep their time. */
export async function updateBay(
  context: TenantWriteContext,
  id: string,
  changes: BayChanges,
): Promise<string> {
  const { name, archived } = { ...(await getBay(context, id)), ...changes };

  await context.database
    .update(bays)
    .set({ name, archived })
    .where(matchRow(context, bays, id));

  if (changes.archived) {
    await clearBayOfFutureBookings(context, id);
  }
  return id;
}
