import { setTimeout as delay } from 'node:timers/promises';
import { awaitStatements } from '@domkrat/server/database/awaitStatements';
import { runTransaction } from '@domkrat/server/database/connection';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { startTestServer } from '../support/testServer';

const DIVISION_BY_ZERO = '22012';

const server = await startTestServer();
const { pool } = server.services;
afterAll(() => server.stop());

describe('awaitStatements', () => {
  it('returns the results in the order of the arguments', async () => {
    const results = await runTransaction(pool, 'write', (database) =>
      awaitStatements(database.execute('select 1 as value'), database.execute('select 2 as value')),
    );

    expect(results.map(({ rows }) => rows[0].value)).toEqual([1, 2]);
  });

  it('rejects with the error that aborted the transaction', async () => {
    const transaction = runTransaction(pool, 'write', (database) =>
      awaitStatements(
        delay(10).then(() => database.execute('select 1')),
        database.execute('select 1 / 0'),
      ),
    );

    await expect(transaction).rejects.toMatchObject({ cause: { code: DIVISION_BY_ZERO } });
  });

  it('rejects only after the other promises have settled', async () => {
    const sendLateStatement = vi.fn();

    await expect(
      awaitStatements(Promise.reject(new Error('Not found')), delay(10).then(sendLateStatement)),
    ).rejects.toThrow('Not found');

    expect(sendLateStatement).toHaveBeenCalled();
  });
});
