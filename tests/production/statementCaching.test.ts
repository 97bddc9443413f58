import { randomUUID } from 'node:crypto';
import { DATABASE_URL, replaceDatabaseName } from '@domkrat/dev/databaseAdministration';
import { matchAny } from '@domkrat/server/database/conditions';
import { StatementCachingClient } from '@domkrat/server/database/StatementCachingClient';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

let client, database;
beforeEach(async () => {
  client = new StatementCachingClient(replaceDatabaseName(DATABASE_URL, 'postgres'));
  await client.connect();
  database = drizzle(client);
});
afterEach(() => client.end());

async function listPreparedStatements() {
  const { rows } = await client.query('select statement from pg_prepared_statements');
  return rows.map((row) => row.statement);
}

function selectValue(value: number) {
  return database.execute(sql`select ${value}::integer as value`);
}

describe('StatementCachingClient', () => {
  it('prepares a repeated statement once', async () => {
    await selectValue(1);
    await selectValue(2);

    expect(await listPreparedStatements()).toEqual(['select $1::integer as value']);
  });

  it('binds the values of each execution', async () => {
    await selectValue(1);

    expect((await selectValue(2)).rows).toEqual([{ value: 2 }]);
  });

  it('runs a statement again after its first execution failed', async () => {
    await expect(selectValue(1.5)).rejects.toThrow('Failed query');

    expect((await selectValue(2)).rows).toEqual([{ value: 2 }]);
  });

  it.each([
    ['between', sql`select 2 between ${1} and ${3}`],
    ['a lower bound', sql`select 2 >= ${1}`],
    ['an upper bound', sql`select 2 < ${3}`],
    ['a pattern match', sql`select 'text' ~ ${'^t'}`],
  ])('does not prepare a statement with %s', async (_condition, statement) => {
    await database.execute(statement);

    expect(await listPreparedStatements()).toEqual([]);
  });

  it('does not prepare a statement with 51 parameters', async () => {
    await database.execute(sql`select 0 in ${range(51)}`);

    expect(await listPreparedStatements()).toEqual([]);
  });
});

describe('matchAny', () => {
  it('lets PostgreSQL reuse its plan for a list of one id from the sixth execution', async () => {
    const records = pgTable('records', { id: uuid() });
    await client.query(`
      create temporary table records (id uuid primary key);
      insert into records select gen_random_uuid() from generate_series(1, 10000)`);

    for (let index = 0; index < 8; index++) {
      await database
        .select()
        .from(records)
        .where(matchAny(records.id, [randomUUID()]));
    }

    const { rows } = await client.query('select generic_plans::int from pg_prepared_statements');
    expect(rows).toEqual([{ generic_plans: 3 }]);
  });
});
