import { PERMISSIONS } from '@domkrat/core/employees/permissions';
import { routes } from '@domkrat/server/moduleRegistry';
import { memoize, pick, sortBy, uniq, uniqBy } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { requireData, type TestEmployee } from '../support/testClient';
import { createTestEmployee, createTestSession } from '../support/testOrganisation';
import { startGuardServer } from './guardServer';
import { CONTACT_SENTINELS, createPopulatedOrganisation, SENTINELS } from './populatedOrganisation';
import { formatRoute } from './requestSchema';
import { requireSampleRequests } from './sampleRequests';

const REQUESTS_PER_ROUTE = 8;
const PAY_SENTINELS = Object.keys(SENTINELS).filter((name) => name.startsWith('colleague'));
const CONTACT_PERMISSIONS = ['clients.view_contacts', 'clients.edit'];
const WRITE_SCAN_TIMEOUT_MS = 180_000;

const server = await startGuardServer();
afterAll(() => server.stop());

const organisation = await createPopulatedOrganisation(server);
const { orgId, director, admin, mechanic, cashier } = organisation;

/** Lists one sample request for each distinct response that a GET route gives the director. */
async function listReadRequests() {
  const successfulRequests = [];

  for (const route of routes.filter(({ method }) => method === 'get')) {
    for (const request of requireSampleRequests(organisation, route).slice(0, REQUESTS_PER_ROUTE)) {
      const { status, text } = await server.sendRequest(director, route, request);
      if (status === 200) successfulRequests.push({ route, request, text });
    }
  }
  return uniqBy(successfulRequests, ({ route, text }) => route.path + text);
}

const readRequests = await listReadRequests();

/** Sends `readRequests` once for each session. */
const listReadResponses = memoize(async (employee: TestEmployee | null) => {
  const responses = [];

  for (const { route, request } of readRequests) {
    responses.push({ route, ...(await server.sendRequest(employee, route, request)) });
  }
  return responses;
});

/** Also reads formatted text such as «12 345,71». */
function listNumbers(text: string) {
  const normalizedText = text.replace(/(?<=\d)\s(?=\d{3})/g, '').replace(/(?<=\d),(?=\d)/g, '.');
  return (normalizedText.match(/(?<![\w.:]:|[\w.])\d+(\.\d+)?(?!\w)/g) ?? []).map(Number);
}

/** Returns for each sentinel the GET paths whose response holds it, in kopecks or in roubles. */
async function findSentinels(employee: TestEmployee | null) {
  const pathsBySentinel: Record<string, string[]> = {};

  for (const { route, text } of await listReadResponses(employee)) {
    const numbers = listNumbers(text);
    for (const [name, value] of Object.entries(SENTINELS)) {
      if (numbers.includes(value) || numbers.includes(value / 100)) {
        (pathsBySentinel[name] ??= []).push(route.path);
      }
    }
  }
  return pathsBySentinel;
}

function buildAdminFields(deniedPermissions: string[]) {
  const overrides = PERMISSIONS.map((name) => [name, !deniedPermissions.includes(name)]);
  return { role: 'admin', permissions: Object.fromEntries(overrides) };
}

function createAdminWithAllPermissionsExcept(...deniedPermissions: string[]) {
  return createTestEmployee(server, orgId, buildAdminFields(deniedPermissions));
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
    const newSession = await createTestSession(server, mechanic.login);

    expect(await findSentinels(newSession)).toEqual({});
  });

  it('show a client with an order link no sentinel', async () => {
    expect(await findSentinels(null)).toEqual({});
  });

  // The profit statement, which finance.view opens, includes the cost of goods and pay.
  it('show no cost to an employee who lacks only cost.view, suppliers.manage and finance.view', async () => {
    const employee = await createAdminWithAllPermissionsExcept(
      'cost.view',
      'suppliers.manage',
      'finance.view',
    );

    expect((await findSentinels(employee)).itemCost).toBeUndefined();
  });

  it("show no colleague's pay to an employee who lacks only payroll.manage and finance.view", async () => {
    const employee = await createAdminWithAllPermissionsExcept('payroll.manage', 'finance.view');

    expect(pick(await findSentinels(employee), PAY_SENTINELS)).toEqual({});
  });
});

/** Returns the names of the `sentinels` that `text` holds, also as «+7 921 735-04-81». */
function listContainedNames(text: string, sentinels: Record<string, string>) {
  const compactText = text.replace(/[\s()-]/g, '');
  return Object.keys(sentinels).filter((name) => compactText.includes(sentinels[name]));
}

/** Returns for each sentinel the routes whose response holds it. */
function findTextSentinels(responses, sentinels: Record<string, string>) {
  const routesBySentinel: Record<string, string[]> = {};

  for (const { route, text } of responses) {
    for (const name of listContainedNames(text, sentinels)) {
      (routesBySentinel[name] ??= []).push(formatRoute(route));
    }
  }
  return routesBySentinel;
}

/** These remove a record that another route's request needs. */
function isDestructive({ method, path }) {
  return method === 'delete' || /\/(merge|cancel)$/.test(path);
}

/** Sends a request for each protected write route that is valid after the preceding ones. */
async function listWriteResponses(targetOrganisation, employee: TestEmployee) {
  const writeRoutes = routes.filter(
    ({ method, permission }) => method !== 'get' && permission !== 'public',
  );
  const responses = [];

  // A route under /auth can end the employee's session, so those go last.
  for (const route of sortBy(writeRoutes, [
    ({ path }) => path.startsWith('/auth/'),
    isDestructive,
  ])) {
    const samples = requireSampleRequests(targetOrganisation, route);
    const [request = samples[0]] = await server.findValidRequests(employee, route, samples);
    responses.push({ route, ...(await server.sendRequest(employee, route, request)) });
  }
  return responses;
}

describe('client contacts', () => {
  it('are all in the GET responses of the director', async () => {
    const routesBySentinel = findTextSentinels(
      await listReadResponses(director),
      CONTACT_SENTINELS,
    );

    expect(Object.keys(routesBySentinel).sort()).toEqual(Object.keys(CONTACT_SENTINELS).sort());
  });

  it('are in no GET response of a mechanic', async () => {
    expect(findTextSentinels(await listReadResponses(mechanic), CONTACT_SENTINELS)).toEqual({});
  });

  it('are in no GET response of a visitor with an order link', async () => {
    expect(findTextSentinels(await listReadResponses(null), CONTACT_SENTINELS)).toEqual({});
  });

  it('are in no GET response without clients.view_contacts', async () => {
    const employee = await createAdminWithAllPermissionsExcept(...CONTACT_PERMISSIONS);

    expect(findTextSentinels(await listReadResponses(employee), CONTACT_SENTINELS)).toEqual({});
  });

  it(
    'are in no write response without clients.view_contacts, except the audited request',
    async () => {
      const writtenOrganisation = await createPopulatedOrganisation(server);
      const employee = await createTestEmployee(
        server,
        writtenOrganisation.orgId,
        buildAdminFields(CONTACT_PERMISSIONS),
      );

      const responses = await listWriteResponses(writtenOrganisation, employee);

      const routesBySentinel = findTextSentinels(responses, CONTACT_SENTINELS);
      expect(uniq(Object.values(routesBySentinel).flat())).toEqual([
        'POST /orders/:id/client-contacts',
      ]);
    },
    WRITE_SCAN_TIMEOUT_MS,
  );
});

describe("a colleague's login", () => {
  const sentinels = { login: admin.login.slice(2) };

  it('is in a GET response of the director', async () => {
    expect(findTextSentinels(await listReadResponses(director), sentinels).login).toContain(
      'GET /sync',
    );
  });

  it('is in no GET response without team.manage', async () => {
    const employee = await createAdminWithAllPermissionsExcept('team.manage');

    expect(findTextSentinels(await listReadResponses(employee), sentinels)).toEqual({});
  });
});
