import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import {
  createTestOrganisation,
  createTestSession,
  type TestOrganisation,
} from '../../support/testOrganisation';
import { startTestServer, type TestServer } from '../../support/testServer';

/** A Friday noon in the shop's zone: within the working hours and the message sending hours. */
const DEFAULT_SERVER_TIME = '2027-01-15T12:00:00+03:00';

interface Fixtures {
  server: TestServer;
  organisation: TestOrganisation;
  /** Opens `path` on a new phone, signed in as `employee` unless that is null. */
  openApp: (
    employee: { login: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures, { workerServer: TestServer }>({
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
    await use(await createTestOrganisation(server));
  },

  async openApp({ browser, server }, use) {
    const origin = process.env.PREVIEW_URL;
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (employee, path = '/', options = {}) => {
      const tokens = employee && (await createTestSession(server, employee.login)).tokens;
      const localStorage = [
        { name: 'apiUrl', value: server.apiUrl },
        { name: 'controlUrl', value: server.controlUrl },
        { name: 'tokens', value: JSON.stringify(tokens) },
      ];
      const context = await browser.newContext({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
