import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createImportClient } from '../support/importFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

let director, importFile;
beforeEach(async () => {
  ({ director } = await createTestOrganisation(server));
  ({ importFile } = createImportClient(server, director));
});

function listAuditEntries(kind: string) {
  return requireData(director.get('/audit-log', { kind }));
}

describe('audit entries of an import', () => {
  it('records the new price of a service', async () => {
    await requireData(director.post('/services', { name: 'Мойка', price: 100_000 }));

    await requireData(importFile('services', 'Наименование;Цена\nМойка;1'));

    expect(await listAuditEntries('price')).toMatchObject([
      {
        action: 'service.repriced',
        employee_id: director.id,
        details: { name: 'Мойка', previous_price: 100_000, price: 100 },
      },
    ]);
  });

  it('records the new price of an item', async () => {
    await createTestItem(director, { name: 'Фильтр', price: 100_000 });

    await requireData(importFile('items', 'Товар;Цена\nФильтр;1'));

    expect(await listAuditEntries('price')).toMatchObject([
      {
        action: 'item.price_changed',
        employee_id: director.id,
        details: { name: 'Фильтр', previous_price: 100_000, price: 100 },
      },
    ]);
  });

  it('records a corrected cost without its amount', async () => {
    await createTestItem(director, { name: 'Фильтр', cost: 40_000 });

    await requireData(importFile('items', 'Товар;Закупочная цена\nФильтр;350'));

    const [entry] = await listAuditEntries('stock');
    expect([entry.action, entry.details]).toEqual(['item.cost_corrected', { name: 'Фильтр' }]);
  });

  it('records no price change for a new item', async () => {
    await requireData(importFile('items', 'Товар;Цена\nФильтр;1'));

    expect(await listAuditEntries('price')).toEqual([]);
  });
});
