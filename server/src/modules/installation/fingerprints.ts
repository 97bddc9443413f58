import { eq } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { installationFingerprints, type FingerprintName } from '../../database/schema/installation';

export async function findFingerprint(
  database: Database,
  name: FingerprintName,
): Promise<string | undefined> {
  const [fingerprint] = await database
    .select()
    .from(installationFingerprints)
    .where(eq(installationFingerprints.name, name));
  return fingerprint?.value;
}

export async function saveFingerprint(
  database: Database,
  name: FingerprintName,
  value: string,
): Promise<void> {
  await database
    .insert(installationFingerprints)
    .values({ name, value })
    .onConflictDoUpdate({ target: installationFingerprints.name, set: { value } });
}
