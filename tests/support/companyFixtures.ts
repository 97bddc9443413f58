import { createTestOrder, getOrder, SERVICE_LINE } from './orderFixtures';
import { readEnvelope } from './readEnvelope';
import { requireData, type TestEmployee } from './testClient';
import type { TestServer } from './testServer';

export const TRANSFER_DATE = '2027-01-15';

export const BANK_DETAILS = {
  bank_name: 'ПАО Сбербанк',
  bank_bic: '044525225',
  bank_account: '40702810138250123017',
  correspondent_account: '30101810400000000225',
};

export const COMPANY_TAX_ID = '1234567894';

/** By default the company pays within 14 days of a handover. */
export function createTestCompany(employee: TestEmployee, fields = {}) {
  return requireData(
    employee.post('/clients', {
      kind: 'company',
      name: 'ООО «Такси Плюс»',
      tax_id: COMPANY_TAX_ID,
      payment_term_days: 14,
      ...fields,
    }),
  );
}

/** Creates an open order of two units of one service that sum to `total`. */
export function createClientOrder(
  employee: TestEmployee,
  client: { id: string },
  total: number,
  fields = {},
) {
  return createTestOrder(employee, {
    client_id: client.id,
    vehicle_id: undefined,
    lines: [{ ...SERVICE_LINE, qty: 2, price: total / 2 }],
    ...fields,
  });
}

export function handOverTestOrder(employee: TestEmployee, order: { id: string }) {
  return requireData(employee.post(`/orders/${order.id}/hand-over`, {}));
}

export async function createHandedOverOrder(
  employee: TestEmployee,
  client: { id: string },
  total: number,
  fields = {},
) {
  return handOverTestOrder(employee, await createClientOrder(employee, client, total, fields));
}

export function sendInvoice(employee: TestEmployee, orders: { id: string; client_id: string }[]) {
  return employee.post('/invoices', {
    client_id: orders[0].client_id,
    order_ids: orders.map(({ id }) => id),
  });
}

export function createTestInvoice(
  employee: TestEmployee,
  orders: { id: string; client_id: string }[],
) {
  return requireData(sendInvoice(employee, orders));
}

export function sendTransfer(
  employee: TestEmployee,
  client: { id: string },
  amount: number,
  fields = {},
) {
  return employee.post('/bank-transfers', {
    client_id: client.id,
    amount,
    date: TRANSFER_DATE,
    ...fields,
  });
}

export function createTestTransfer(
  employee: TestEmployee,
  client: { id: string },
  amount: number,
  fields = {},
) {
  return requireData(sendTransfer(employee, client, amount, fields));
}

export function getBalance(employee: TestEmployee, client: { id: string }) {
  return requireData(employee.get(`/clients/${client.id}/balance`));
}

export function writeOffTestDebt(director: TestEmployee, order: { id: string }) {
  return requireData(
    director.post(`/orders/${order.id}/debt-write-offs`, { reason: 'Банкротство' }),
  );
}

/** Returns the imported order that holds the debt. */
export async function createOpeningDebt(
  director: TestEmployee,
  client: { id: string },
  amount: number,
) {
  await requireData(
    director.post(`/clients/${client.id}/opening-balances`, { kind: 'debt', amount }),
  );
  const [order] = await requireData(director.get('/orders', { client_id: client.id }));

  return getOrder(director, order);
}

/** Each element of `documents` overrides the fields of an incoming transfer of 10,000 roubles. */
export function buildStatementText(documents: Record<string, string>[]) {
  const documentLines = documents.flatMap((fields) => [
    ...Object.entries({
      СекцияДокумент: 'Платежное поручение',
      Номер: '884',
      Дата: '14.01.2027',
      ДатаПоступило: '15.01.2027',
      Сумма: '10000.00',
      Плательщик: `ИНН ${COMPANY_TAX_ID} ООО "Такси Плюс"`,
      ПлательщикИНН: COMPANY_TAX_ID,
      ПлательщикСчет: '40702810900000012345',
      ПолучательСчет: BANK_DETAILS.bank_account,
      НазначениеПлатежа: 'Оплата по счету № 1 от 15.01.2027',
      ...fields,
    }).map((entry) => entry.join('=')),
    'КонецДокумента',
  ]);

  return [
    '1CClientBankExchange',
    'ВерсияФормата=1.03',
    `РасчСчет=${BANK_DETAILS.bank_account}`,
    ...documentLines,
    'КонецФайла',
  ].join('\r\n');
}

export async function uploadStatement(
  { apiUrl }: TestServer,
  employee: TestEmployee,
  content: string | Uint8Array,
) {
  const body = new FormData();
  body.append('file', new Blob([content]), 'kl_to_1c.txt');

  const headers = { Authorization: `Bearer ${employee.tokens.access_token}` };
  return readEnvelope(
    await fetch(`${apiUrl}/bank-statements/parse`, { method: 'POST', headers, body }),
  );
}
