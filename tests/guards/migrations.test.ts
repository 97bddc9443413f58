import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { describe, expect, it } from 'vitest';

const schemaModules = import.meta.glob('../../server/src/database/schema/*.ts', { eager: true });
const snapshots = import.meta.glob('../../server/migrations/meta/*_snapshot.json', {
  import: 'default',
});

describe('migrations', () => {
  it('contain every table and constraint of the Drizzle schema', async () => {
    const lastSnapshotPath = Object.keys(snapshots).sort().at(-1);
    const lastSnapshot = await snapshots[lastSnapshotPath]();
    const schema = Object.assign({}, ...Object.values(schemaModules));

    const missingStatements = await generateMigration(lastSnapshot, generateDrizzleJson(schema));

    expect(missingStatements).toEqual([]);
  });
});
