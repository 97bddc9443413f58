import { test as baseTest, expect, type Page, type ViewportSize } from '@playwright/test';
import {
  createConnectedOrganisation,
  createTestSession,
  type TestOrganisation,
} from '../../support/testOrganisation';
import { startTestServer, type TestServer } from '../../support/testServer';
import { PagePool } from './PagePool';
import { PHONE_OPTIONS } from './phoneOptions';

/** A Friday noon in the shop's zone: within the working hours and the message sending hours. */
const DEFAULT_SERVER_TIME = '2027-01-15T12:00:00+03:00';

interface Fixtures {
  server: TestServer;
  organisation: TestOrganisation;
  /** Opens `path` on a new phone, signed in as `employee` unless that is null. */
  openApp: (
    employee: { login: string } | null,
    path?: string,
    options?: { viewport: ViewportSize },
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures, { pagePool: PagePool; workerServer: TestServer }>({
  pagePool: [({ browser }, use) => use(new PagePool(browser)), { scope: 'worker' }],

  workerServer: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  // The tests of a worker run one at a time in separate organisations, so they share only the clock.
  async server({ workerServer }, use) {
    workerServer.clock.setTime(DEFAULT_SERVER_TIME);
    await use(workerServer);
  },

  async organisation({ server }, use) {
    await use(await createConnectedOrganisation(server));
  },

  async openApp({ pagePool, server }, use) {
    const pages = [];
    const uncaughtErrors = [];
    const recordError = (error: Error) => uncaughtErrors.push(error.stack);

    await use(async (employee, path = '/', { viewport } = PHONE_OPTIONS) => {
      const page = await pagePool.acquirePage();
      pages.push(page);
      page.on('pageerror', recordError);
      await page.setViewportSize(viewport);

      const tokens = employee && (await createTestSession(server, employee.login)).tokens;
      await page.goto('/blank');
      await page.evaluate((items) => void Object.assign(localStorage, items), {
        apiUrl: server.apiUrl,
        controlUrl: server.controlUrl,
        tokens: JSON.stringify(tokens),
      });

      await page.goto(path);
      return page;
    });

    for (const page of pages) {
      page.off('pageerror', recordError);
      await pagePool.releasePage(page);
    }
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
