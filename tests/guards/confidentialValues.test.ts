import { PERMISSIONS } from '@domkrat/core/employees/permissions';
import { routes } from '@domkrat/server/moduleRegistry';
import { pick } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { requireData, type TestEmployee } from '../support/testClient';
import { createTestEmployee } from '../support/testOrganisation';
import { startGuardServer } from './guardServer';
import { createPopulatedOrganisation, SENTINELS } from './populatedOrganisation';
import { requireSampleRequests } from './sampleRequests';

const REQUESTS_PER_ROUTE = 8;
const PAY_SENTINELS = Object.keys(SENTINELS).filter((name) => name.startsWith('colleague'));

const server = await startGuardServer();
afterAll(() => server.stop());

const organisation = await createPopulatedOrganisation(server);
const { orgId, director, admin, mechanic, cashier } = organisation;

/** Lists the sample requests of every GET route that succeed for the director. */
async function listReadRequests() {
  const successfulRequests = [];

  for (const route of routes.filter(({ method }) => method === 'get')) {
    for (const request of requireSampleRequests(organisation, route).slice(0, REQUESTS_PER_ROUTE)) {
      const { status } = await server.sendRequest(director, route, request);
      if (status === 200) successfulRequests.push({ route, request });
    }
  }
  return successfulRequests;
}

const readRequests = await listReadRequests();

/** Matches kopecks, a spreadsheet's roubles and formatted text such as «12 345,71». */
function containsValue(text: string, value: number) {
  const normalizedText = text.replace(/(?<=\d)\s(?=\d{3})/g, '').replace(/(?<=\d),(?=\d)/g, '.');
  const numbers = normalizedText.match(/(?<![\w.:]:|[\w.])\d+(\.\d+)?(?!\w)/g) ?? [];

  return numbers.map(Number).some((number) => number === value || number === value / 100);
}

/** Sends every GET route, and returns for each sentinel the paths whose response holds it. */
async function findSentinels(employee: TestEmployee | null) {
  const pathsBySentinel: Record<string, string[]> = {};

  for (const { route, request } of readRequests) {
    const { text } = await server.sendRequest(employee, route, request);
    for (const [name, value] of Object.entries(SENTINELS)) {
      if (containsValue(text, value)) (pathsBySentinel[name] ??= []).push(route.path);
    }
  }
  return pathsBySentinel;
}

function createAdminWithAllPermissionsExcept(...deniedPermissions: string[]) {
  const overrides = PERMISSIONS.map((name) => [name, !deniedPermissions.includes(name)]);
  return createTestEmployee(server, orgId, {
    role: 'admin',
    permissions: Object.fromEntries(overrides),
  });
}

describe('the responses of all GET routes', () => {
  it('include a successful one of each protected route', () => {
    const uncoveredRoutes = routes
      .filter(({ method, permission }) => method === 'get' && permission !== 'public')
      .filter((route) => !readRequests.some((request) => request.route === route));

    expect(uncoveredRoutes.map(({ path }) => path)).toEqual([]);
  });

  it('show the director every sentinel', async () => {
    expect(Object.keys(await findSentinels(director)).sort()).toEqual(
      Object.keys(SENTINELS).sort(),
    );
  });

  it("show an administrator no colleague's pay", async () => {
    expect(pick(await findSentinels(admin), PAY_SENTINELS)).toEqual({});
  });

  it("show a cashier no cost and no colleague's pay", async () => {
    expect(pick(await findSentinels(cashier), ['itemCost', ...PAY_SENTINELS])).toEqual({});
  });

  it("show a mechanic who operates the till no cost and no colleague's pay", async () => {
    expect(pick(await findSentinels(mechanic), ['itemCost', ...PAY_SENTINELS])).toEqual({});
  });

  it('show a mechanic in cashier mode no sentinel', async () => {
    await requireData(director.patch('/organisation', { till_mode: 'cashier' }));
    onTestFinished(() => requireData(director.patch('/organisation', { till_mode: 'mechanic' })));

    expect(await findSentinels(mechanic)).toEqual({});
  });

  it('show a client with an order link no sentinel', async () => {
    expect(await findSentinels(null)).toEqual({});
  });

  // The profit statement, which finance.view opens, includes the cost of goods and pay.
  it('show no cost to an employee who lacks only cost.view and finance.view', async () => {
    const employee = await createAdminWithAllPermissionsExcept('cost.view', 'finance.view');

    expect((await findSentinels(employee)).itemCost).toBeUndefined();
  });

  it("show no colleague's pay to an employee who lacks only payroll.manage and finance.view", async () => {
    const employee = await createAdminWithAllPermissionsExcept('payroll.manage', 'finance.view');

    expect(pick(await findSentinels(employee), PAY_SENTINELS)).toEqual({});
  });
});
