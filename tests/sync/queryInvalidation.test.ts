import { isQueryAffected } from '@domkrat/app/api/queryDependencies';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestExpense } from '../support/financeFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, cursor;
beforeEach(async () => {
  ({ director } = await createTestOrganisation(server));
  ({ cursor } = await requireData(director.get('/sync')));
});

async function listChangedTables() {
  return (await requireData(director.get('/sync', { since: cursor }))).changed_tables;
}

describe('a new client', () => {
  beforeEach(() => requireData(director.post('/clients', { name: 'Орлова' })));

  it('does not affect the finance report', async () => {
    expect(isQueryAffected('/reports/finance', await listChangedTables())).toBe(false);
  });

  it('affects a query that declares no dependencies', async () => {
    expect(isQueryAffected('/reports/undeclared', await listChangedTables())).toBe(true);
  });
});

describe('a new expense, which is not a synced row', () => {
  it('affects the finance report', async () => {
    await createTestExpense(director);

    expect(isQueryAffected('/reports/finance', await listChangedTables())).toBe(true);
  });
});
