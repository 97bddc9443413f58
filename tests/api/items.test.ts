import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestItem, listItemMovements } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { orgId, admin, director, mechanic } = await createTestOrganisation(server);
const otherOrganisation = await createTestOrganisation(server);

let item;
beforeEach(async () => {
  item = await createTestItem(admin);
});

async function listAuditDetails(action) {
  const { rows } = await server.services.pool.query(
    'select details from audit_entries where entity_id = $1 and action = $2',
    [item.id, action],
  );
  return rows.map((row) => row.details);
}

describe('POST /items', () => {
  it('posts the opening stock as an adjustment by its author', async () => {
    expect(await listItemMovements(admin, item)).toMatchObject([
      { type: 'adjust', source: 'opening_stock', qty: 5, cost: 40_000, created_by: admin.id },
    ]);
  });

  it('posts no movement without opening stock', async () => {
    const emptyItem = await createTestItem(admin, { opening_qty: undefined });

    expect(await listItemMovements(admin, emptyItem)).toEqual([]);
  });

  it('saves a repeated barcode with a warning', async () => {
    await createTestItem(admin, { barcode: '4011558727109' });

    const { warnings } = await admin.post('/items', {
      name: 'Свеча',
      price: 1,
      barcode: '4011558727109',
    });

    expect(warnings).toMatchObject([{ code: 'duplicate_barcode' }]);
  });

  it('answers 403 without stock.edit', async () => {
    expect((await mechanic.post('/items', { name: 'Свеча', price: 1 })).status).toBe(403);
  });
});

describe('PATCH /items/:id', () => {
  it('rejects a change of qty', async () => {
    expect((await admin.patch(`/items/${item.id}`, { qty: 9 })).status).toBe(422);
  });

  it('merges concurrent changes of different fields', async () => {
    const mergeFields = { base_revision: item.revision };
    await requireData(director.patch(`/items/${item.id}`, { price: 70_000 }, mergeFields));

    const { data } = await admin.patch(`/items/${item.id}`, { min_qty: 3 }, mergeFields);

    expect(data).toMatchObject({ price: 70_000, min_qty: 3 });
  });

  it('adds a changed price to the history', async () => {
    await requireData(admin.patch(`/items/${item.id}`, { price: 70_000 }));

    const { data } = await admin.get(`/items/${item.id}/price-changes`);
    expect(data.map(({ price }) => price)).toEqual([70_000, 64_950]);
  });

  it('omits a price that lost the merge from the history', async () => {
    await requireData(director.patch(`/items/${item.id}`, { price: 70_000 }));
    await requireData(
      admin.patch(`/items/${item.id}`, { price: 68_000 }, { edited_at: '2020-01-01T00:00:00Z' }),
    );

    const { data } = await admin.get(`/items/${item.id}/price-changes`);
    expect(data.map(({ price }) => price)).toEqual([70_000, 64_950]);
  });

  it('audits a price change with both prices', async () => {
    await requireData(admin.patch(`/items/${item.id}`, { price: 70_000 }));

    expect(await listAuditDetails('item.price_changed')).toEqual([
      { name: 'Фильтр масляный', previous_price: 64_950, price: 70_000 },
    ]);
  });

  it('keeps the quantity of an archived item', async () => {
    const { data } = await admin.patch(`/items/${item.id}`, { archived: true });

    expect(data).toMatchObject({ archived: true, qty: 5 });
  });
});

describe('item photos', () => {
  const [firstId, secondId] = [randomUUID(), randomUUID()];

  it('keeps the photos that two devices add', async () => {
    await requireData(admin.post(`/items/${item.id}/photos`, { photo_ids: [firstId] }));

    const { data } = await director.post(`/items/${item.id}/photos`, { photo_ids: [secondId] });

    expect(data.photos).toEqual([firstId, secondId]);
  });

  it('removes one photo', async () => {
    await requireData(admin.post(`/items/${item.id}/photos`, { photo_ids: [firstId, secondId] }));

    const { data } = await admin.delete(`/items/${item.id}/photos/${firstId}`);

    expect(data.photos).toEqual([secondId]);
  });

  it('rejects the 51st photo', async () => {
    const photo_ids = Array.from({ length: 50 }, () => randomUUID());
    await requireData(admin.post(`/items/${item.id}/photos`, { photo_ids }));

    const { error } = await admin.post(`/items/${item.id}/photos`, { photo_ids: [firstId] });

    expect(error.code).toBe('photo_limit_exceeded');
  });
});

describe('a repeated sku', () => {
  it('is saved with a warning, whatever its case and separators', async () => {
    const firstItem = await createTestItem(admin, { sku: 'GDB 1550' });

    const { warnings } = await admin.patch(`/items/${item.id}`, { sku: 'gdb-1550' });

    expect(warnings).toMatchObject([{ code: 'duplicate_sku', details: { item_id: firstItem.id } }]);
  });
});

describe('cost redaction', () => {
  it('omits cost from an item', async () => {
    expect(await requireData(mechanic.get(`/items/${item.id}`))).not.toHaveProperty('cost');
  });

  it('omits cost from a synced item', async () => {
    const { changes } = await requireData(mechanic.get('/sync'));

    expect(changes.items.find(({ id }) => id === item.id)).not.toHaveProperty('cost');
  });

  it.each(['cost', 'value'])('omits %s from a movement', async (field) => {
    const [movement] = await listItemMovements(mechanic, item);

    expect(movement).not.toHaveProperty(field);
  });

  it('rejects a change of cost without cost.view', async () => {
    const employee = await createTestEmployee(server, orgId, {
      permissions: { 'stock.edit': true },
    });

    expect((await employee.patch(`/items/${item.id}`, { cost: 1 })).status).toBe(403);
  });

  it('audits a conflict over cost without the values', async () => {
    await requireData(director.patch(`/items/${item.id}`, { cost: 41_000 }));
    await requireData(
      admin.patch(`/items/${item.id}`, { cost: 42_000 }, { base_revision: item.revision }),
    );

    expect(await listAuditDetails('edit.conflicted')).toEqual([{ table: 'items', field: 'cost' }]);
  });
});

describe('categories', () => {
  let category;
  beforeEach(async () => {
    category = await requireData(admin.post('/categories', { name: `Фильтры ${randomUUID()}` }));
  });

  it('renames a category', async () => {
    const { data } = await admin.patch(`/categories/${category.id}`, { name: 'Масла' });

    expect(data.name).toBe('Масла');
  });

  it('rejects a repeated name in another case', async () => {
    const { error } = await admin.post('/categories', { name: category.name.toUpperCase() });

    expect(error.code).toBe('duplicate_category');
  });

  it('leaves the items of a deleted category without a category', async () => {
    await requireData(admin.patch(`/items/${item.id}`, { category_id: category.id }));

    await requireData(admin.delete(`/categories/${category.id}`));

    expect((await admin.get(`/items/${item.id}`)).data.category_id).toBeNull();
  });

  it('syncs a deleted category as a deletion', async () => {
    const { cursor } = await requireData(admin.get('/sync'));

    await requireData(admin.delete(`/categories/${category.id}`));

    const { deletions } = await requireData(admin.get('/sync', { since: cursor }));
    expect(deletions.categories).toEqual([category.id]);
  });

  it('saves an item that refers to a deleted category, with a warning', async () => {
    await requireData(admin.delete(`/categories/${category.id}`));

    const response = await admin.post('/items', {
      name: 'Свеча',
      price: 1,
      category_id: category.id,
    });

    expect(response).toMatchObject({
      data: { category_id: null },
      warnings: [{ code: 'category_deleted' }],
    });
  });

  it("answers 404 for another organisation's category", async () => {
    const body = { name: 'Свеча', price: 1, category_id: category.id };

    expect((await otherOrganisation.admin.post('/items', body)).status).toBe(404);
  });
});

describe('tenant isolation', () => {
  it.each(['', '/movements', '/price-changes'])('answers 404 at /items/:id%s', async (suffix) => {
    expect((await otherOrganisation.admin.get(`/items/${item.id}${suffix}`)).status).toBe(404);
  });
});
