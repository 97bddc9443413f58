import { createTestImage } from '../support/mediaFixtures';
import { createTestItem } from '../support/stockFixtures';
import { getVisibleText, openTab, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('lists a photo whose upload fails, and warns about it at sign-out', async ({
  organisation: { admin },
  openApp,
}) => {
  const buffer = await createTestImage().jpeg().toBuffer();
  const page = await openApp(admin, `/item/${(await createTestItem(admin)).id}`);
  await page.route(/\/media\b/, (route) => route.abort());
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, 'Галерея'),
  ]);
  const photoAttachment = page.waitForResponse(/\/photos$/);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await photoAttachment;

  await tapButton(page, 'Назад');
  await openTab(page, 'Ещё');
  await tapButton(page, /^Не отправлено/);
  await expect(getVisibleText(page, 'Отправится, когда позволит связь')).toBeVisible();

  await tapButton(page, 'Назад');
  await tapButton(page, 'Выйти из приложения');
  await expect(getVisibleText(page, 'Не отправлено фото: 1')).toBeVisible();
});
