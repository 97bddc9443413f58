import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  BANK_DETAILS,
  buildStatementText,
  createHandedOverOrder,
  createTestCompany,
  createTestInvoice,
  createTestTransfer,
  uploadStatement,
} from '../support/companyFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
parseFilesInProcess(server);

let director, admin, company;
beforeEach(async () => {
  server.clock.setTime('2027-01-15T12:00:00+03:00');
  ({ director, admin } = await createTestOrganisation(server));
  company = await createTestCompany(director);
});

async function parseDocuments(documents) {
  return (await requireData(uploadStatement(server, admin, buildStatementText(documents))))
    .transfers;
}

describe('POST /bank-statements/parse', () => {
  it('proposes the client and the invoice of the incoming transfers only', async () => {
    await requireData(director.patch('/organisation', BANK_DETAILS));
    const invoice = await createTestInvoice(admin, [
      await createHandedOverOrder(admin, company, 2_000_000),
    ]);

    expect(
      await parseDocuments([{}, { Номер: '5', ПолучательСчет: '40702810000000000001' }]),
    ).toMatchObject([
      {
        number: '884',
        date: '2027-01-15',
        amount: 1_000_000,
        payer_name: 'ООО "Такси Плюс"',
        client_id: company.id,
        invoice_id: invoice.id,
        is_recorded: false,
      },
    ]);
  });

  it('refuses more than 5,000 incoming transfers', async () => {
    const response = await uploadStatement(server, admin, buildStatementText(Array(5001).fill({})));

    expect(response).toMatchObject({
      status: 413,
      error: { details: { limit: 'statement_transfers', max_value: 5000 } },
    });
  });

  it("proposes no client for a personal account or a bank's card settlement", async () => {
    const transfers = await parseDocuments([
      { ПлательщикСчет: '40817810000000000001' },
      { ПлательщикСчет: '30233810000000000001' },
    ]);

    expect(transfers).toMatchObject([{ client_id: null }, { client_id: null }]);
  });

  it('marks a recorded transfer, which cannot be recorded again', async () => {
    const [transfer] = await parseDocuments([{}]);
    await requireData(admin.post('/bank-transfers', transfer));

    expect(await parseDocuments([{}, { Номер: '885' }])).toMatchObject([
      { is_recorded: true },
      { is_recorded: false },
    ]);
    expect((await admin.post('/bank-transfers', transfer)).error.code).toBe(
      'transfer_already_recorded',
    );
  });

  it('matches a transfer typed in without a number to one document', async () => {
    await createTestTransfer(admin, company, 1_000_000, { date: '2027-01-14' });

    expect(await parseDocuments([{}, { Номер: '885' }])).toMatchObject([
      { is_recorded: true },
      { is_recorded: false },
    ]);
  });

  it('matches a transfer typed in after its arrival to the nearest earlier document', async () => {
    await createTestTransfer(admin, company, 1_000_000, { date: '2027-01-15' });

    expect(
      await parseDocuments([
        { Номер: '870', Дата: '11.01.2027', ДатаПоступило: '11.01.2027' },
        { Номер: '884', Дата: '13.01.2027', ДатаПоступило: '13.01.2027' },
      ]),
    ).toMatchObject([{ is_recorded: false }, { is_recorded: true }]);
  });

  it('does not match a typed transfer to an equal document of the previous week', async () => {
    await createTestTransfer(admin, company, 1_000_000, { date: '2027-01-15' });

    expect(
      await parseDocuments([{ Дата: '08.01.2027', ДатаПоступило: '08.01.2027' }]),
    ).toMatchObject([{ is_recorded: false }]);
  });

  it("ignores the leading zeros of a document's number", async () => {
    await createTestTransfer(admin, company, 1_000_000, { number: '884' });

    expect(await parseDocuments([{ Номер: '000884' }])).toMatchObject([{ is_recorded: true }]);
  });

  it('leaves no half of a surrogate pair at the end of a truncated purpose', async () => {
    const [{ purpose }] = await parseDocuments([{ НазначениеПлатежа: `${'я'.repeat(499)}🔧` }]);

    expect(purpose.isWellFormed()).toBe(true);
  });

  it.each([
    ['another format', 'Наименование;Цена'],
    ['a truncated file', buildStatementText([{}]).slice(0, 200)],
    ['an invalid amount', buildStatementText([{ Сумма: '1e5' }])],
  ])('refuses %s', async (_title, content) => {
    expect((await uploadStatement(server, admin, content)).error.code).toBe('statement_unreadable');
  });
});
