import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImportClient, readFirstSheet } from '../support/importFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, admin, importFile, exportFile;
beforeEach(async () => {
  ({ orgId, admin } = await createTestOrganisation(server));
  ({ importFile, exportFile } = createImportClient(server, admin));
});

describe('GET /exports', () => {
  it('imports items back unchanged, even two that are equal', async () => {
    await createTestItem(admin, {
      name: 'Масло  "Лукойл"',
      sku: '00123',
      unit: 'liter',
      opening_qty: 1.125,
    });
    await createTestItem(admin);
    await createTestItem(admin);

    const { data } = await importFile('items', await exportFile('items'));

    expect(data).toMatchObject({
      created_count: 0,
      updated_count: 0,
      unchanged_count: 3,
      row_errors: [],
      row_notices: [],
    });
  });

  it('imports services back unchanged', async () => {
    await requireData(
      admin.post('/services', {
        name: 'Диагностика',
        price: 150_050,
        unit: 'hour',
        labour_hours: 1.5,
      }),
    );

    expect((await importFile('services', await exportFile('services'))).data.unchanged_count).toBe(
      1,
    );
  });

  it('writes a name with formula syntax as text', async () => {
    await createTestItem(admin, { name: '=1+1' });

    const { t: type, v: value, f: formula } = readFirstSheet(await exportFile('items')).A2;

    expect({ type, value, formula }).toEqual({ type: 's', value: '=1+1', formula: undefined });
  });

  it('omits the cost without cost.view', async () => {
    await createTestItem(admin);
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'stock.edit': true },
    });

    const sheet = readFirstSheet(await createImportClient(server, employee).exportFile('items'));

    expect(
      Object.values(sheet)
        .filter((cell) => cell.t === 'n')
        .map((cell) => cell.v),
    ).toEqual([649.5, 5, 0]);
  });

  it('rejects the client export without clients.edit', async () => {
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'stock.edit': true },
    });

    expect((await createImportClient(server, employee).requestExport('clients')).status).toBe(403);
  });
});
