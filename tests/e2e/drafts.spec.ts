import { fillField, getButton, getField, tapButton } from './support/actions';
import { restartApp } from './support/deviceStorage';
import { expect, test } from './support/fixtures';

let page;
test.beforeEach(async ({ organisation: { director }, openApp }) => {
  page = await openApp(director, '/item-form');
  await fillField(page, 'Название', 'Фильтр салона');
  await fillField(page, 'Цена', '750');
  await restartApp(page);
  await tapButton(page, 'Восстановить');
});

test('a restored draft fills the form', async () => {
  await expect(getField(page, 'Название')).toHaveValue('Фильтр салона');
  await expect(getField(page, 'Цена')).toHaveValue('750');
});

test('a saved draft is not offered again', async () => {
  await tapButton(page, 'Сохранить');
  await expect(getField(page, 'Название')).toBeHidden();

  await restartApp(page, '/item-form');

  await expect(getField(page, 'Название')).toHaveValue('');
  await expect(getButton(page, 'Восстановить')).toBeHidden();
});
