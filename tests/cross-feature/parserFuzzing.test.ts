// A parser that hangs fails by the test's timeout.
import { createBankTransferSchema } from '@domkrat/core/bankTransfers/schemas';
import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildStatementText,
  COMPANY_TAX_ID,
  createTestCompany,
  uploadStatement,
} from '../support/companyFixtures';
import {
  buildNoteCsv,
  buildUpdXml,
  formatCsv,
  parseNoteFile,
  SELLER_TAX_ID,
  TORG12_ROWS,
} from '../support/deliveryNoteFixtures';
import { buildWorkbook } from '../support/importFixtures';
import { buildMarkingCode, createTestTyre } from '../support/markingFixtures';
import { buildGoodsLine, createTestOrder } from '../support/orderFixtures';
import { parseFilesInProcess } from '../support/parseFilesInProcess';
import { createTestSupplier } from '../support/supplierFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const SEED = Number(process.env.SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 1);
const TEST_OPTIONS = { timeout: SEED_COUNT * 60_000 };

const server = await startTestServer();
afterAll(() => server.stop());
server.clock.setTime('2027-01-15T09:00:00Z');

const { executeChildTask } = server.services;
beforeEach(() => parseFilesInProcess(server));

const { admin } = await createTestOrganisation(server);
const company = await createTestCompany(admin);
const tyre = await createTestTyre(admin);
await createTestSupplier(admin, { tax_id: SELLER_TAX_ID });

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.constantFrom(
    '',
    '-1',
    '1e400',
    '0.0001',
    '9'.repeat(30),
    '31.02.2027',
    '__proto__',
    `%_\\'{}`,
  ),
  // The odd length makes a cut at an even limit split a surrogate pair.
  fc.constantFrom('🔧', '1 ', 'счёт № ', '(').map((text) => `x${text.repeat(300)}`),
);

/** Replaces up to 3 short ranges of `sample` with random bytes, and sometimes cuts its end off. */
function createDamageArbitrary(sample: string | Uint8Array) {
  const { length } = Buffer.from(sample);
  const edit = fc.tuple(fc.nat(length - 1), fc.uint8Array({ minLength: 1, maxLength: 3 }));
  const newLength = fc.oneof({ arbitrary: fc.constant(length), weight: 4 }, fc.nat(length));

  return fc.tuple(fc.array(edit, { minLength: 1, maxLength: 3 }), newLength).map(([edits, end]) => {
    const bytes = Buffer.from(sample);
    for (const [index, values] of edits) Buffer.from(values).copy(bytes, index);
    return bytes.subarray(0, end);
  });
}

function assertProperty(arbitrary, runCount: number, assertValue: (value) => Promise<void>) {
  return fc.assert(fc.asyncProperty(arbitrary, assertValue), {
    seed: SEED,
    numRuns: runCount * SEED_COUNT,
    unbiased: true,
    endOnFailure: true,
  });
}

async function assertReadOrRefused(request: Promise<{ status: number }>) {
  expect([200, 413, 422]).toContain((await request).status);
}

describe('the delivery note parser', TEST_OPTIONS, () => {
  it.each([
    ['XML', buildUpdXml()],
    ['CSV', formatCsv(TORG12_ROWS)],
  ])('reads or refuses %s with damaged bytes', (_format, sample) =>
    assertProperty(createDamageArbitrary(sample), 15, (bytes) =>
      assertReadOrRefused(parseNoteFile(server, admin, bytes)),
    ),
  );

  it.each([
    ['XLS', buildWorkbook({ Лист1: TORG12_ROWS }, 'biff8')],
    ['XLSX', buildWorkbook({ Лист1: TORG12_ROWS })],
  ])('reads or refuses %s with damaged bytes', (_format, sample) => {
    // A damaged workbook can need the memory and time limits of a child process.
    server.services.executeChildTask = executeChildTask;

    return assertProperty(createDamageArbitrary(sample), 1, (bytes) =>
      assertReadOrRefused(parseNoteFile(server, admin, bytes)),
    );
  });

  it('reads or refuses XML with random attribute values', () => {
    const values = fc.array(fc.oneof({ arbitrary: fc.constant(null), weight: 6 }, textArbitrary), {
      minLength: 40,
    });

    return assertProperty(values, 15, (attributeValues) => {
      let index = 0;
      const xml = buildUpdXml().replace(
        /(?<=[А-я]=")[^"]*/g,
        (value) => attributeValues[index++]?.replace(/["<&]/g, '') ?? value,
      );
      return assertReadOrRefused(parseNoteFile(server, admin, xml));
    });
  });

  it('matches lines with random articles and names', () => {
    const cell = textArbitrary.map(
      (text) => `"Шина ${text.replaceAll('"', '""').replaceAll('\0', '')}"`,
    );
    const lines = fc.array(fc.tuple(cell, cell), { minLength: 100, maxLength: 100 });

    return assertProperty(lines, 1, async (cells) => {
      const csv = buildNoteCsv(cells.map(([sku, name]) => [sku, name, 1, 500]));
      const { documents } = await requireData(parseNoteFile(server, admin, csv));

      expect(documents[0].lines).toHaveLength(100);
    });
  });
});

describe('the bank statement parser', TEST_OPTIONS, () => {
  it('reads or refuses a file with damaged bytes', () =>
    assertProperty(createDamageArbitrary(`\uFEFF${buildStatementText([{}, {}])}`), 20, (bytes) =>
      assertReadOrRefused(uploadStatement(server, admin, bytes)),
    ));

  it('reads or refuses a random date or amount', () => {
    const field = fc.tuple(fc.constantFrom('Дата', 'ДатаПоступило', 'Сумма'), textArbitrary);

    return assertProperty(field, 20, ([key, value]) =>
      assertReadOrRefused(uploadStatement(server, admin, buildStatementText([{ [key]: value }]))),
    );
  });

  it('converts random text to transfers that POST /bank-transfers accepts', () => {
    const document = fc.record({
      Номер: textArbitrary,
      Плательщик: textArbitrary,
      ПлательщикИНН: fc.oneof(textArbitrary, fc.constant(COMPANY_TAX_ID)),
      ПлательщикСчет: textArbitrary,
      НазначениеПлатежа: textArbitrary,
    });

    return assertProperty(
      fc.array(document, { minLength: 200, maxLength: 200 }),
      1,
      async (documents) => {
        const { transfers } = await requireData(
          uploadStatement(server, admin, buildStatementText(documents)),
        );

        expect(transfers).not.toEqual([]);
        for (const transfer of transfers) {
          expect(
            createBankTransferSchema.safeParse({ ...transfer, client_id: company.id }).error,
          ).toBeUndefined();
        }
      },
    );
  });
});

describe('the marking code parser', TEST_OPTIONS, () => {
  it('attaches a damaged scan or refuses it with a marking error', () => {
    const code = buildMarkingCode(1);
    const scan = fc
      .tuple(fc.nat(code.length), fc.nat(3), textArbitrary)
      .map(
        ([index, length, text]) =>
          code.slice(0, index) + text.slice(0, 3) + code.slice(index + length),
      );

    return assertProperty(fc.array(scan, { minLength: 40, maxLength: 40 }), 1, async (scans) => {
      const order = await createTestOrder(admin, { lines: [buildGoodsLine(tyre)] });
      const path = `/orders/${order.id}/lines/${order.lines[0].id}/marking-codes`;

      for (const marking_code of scans) {
        const { error } = await admin.post(path, { marking_code });

        expect(error?.code ?? 'attached').toMatch(/^(attached|marking_code_\w+)$/);
      }
    });
  });
});
