import { mergeReferences } from '@domkrat/server/moduleRegistry';
import { getTableName } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../support/testServer';

const FOREIGN_KEY_QUERY = `
  select rtrim(confrelid::regclass::text, 's') || ' ' || conrelid::regclass || '.' || attname as name
  from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
  where contype = 'f' and confrelid in ('clients'::regclass, 'vehicles'::regclass)
    and attname <> 'org_id'`;

const COLUMN_NAME_QUERY = `
  select entity || ' ' || table_name || '.' || column_name as name
  from information_schema.columns, substring(column_name from '(client|vehicle)_ids?$') as entity
  where table_schema = 'public' and entity is not null`;

const server = await startTestServer();
afterAll(() => server.stop());

const { pool } = server.services;

/** To cover a column, add it to `mergeReferences` of the module that owns its table. */
async function listUncoveredColumns(query: string) {
  const { rows } = await pool.query(query);
  const coveredNames = mergeReferences.map(
    ({ entity, table, column }) => `${entity} ${getTableName(table)}.${column.name}`,
  );

  return difference(
    rows.map((row) => row.name),
    coveredNames,
  );
}

describe('mergeReferences', () => {
  it('cover every foreign key to a client or a vehicle', async () => {
    expect(await listUncoveredColumns(FOREIGN_KEY_QUERY)).toEqual([]);
  });

  it('cover every column that is named after a client or a vehicle', async () => {
    expect(await listUncoveredColumns(COLUMN_NAME_QUERY)).toEqual([]);
  });

  it('do not cover the foreign key of a new table', async () => {
    await pool.query(
      'create table trailers (org_id uuid, owner_id uuid, foreign key (org_id, owner_id) references clients)',
    );
    onTestFinished(() => pool.query('drop table trailers'));

    expect(await listUncoveredColumns(FOREIGN_KEY_QUERY)).toEqual(['client trailers.owner_id']);
  });
});
