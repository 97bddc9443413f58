import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { organisations } from '../../database/schema/organisations';
import type { Services } from '../../services';

export interface InitialSettings {
  name: string;
  tax_id?: string;
  time_zone: string;
}

/** Commits the row at once, because a write locks it. Returns its id. */
export async function insertOrganisation(
  { database, clock }: Services,
  settings: InitialSettings,
): Promise<string> {
  const id = randomUUID();
  await database
    .insert(organisations)
    .values({ ...settings, id, created_at: clock.now().toISOString() });
  return id;
}

/** Reverts `insertOrganisation` after the organisation's first write has failed. */
export async function deleteEmptyOrganisation({ database }: Services, id: string): Promise<void> {
  await database.delete(organisations).where(eq(organisations.id, id));
}
