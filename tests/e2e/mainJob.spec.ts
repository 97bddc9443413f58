import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { fillField, getField, getSheet, openTab, selectOption, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';

test('the main job runs from sign-in to the Z report', async ({
  server,
  organisation: { orgId, admin, mechanic },
  openApp,
}) => {
  await requireData(admin.post('/services', { name: 'Замена масла', price: 185_000 }));
  await createTestItem(admin);
  const page = await openApp(null);

  await test.step('sign in', async () => {
    await fillField(page, 'Телефон или почта', mechanic.login);
    await tapButton(page, 'Получить код');
    await getField(page, 'Код из сообщения').waitFor();
    await fillField(page, 'Код из сообщения', server.verificationCodes.get(mechanic.login));
  });

  await test.step('create an order with a service and a part', async () => {
    await openTab(page, 'Заказы');
    await tapButton(page, 'Новый заказ');
    await fillField(page, 'Госномер', 'А123ВС77');
    await fillField(page, 'Фамилия и имя', 'Фёдоров Игорь');
    await tapButton(page, /^Замена масла/);
    await tapButton(page, 'Принять');
    await tapButton(page, 'Добавить запчасть');
    await tapButton(page, /^Фильтр масляный/);
    await tapButton(page, 'Готово');
  });

  await test.step('open a shift, take the payment and hand over', async () => {
    await tapButton(page, 'Этап: Приёмка');
    await tapButton(getSheet(page, 'Переместить заказ'), /^Выдан/);
    await tapButton(page, 'Открыть смену');
    await fillField(page, 'Размен', '5000');
    await tapButton(getSheet(page, 'Открытие смены'), 'Открыть смену');
    await selectOption(page, 'Наличные');
    await tapButton(page, 'Оплатить и выдать');
    await getSheet(page, 'Автомобиль выдан').getByText('Чек пробит').waitFor();
    await tapButton(page, 'Готово');
  });

  await test.step('close the shift', async () => {
    await tapButton(page, 'Назад');
    await tapButton(page, 'На главную');
    await tapButton(page, /^Касса/);
    await tapButton(page, 'Закрыть смену');
    await fillField(page, 'Наличных по пересчёту', '7 499,50');
    await tapButton(page, 'Закрыть и снять Z-отчёт');
  });

  const register = server.emulators.fiscalRegister.getRegister(orgId);
  await expect
    .poll(() => register.listDocuments().map(({ type }) => type))
    .toEqual(['openShift', 'cashIn', 'sell', 'closeShift']);
  expect((await readSharedPdf(page, 'Z-отчёт в PDF')).text).toContain(
    'Должно быть в кассе 7 499,50 По пересчёту 7 499,50',
  );
});
