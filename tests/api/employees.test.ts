import { generatePhone } from '@domkrat/dev/createDevOrganisation';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, mechanic, cashier;
beforeEach(async () => {
  ({ director, admin, mechanic, cashier } = await createTestOrganisation(server));
});

function addEmployee(manager, fields = {}) {
  const defaultFields = { name: 'Павел Громов', role: 'mechanic', phone: generatePhone() };
  return manager.post('/employees', { ...defaultFields, ...fields });
}

function updateEmployee(manager, employee, changes) {
  return manager.patch(`/employees/${employee.id}`, changes);
}

async function getSyncStatus(employee) {
  return (await employee.get('/sync')).status;
}

describe('POST /employees', () => {
  it('stores the normalised logins and the pay terms', async () => {
    const { data } = await addEmployee(director, {
      phone: '8 (916) 555-01-02',
      email: 'Gromov@Example.ru',
      service_rate_pct: 40,
    });

    expect(data).toMatchObject({
      phone: '+79165550102',
      email: 'gromov@example.ru',
      service_rate_pct: 40,
      active: true,
    });
  });

  it.each([
    ['no login', { phone: null }],
    ['a blank name', { name: ' ' }],
    ['a rate above 100', { service_rate_pct: 101 }],
    ['negative base pay', { monthly_base_pay: -1 }],
    ['an unknown permission', { permissions: { 'orders.delete': true } }],
  ])('rejects %s', async (_description, fields) => {
    expect((await addEmployee(director, fields)).status).toBe(422);
  });

  it('rejects the login of an active colleague', async () => {
    const { error } = await addEmployee(director, { phone: mechanic.login });

    expect(error).toMatchObject({ code: 'login_in_use', details: { field: 'phone' } });
  });

  it('needs team.manage', async () => {
    expect((await addEmployee(admin)).error.code).toBe('permission_denied');
  });
});

describe('PATCH /employees/:id', () => {
  it('applies a removed permission to the next request', async () => {
    await requireData(updateEmployee(director, admin, { permissions: { 'stock.edit': false } }));

    expect((await admin.post('/items', { name: 'Фильтр', price: 100 })).status).toBe(403);
  });

  it('revokes the tokens when the login changes', async () => {
    await requireData(updateEmployee(director, mechanic, { phone: generatePhone() }));

    expect(await getSyncStatus(mechanic)).toBe(401);
  });

  it('accepts a request without changes', async () => {
    expect((await updateEmployee(director, mechanic, {})).status).toBe(200);
  });

  it('keeps the tokens when the same login is sent again', async () => {
    await requireData(updateEmployee(director, mechanic, { phone: mechanic.login }));

    expect(await getSyncStatus(mechanic)).toBe(200);
  });

  it('rejects the removal of both logins', async () => {
    const { error } = await updateEmployee(director, mechanic, { phone: null, email: null });

    expect(error.code).toBe('login_required');
  });

  it('does not restore the tokens of a reactivated employee', async () => {
    await requireData(updateEmployee(director, mechanic, { active: false }));

    await requireData(updateEmployee(director, mechanic, { active: true }));

    expect(await getSyncStatus(mechanic)).toBe(401);
  });

  it('rejects a reactivation when another employee has taken the login', async () => {
    await requireData(updateEmployee(director, mechanic, { active: false }));
    await requireData(addEmployee(director, { phone: mechanic.login }));

    const { error } = await updateEmployee(director, mechanic, { active: true });

    expect(error.code).toBe('login_in_use');
  });

  it.each([{ active: false }, { role: 'admin' }])(
    'rejects %o for the last director',
    async (changes) => {
      expect((await updateEmployee(director, director, changes)).error.code).toBe('last_director');
    },
  );

  it('keeps one director when two demote themselves concurrently', async () => {
    await requireData(updateEmployee(director, admin, { role: 'director' }));

    const responses = await Promise.all(
      [director, admin].map((employee) => updateEmployee(employee, employee, { role: 'admin' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it("returns 404 for another organisation's employee", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    const { status } = await updateEmployee(director, otherOrganisation.admin, { active: false });

    expect(status).toBe(404);
  });
});

describe('an administrator with team.manage', () => {
  beforeEach(() =>
    requireData(updateEmployee(director, admin, { permissions: { 'team.manage': true } })),
  );

  it('grants a permission that they hold', async () => {
    const { data } = await updateEmployee(admin, mechanic, { permissions: { 'cost.view': true } });

    expect(data.permissions).toEqual({ 'cost.view': true });
  });

  it('cannot grant themselves a permission', async () => {
    const permissions = { 'team.manage': true, 'finance.view': true };

    const { error } = await updateEmployee(admin, admin, { permissions });

    expect(error).toMatchObject({
      code: 'permission_not_grantable',
      details: { permissions: ['finance.view'] },
    });
  });

  it('cannot add an employee whose role has a permission that they lack', async () => {
    expect((await addEmployee(admin, { role: 'cashier' })).error.code).toBe(
      'permission_not_grantable',
    );
  });

  it('cannot reactivate an employee who has a permission that they lack', async () => {
    await requireData(updateEmployee(admin, cashier, { active: false }));

    const { error } = await updateEmployee(admin, cashier, { active: true });

    expect(error.code).toBe('permission_not_grantable');
  });

  it('cannot edit a director', async () => {
    const { error } = await updateEmployee(admin, director, { name: 'Виктор' });

    expect(error.code).toBe('director_required');
  });

  it.each([{ role: 'director' }, { email: 'new@example.ru' }])('cannot set %o', async (changes) => {
    expect((await updateEmployee(admin, mechanic, changes)).error.code).toBe('director_required');
  });

  it.each([
    { service_rate_pct: 50 },
    { turnover_rate_pct: 3 },
    { monthly_base_pay: 0 },
    { hired_on: '2027-01-01' },
  ])('needs payroll.manage to set %o', async (changes) => {
    expect((await updateEmployee(admin, mechanic, changes)).error.code).toBe('permission_denied');
  });

  it('needs payroll.manage to add an employee with pay terms', async () => {
    expect((await addEmployee(admin, { service_rate_pct: 50 })).status).toBe(403);
  });

  it("does not receive another employee's pay terms", async () => {
    const { data } = await updateEmployee(admin, mechanic, { name: 'Сергей' });

    expect(data).not.toHaveProperty('service_rate_pct');
  });

  it("cannot sign a director's device out", async () => {
    const [device] = await requireData(admin.get(`/employees/${director.id}/devices`));

    const { error } = await admin.delete(`/employees/${director.id}/devices/${device.id}`);

    expect(error.code).toBe('director_required');
  });
});

describe('/employees/:id/devices', () => {
  it('marks the device that made the request', async () => {
    const { data } = await director.get(`/employees/${director.id}/devices`);

    expect(data).toMatchObject([{ is_current: true }]);
  });

  it('signs out only the selected device', async () => {
    const [device] = await requireData(director.get(`/employees/${mechanic.id}/devices`));
    const secondDevice = await signIn(server, mechanic.login);

    await requireData(director.delete(`/employees/${mechanic.id}/devices/${device.id}`));

    expect([await getSyncStatus(mechanic), await getSyncStatus(secondDevice)]).toEqual([401, 200]);
  });

  it('returns 404 for a device of another employee', async () => {
    const [device] = await requireData(director.get(`/employees/${admin.id}/devices`));

    const { status } = await director.delete(`/employees/${mechanic.id}/devices/${device.id}`);

    expect(status).toBe(404);
  });
});
