import {
  fillField,
  getField,
  getSheet,
  getVisibleText,
  openTab,
  tapButton,
} from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

async function requestCode(page, login) {
  await fillField(page, 'Телефон или почта', login);
  await tapButton(page, 'Получить код');
}

async function signInByCode(page, server, login) {
  await requestCode(page, login);
  await getField(page, 'Код из сообщения').waitFor();
  await fillField(page, 'Код из сообщения', server.verificationCodes.get(login));
}

test('a phone and its code lead to Home', async ({ server, organisation, openApp }) => {
  const page = await openApp(null);

  await signInByCode(page, server, organisation.admin.login);

  await expect(getVisibleText(page, 'Выручка сегодня')).toBeVisible();
});

test('the session persists across a restart of the app', async ({
  server,
  organisation,
  openApp,
}) => {
  const page = await openApp(null);
  await signInByCode(page, server, organisation.admin.login);
  await getVisibleText(page, 'Выручка сегодня').waitFor();

  await restartApp(page);

  await expect(getVisibleText(page, 'Выручка сегодня')).toBeVisible();
});

test('a code request after sign-out carries the device token', async ({
  server,
  organisation: { admin },
  openApp,
}) => {
  const page = await openApp(null);
  const verifyResponse = page.waitForResponse(/auth\/verify/);
  await signInByCode(page, server, admin.login);
  const { device_token } = (await (await verifyResponse).json()).data;
  await openTab(page, 'Ещё');
  await tapButton(page, 'Выйти из приложения');
  await tapButton(getSheet(page, 'Выйти из приложения?'), 'Выйти');

  const codeRequest = page.waitForRequest(/auth\/request-code/);
  await requestCode(page, admin.login);

  expect((await codeRequest).postDataJSON()).toStrictEqual({ login: admin.login, device_token });
});

test('an unknown login shows a message to contact the director', async ({ openApp }) => {
  const page = await openApp(null);

  await requestCode(page, 'stranger@example.ru');

  await expect(page.getByRole('alert')).toHaveText('Нет доступа, обратитесь к директору.');
});

test('an incorrect code shows the remaining attempts', async ({
  server,
  organisation,
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, organisation.admin.login);
  await getField(page, 'Код из сообщения').waitFor();
  const code = server.verificationCodes.get(organisation.admin.login);

  await fillField(page, 'Код из сообщения', code === '000000' ? '111111' : '000000');

  await expect(page.getByRole('alert')).toHaveText('Неверный код. Осталось попыток: 4.');
});

test('signing out returns to the sign-in screen', async ({ organisation, openApp }) => {
  const page = await openApp(organisation.cashier);

  await openTab(page, 'Ещё');
  await tapButton(page, 'Выйти из приложения');
  await tapButton(getSheet(page, 'Выйти из приложения?'), 'Выйти');

  await expect(getField(page, 'Телефон или почта')).toBeVisible();
});
