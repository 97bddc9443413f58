import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, client, vehicle;
beforeEach(async () => {
  ({ admin } = await createTestOrganisation(server));
  ({ client, vehicle } = await createTestClientWithVehicle(admin, {}, { mileage: 84_500 }));
});

describe('POST /clients', () => {
  it('stores the phone in E.164', async () => {
    const { data } = await admin.post('/clients', { name: 'Орлова', phone: '8 (916) 123-45-67' });

    expect(data.phone).toBe('+79161234567');
  });

  it('defaults the messenger to whatsapp when there is a phone', () => {
    expect(client.messenger).toBe('whatsapp');
  });

  it('saves a repeated phone with a warning that names the existing client', async () => {
    const { warnings } = await admin.post('/clients', { name: 'Орлова', phone: client.phone });

    expect(warnings).toMatchObject([
      { code: 'duplicate_phone', details: { client_id: client.id } },
    ]);
  });
});

describe('PATCH /clients/:id', () => {
  it('rejects a change of loyalty_points', async () => {
    expect((await admin.patch(`/clients/${client.id}`, { loyalty_points: 900 })).status).toBe(422);
  });
});

describe('POST /vehicles', () => {
  it('stores a foreign plate in upper case without spaces', async () => {
    const { data } = await admin.post('/vehicles', { client_id: client.id, plate: 'ab 1234 cd' });

    expect(data).toMatchObject({ plate: 'AB1234CD', plate_format: 'foreign' });
  });

  it('saves a frame number as the VIN with a warning', async () => {
    const body = { client_id: client.id, plate: 'В001ОР25', vin: 'NZE121-1234567' };

    expect((await admin.post('/vehicles', body)).warnings).toMatchObject([{ code: 'unusual_vin' }]);
  });

  it("answers 404 for another organisation's client", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    const response = await otherOrganisation.admin.post('/vehicles', {
      client_id: client.id,
      plate: 'В001ОР25',
    });

    expect(response.status).toBe(404);
  });
});

describe('PATCH /vehicles/:id', () => {
  it('detects the format of a changed plate', async () => {
    const { data } = await admin.patch(`/vehicles/${vehicle.id}`, { plate: 'AB 1234 CD' });

    expect(data.plate_format).toBe('foreign');
  });

  it('saves a lower mileage with a warning', async () => {
    const response = await admin.patch(`/vehicles/${vehicle.id}`, { mileage: 8450 });

    expect(response).toMatchObject({
      data: { mileage: 8450 },
      warnings: [{ code: 'mileage_decreased' }],
    });
  });
});

describe("a client's first phone", () => {
  let path;
  beforeEach(async () => {
    path = `/clients/${(await requireData(admin.post('/clients', { name: 'Орлова' }))).id}`;
  });

  it('sets the messenger to whatsapp', async () => {
    expect((await admin.patch(path, { phone: '+79005550011' })).data.messenger).toBe('whatsapp');
  });

  it('keeps a messenger that the same request names', async () => {
    const { data } = await admin.patch(path, { phone: '+79005550011', messenger: 'none' });

    expect(data.messenger).toBe('none');
  });
});

describe('a vehicle without a plate', () => {
  it.each([{ make: 'Lada' }, { vin: 'XW7BF4FK30S012345' }])(
    'is saved with only %o',
    async (fields) => {
      const { data } = await admin.post('/vehicles', { client_id: client.id, ...fields });

      expect(data).toMatchObject({ plate: '', ...fields });
    },
  );

  it('is rejected without a VIN and a make', async () => {
    expect((await admin.post('/vehicles', { client_id: client.id })).status).toBe(422);
  });

  it('cannot lose its make', async () => {
    const { error } = await admin.patch(`/vehicles/${vehicle.id}`, { plate: '', make: '' });

    expect(error.code).toBe('vehicle_identity_required');
  });
});

describe.each(['О777О99', '852'])('the mistyped plate %s', (plate) => {
  it('is saved with a warning', async () => {
    const { warnings } = await admin.post('/vehicles', { client_id: client.id, plate });

    expect(warnings).toMatchObject([{ code: 'unusual_plate' }]);
  });

  it('becomes ru when it is corrected', async () => {
    const { id } = await requireData(admin.post('/vehicles', { client_id: client.id, plate }));

    expect((await admin.patch(`/vehicles/${id}`, { plate: 'О777ОО99' })).data.plate_format).toBe(
      'ru',
    );
  });
});

describe('the transfer of a vehicle with an estimate', () => {
  it('warns that the estimate keeps the previous owner', async () => {
    const order = await requireData(
      admin.post('/orders', { client_id: client.id, vehicle_id: vehicle.id, status: 'draft' }),
    );
    const owner = await requireData(admin.post('/clients', { name: 'Орлова' }));

    const { warnings } = await admin.patch(`/vehicles/${vehicle.id}`, { client_id: owner.id });

    expect(warnings).toMatchObject([
      { code: 'order_keeps_previous_owner', details: { order_id: order.id } },
    ]);
  });
});
