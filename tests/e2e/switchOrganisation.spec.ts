import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { fillField, getVisibleText, openTab, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test as baseTest } from './support/fixtures';

const test = baseTest.extend({
  async secondSite({ server, organisation }, use) {
    const secondSite = await createTestOrganisation(server, { name: 'Шиномонтаж' });
    const employee = { name: 'Виктор', role: 'director', phone: organisation.director.login };
    await requireData(secondSite.director.post('/employees', employee));
    await use(secondSite);
  },
});

async function switchOrganisation(page, rowText: RegExp) {
  await openTab(page, 'Ещё');
  await tapButton(page, rowText);
  await tapButton(page, 'Перейти');
}

async function restartAfterSwitch(page, previousEmployeeId: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('tokens')))
    .not.toContain(previousEmployeeId);
  await restartApp(page, '/');
}

test('an unsent edit waits for the return to its organisation', async ({
  organisation: { director },
  secondSite,
  openApp,
}) => {
  const page = await openApp(director, '/client-form');
  await page.route('**/clients', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'service_unavailable', message: '' } } }),
  );
  await fillField(page, 'Фамилия и имя', 'Иван Петров');
  await tapButton(page, 'Сохранить');
  await getVisibleText(page, 'Иван Петров').waitFor();
  await restartApp(page, '/');

  await switchOrganisation(page, /Сменить организацию/);
  await restartAfterSwitch(page, director.id);
  await page.unrouteAll();
  await switchOrganisation(page, /Новый автосервис: не отправлено правок — 1/);

  await expect
    .poll(() => listSyncedRows(director, 'clients'))
    .toMatchObject([{ name: 'Иван Петров' }]);
  expect(await listSyncedRows(secondSite.director, 'clients')).toEqual([]);
});

test('a switch can be repeated after its response is lost', async ({
  organisation,
  secondSite,
  openApp,
}) => {
  await requireData(secondSite.director.post('/clients', { name: 'Иван Петров' }));
  const page = await openApp(organisation.director);
  await page.route(
    '**/auth/switch-organisation',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await switchOrganisation(page, /Сменить организацию/);
  await getVisibleText(page, 'Сервер не ответил').waitFor();

  await tapButton(page, 'Перейти');

  await restartAfterSwitch(page, organisation.director.id);
  await openTab(page, 'Клиенты');
  await expect(getVisibleText(page, 'Иван Петров')).toBeVisible();
});
