import { createTestProcedure, findAcknowledgement } from '../support/knowledgeFixtures';
import { createTestVideo } from '../support/mediaFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { fillField, getButton, getField, getVisibleText, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { getCenter } from './support/dragByTouch';
import { expect, test } from './support/fixtures';
import { recordTestVideo } from './support/recordTestVideo';

function getBanner(page) {
  return page.getByRole('alertdialog', { name: 'Обязательный регламент' });
}

async function startArticle(openApp, author) {
  const page = await openApp(author, '/doc-editor?kind=article');
  await fillField(page, 'Название', 'Замена ремня ГРМ');
  await fillField(page, 'Текст', 'Совместите метки');
  return page;
}

async function pickVideo(page, buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Добавить видео'),
  ]);
  await fileChooser.setFiles({ name: 'video.webm', mimeType: 'video/webm', buffer });
}

test("a published procedure blocks input on a mechanic's phone", async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  const mechanicPage = await openApp(mechanic, '/board');
  const directorPage = await openApp(director, '/knowledge-base');
  await tapButton(directorPage, 'Добавить регламент');
  await fillField(directorPage, 'Название', 'Работа на подъёмнике');
  await fillField(directorPage, 'Текст', 'Проверьте стопоры');
  await tapButton(directorPage, 'Опубликовать');
  await expect(getBanner(mechanicPage)).toContainText('Работа на подъёмнике');

  const { x, y } = await getCenter(mechanicPage.getByRole('button', { name: /главн/i }));
  await mechanicPage.touchscreen.tap(x, y);

  await expect(getBanner(mechanicPage)).toBeVisible();
  await expect(mechanicPage).toHaveURL('/board');
});

test('an offline acknowledgement removes the banner and reaches the server later', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  const procedure = await createTestProcedure(director);
  const page = await openApp(mechanic);
  await getBanner(page).waitFor();
  await page.context().setOffline(true);

  await tapButton(page, 'Прочитать');
  await expect(getVisibleText(page, 'Осмотрите кузов вместе с клиентом.')).toBeVisible();
  await tapButton(page, 'Ознакомлен');
  await page.getByRole('tab', { name: 'Ещё' }).tap();
  await expect(getButton(page, 'База знаний')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => findAcknowledgement(director, procedure, mechanic))
    .toMatchObject({ version: 1 });
});

test('the banner waits until a payment is complete', async ({
  organisation: { director, mechanic },
  openApp,
}) => {
  await openTestShift(mechanic);
  const order = await createTestOrder(director);
  const page = await openApp(mechanic, `/order/${order.id}`);
  await tapButton(page, /^К оплате/);

  await Promise.all([
    page.waitForResponse(
      async (response) =>
        response.url().includes('/sync') && (await response.text()).includes('"docs"'),
    ),
    createTestProcedure(director),
  ]);
  await page.getByRole('radio', { name: 'Наличные' }).tap();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Оплатить|Принять)/ })
    .tap();
  await getButton(page, 'Готово').waitFor();
  await expect(getBanner(page)).toBeHidden();
  await tapButton(page, 'Готово');

  await expect(getBanner(page)).toBeVisible();
});

test("an article's uploaded video plays", async ({ organisation: { director }, openApp }) => {
  const page = await startArticle(openApp, director);
  await pickVideo(page, await recordTestVideo(page));
  await getVisibleText(page, 'Видео 1').waitFor();
  await tapButton(page, 'Опубликовать');

  await tapButton(page, 'Смотреть видео');

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('an unsupported video shows an error and keeps the text', async ({
  organisation: { director },
  openApp,
}) => {
  const page = await startArticle(openApp, director);

  await pickVideo(page, Buffer.from('This is not a video file'));

  await expect(getVisibleText(page, 'Выберите файл в формате MP4, MOV или WebM')).toBeVisible();
  await expect(getField(page, 'Текст')).toHaveValue('Совместите метки');
});

test('a draft is restored after the app restarts', async ({
  organisation: { director },
  openApp,
}) => {
  const page = await startArticle(openApp, director);
  await pickVideo(page, createTestVideo());
  await getVisibleText(page, 'Видео 1').waitFor();

  await restartApp(page);
  await tapButton(page, 'Восстановить');

  await expect(getField(page, 'Текст')).toHaveValue('Совместите метки');
});
