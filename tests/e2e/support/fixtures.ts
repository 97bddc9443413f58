import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { signIn } from '../../support/testClient';
import { createTestOrganisation, type TestOrganisation } from '../../support/testOrganisation';
import { startTestServer, type TestServer } from '../../support/testServer';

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

export const test = baseTest.extend<Fixtures>({
  async server({}, use) {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

  async organisation({ server }, use) {
    await use(await createTestOrganisation(server));
  },

  async openApp({ browser, server }, use) {
    const origin = process.env.PREVIEW_URL;
    const contexts = [];
    const uncaughtErrors = [];

    await use(async (employee, path = '/', options = {}) => {
      const tokens = employee && (await signIn(server, employee.login)).tokens;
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
