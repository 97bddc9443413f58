import { randomUUID } from 'node:crypto';
import type { BayChanges, CreateBayInput } from '@domkrat/core/schedule/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { bays } from '../../database/schema/schedule';
import { ConflictError } from '../../errors';
import { clearBayOfFutureBookings } from './bookingWrites';
import { getBay } from './queries';

async function assertNameUnused(
  context: TenantWriteContext,
  id: string,
  name: string,
): Promise<void> {
  const rows = await context.database.select().from(bays).where(matchTenant(context, bays));
  const duplicate = rows.find(
    (bay) => bay.id !== id && !bay.archived && bay.name.toLowerCase() === name.toLowerCase(),
  );

  if (duplicate) {
    throw new ConflictError('bay_name_taken', `Bay ${duplicate.id} already has the name ${name}`, {
      name: duplicate.name,
    });
  }
}

export async function createBay(
  context: TenantWriteContext,
  { id = randomUUID(), name }: CreateBayInput,
): Promise<string> {
  await assertNameUnused(context, id, name);

  await context.database.insert(bays).values({ org_id: context.organisation.id, id, name });
  return id;
}

/** Archiving clears `bay_id` of the bookings that have not ended; they keep their time. */
export async function updateBay(
  context: TenantWriteContext,
  id: string,
  changes: BayChanges,
): Promise<string> {
  const bay = await getBay(context, id);
  const { name, archived } = { ...bay, ...changes };
  if (!archived && (bay.archived || name !== bay.name)) {
    await assertNameUnused(context, id, name);
  }

  await context.database
    .update(bays)
    .set({ name, archived })
    .where(matchRow(context, bays, id));

  if (changes.archived) {
    await clearBayOfFutureBookings(context, id);
  }
  return id;
}
