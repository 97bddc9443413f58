import { IMPLIED_PERMISSIONS, PERMISSIONS } from '@domkrat/core/employees/permissions';
import { routes } from '@domkrat/server/moduleRegistry';
import { memoize } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { EXPECTED_PERMISSIONS } from './expectedPermissions';
import { startGuardServer } from './guardServer';
import { formatRoute } from './requestSchema';

/** A shop publishes its `/book` link. A `/visit` token is the credential of one booking. */
const ONLINE_BOOKING_ROUTES = new Set([
  'GET /book/:token',
  'POST /book/:token',
  'GET /book/:token/consent',
  'GET /visit/:token',
  'POST /visit/:token/cancel',
]);

const server = await startGuardServer();
afterAll(() => server.stop());

const { orgId } = await createTestOrganisation(server);

/** `permissionList` is comma-separated. The employee holds all others that imply none of them. */
const getEmployeeWithout = memoize((permissionList: string) => {
  const listedNames = permissionList.split(',');
  const implyingNames = IMPLIED_PERMISSIONS.filter(({ permission }) =>
    listedNames.includes(permission),
  ).map(({ impliedBy }) => impliedBy);
  const deniedNames = [...listedNames, ...implyingNames];

  const overrides = PERMISSIONS.map((name) => [name, !deniedNames.includes(name)]);
  return createTestEmployee(server, orgId, {
    role: 'admin',
    permissions: Object.fromEntries(overrides),
  });
});

describe('the route table', () => {
  it('declares the expected permission for every route', () => {
    const entries = routes.map((route) => [
      formatRoute(route),
      [route.permission].flat().join(' or '),
    ]);

    expect(Object.fromEntries(entries)).toEqual(EXPECTED_PERMISSIONS);
  });
});

describe('public routes', () => {
  it('are limited to health, sign-in, online booking and routes with their own credential', () => {
    const publicPathPattern =
      /^\/(health$|auth\/|webhooks\/|o\/:token|fleet\/:token|media\/:id\/stream$)/;

    const otherRoutes = routes.filter(
      ({ permission, path }) => permission === 'public' && !publicPathPattern.test(path),
    );

    expect(new Set(otherRoutes.map(formatRoute))).toEqual(ONLINE_BOOKING_ROUTES);
  });
});

for (const route of routes.filter(({ permission }) => permission !== 'public')) {
  describe(formatRoute(route), () => {
    it('answers 401 without a token', async () => {
      expect(await server.sendRequest(null, route)).toMatchObject({
        status: 401,
        code: 'unauthenticated',
      });
    });

    if (route.permission !== 'authenticated') {
      it(`answers 403 without ${route.permission}`, async () => {
        const employee = await getEmployeeWithout(String(route.permission));

        expect(await server.sendRequest(employee, route)).toMatchObject({
          status: 403,
          code: 'permission_denied',
        });
      });
    }
  });
}
