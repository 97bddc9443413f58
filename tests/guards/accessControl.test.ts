import { PERMISSIONS } from '@domkrat/core/employees/permissions';
import { routes } from '@domkrat/server/moduleRegistry';
import { memoize } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { EXPECTED_PERMISSIONS } from './expectedPermissions';
import { startGuardServer } from './guardServer';
import { formatRoute } from './requestSchema';

const server = await startGuardServer();
afterAll(() => server.stop());

const { orgId } = await createTestOrganisation(server);

/** `permissionList` is comma-separated. The employee holds every other permission. */
const getEmployeeWithout = memoize((permissionList: string) => {
  const overrides = PERMISSIONS.map((name) => [name, !permissionList.split(',').includes(name)]);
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
  it('are limited to health, sign-in and routes with a credential of their own', () => {
    const publicPathPattern =
      /^\/(health$|auth\/|webhooks\/|o\/:token|fleet\/:token|media\/:id\/stream$)/;

    const unexpectedRoutes = routes.filter(
      ({ permission, path }) => permission === 'public' && !publicPathPattern.test(path),
    );

    expect(unexpectedRoutes.map(formatRoute)).toEqual([]);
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
