import { pgTable, text } from 'drizzle-orm/pg-core';

/** What the server last ran with. A different value reveals a wrong key or a restore. */
export const installationFingerprints = pgTable('installation_fingerprints', {
  name: text({ enum: ['secret_key', 'database'] }).primaryKey(),
  value: text().notNull(),
});
export type FingerprintName = (typeof installationFingerprints.$inferSelect)['name'];
