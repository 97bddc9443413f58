import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, mechanic, service, serviceLine;
beforeEach(async () => {
  ({ admin, mechanic } = await createTestOrganisation(server));
  service = await requireData(admin.post('/services', { name: 'Замена масла', price: 90_000 }));
  serviceLine = { kind: 'service', service_id: service.id, item_id: null, qty: 1 };
});

describe('POST /services', () => {
  it('defaults to a price per piece and no labour hours', () => {
    expect(service).toMatchObject({ unit: 'piece', labour_hours: 0, archived: false });
  });

  it('rejects a negative price', async () => {
    expect((await admin.post('/services', { name: 'Мойка', price: -1 })).status).toBe(422);
  });
});

describe('PATCH /services/:id', () => {
  it('lists the replaced prices newest first', async () => {
    await requireData(admin.patch(`/services/${service.id}`, { price: 99_000 }));

    const { data } = await admin.patch(`/services/${service.id}`, { price: 110_000 });

    expect(data.earlier_prices).toMatchObject([{ price: 99_000 }, { price: 90_000 }]);
  });

  it('records no earlier price when the price is unchanged', async () => {
    const { data } = await admin.patch(`/services/${service.id}`, { price: 90_000 });

    expect(data.earlier_prices).toEqual([]);
  });

  it('keeps the later price when an older offline edit arrives', async () => {
    await requireData(admin.patch(`/services/${service.id}`, { price: 99_000 }));

    const { data } = await admin.patch(
      `/services/${service.id}`,
      { price: 50_000 },
      { edited_at: '2020-01-01T00:00:00Z' },
    );

    expect(data.price).toBe(99_000);
  });
});

describe('a catalogue line added without orders.manage', () => {
  async function addLine(line: object) {
    const order = await createTestOrder(admin, { lines: [] });
    return mechanic.post(`/orders/${order.id}/lines`, line);
  }

  it('accepts an earlier price of the service', async () => {
    await requireData(admin.patch(`/services/${service.id}`, { price: 99_000 }));

    const { data } = await addLine({ ...SERVICE_LINE, service_id: service.id, price: 90_000 });

    expect(data.total).toBe(90_000);
  });

  it('accepts an earlier price of the item', async () => {
    const item = await createTestItem(admin, { price: 90_000 });
    await requireData(admin.patch(`/items/${item.id}`, { price: 99_000 }));

    const { data } = await addLine(buildGoodsLine(item));

    expect(data.total).toBe(90_000);
  });

  it('rejects a price that the service never had', async () => {
    const { status } = await addLine({ ...SERVICE_LINE, service_id: service.id, price: 80_000 });

    expect(status).toBe(403);
  });
});

describe('service packages', () => {
  it('syncs a package with its service and goods lines', async () => {
    const item = await createTestItem(admin);
    const lines = [serviceLine, { kind: 'goods', service_id: null, item_id: item.id, qty: 4.3 }];

    await requireData(admin.post('/service-packages', { name: 'ТО-1', lines }));

    const { changes } = await requireData(mechanic.get('/sync'));
    expect(changes.service_packages).toMatchObject([{ name: 'ТО-1', lines }]);
  });

  it('replaces the lines on PATCH', async () => {
    const { id } = await requireData(
      admin.post('/service-packages', { name: 'ТО-1', lines: [serviceLine] }),
    );

    const { data } = await admin.patch(`/service-packages/${id}`, {
      lines: [{ ...serviceLine, qty: 2 }],
    });

    expect(data.lines).toMatchObject([{ qty: 2 }]);
  });

  it('rejects a package without lines', async () => {
    expect((await admin.post('/service-packages', { name: 'ТО-1', lines: [] })).status).toBe(422);
  });

  it("rejects a line with another organisation's service", async () => {
    const { admin: otherAdmin } = await createTestOrganisation(server);

    const { status } = await otherAdmin.post('/service-packages', {
      name: 'ТО-1',
      lines: [serviceLine],
    });

    expect(status).toBe(404);
  });
});
