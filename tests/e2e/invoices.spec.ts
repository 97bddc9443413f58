import {
  BANK_DETAILS,
  createClientOrder,
  createHandedOverOrder,
  createTestCompany,
} from '../support/companyFixtures';
import { getOrder, moveOrderToReady, SERVICE_LINE } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { getSheet, getVisibleText, tapButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { readSharedPdf } from './support/readSharedPdf';
import { startTapCounter } from './support/tapCounter';

test("a company's orders are invoiced in 3 taps and paid in 2", async ({
  organisation: { director, admin },
  openApp,
}) => {
  await requireData(director.patch('/organisation', BANK_DETAILS));
  const company = await createTestCompany(director);
  await createHandedOverOrder(admin, company, 1_000_000);
  await createHandedOverOrder(admin, company, 600_000);
  const page = await openApp(admin, `/client/${company.id}`);

  const countInvoiceTaps = await startTapCounter(page);
  await tapButton(page, 'Выставить счёт');
  await tapButton(page, 'Выставить');
  expect((await readSharedPdf(page, 'Отправить с актами')).text).toContain(
    BANK_DETAILS.bank_account,
  );
  expect(await countInvoiceTaps()).toBe(3);

  await tapButton(page, 'Назад');
  await expect(getVisibleText(page, 'Не оплачен')).toBeVisible();
  const countTransferTaps = await startTapCounter(page);
  await tapButton(page, 'Внести перевод');
  await tapButton(getSheet(page, 'Перевод от клиента'), 'Внести');

  await expect(getVisibleText(page, 'Оплачен')).toBeVisible();
  expect(await countTransferTaps()).toBe(2);
});

test('a company with a payment term gets its order without a shift', async ({
  organisation: { director, admin },
  openApp,
}) => {
  const order = await createClientOrder(admin, await createTestCompany(director), 1_000_000, {
    lines: [{ ...SERVICE_LINE, mechanic_id: director.id }],
  });
  await moveOrderToReady(admin, order);
  const page = await openApp(admin, `/order/${order.id}`);

  await tapButton(page, /^К оплате/);
  await tapButton(page, 'Выдать с отсрочкой');
  await tapButton(page, 'Готово');

  expect(await getOrder(admin, order)).toMatchObject({
    status: 'closed',
    amount_due: 200_000,
    receipts: [],
  });
});
