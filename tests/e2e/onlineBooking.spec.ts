import { enableOnlineBooking } from '../support/onlineBookingFixtures';
import { getButton, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('confirms in the app a request from the public page with scripts disabled', async ({
  browser,
  organisation: { director, admin },
  openApp,
}) => {
  const { url } = await enableOnlineBooking(director);
  const visitorPage = await browser.newPage({ javaScriptEnabled: false });

  await visitorPage.goto(url);
  await visitorPage.getByLabel('Замена ремня').check();
  await tapButton(visitorPage, 'Выбрать время');
  await visitorPage.getByRole('radio', { name: 'Завтра' }).check();
  await visitorPage.getByRole('radio', { name: '12:00' }).check();
  await visitorPage.getByLabel('Имя').fill('Вероника');
  await visitorPage.getByLabel('Телефон').fill('8 900 123-45-67');
  await visitorPage.getByLabel('Даю согласие').check();
  await tapButton(visitorPage, 'Записаться на завтра, 12:00');
  await expect(visitorPage.getByRole('heading', { name: 'Заявка отправлена' })).toBeVisible();

  const appPage = await openApp(admin);
  await tapButton(appPage, /Заявка с сайта на завтра, 12:00/);
  await tapButton(appPage, /Вероника · Замена ремня/);
  await tapButton(appPage, 'Подтвердить');
  await expect(getButton(appPage, 'Подтвердить')).toBeHidden();

  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading', { name: 'Вы записаны' })).toBeVisible();
  await visitorPage.close();
});
