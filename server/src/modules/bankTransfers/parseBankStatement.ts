import {
  MAX_PAYER_ACCOUNT_LENGTH,
  MAX_PURPOSE_LENGTH,
  MAX_TRANSFER_NUMBER_LENGTH,
  type BankStatement,
  type StatementTransfer,
} from '@domkrat/core/bankTransfers/schemas';
import {
  canBeBusinessAccount,
  listInvoiceNumbers,
} from '@domkrat/core/bankTransfers/statementRules';
import { MAX_NAME_LENGTH } from '@domkrat/core/common/fieldSchemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { pick, uniq, uniqBy } from 'es-toolkit';
import { runChildProcess } from '../../childProcesses/runChildProcess';
import type { TenantContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import { listUnpaidInvoices } from '../invoices/queries';
import { findRecordedDocuments } from './findRecordedDocuments';

const MAX_LENGTHS = {
  number: MAX_TRANSFER_NUMBER_LENGTH,
  account: MAX_PAYER_ACCOUNT_LENGTH,
  purpose: MAX_PURPOSE_LENGTH,
  name: MAX_NAME_LENGTH,
};

interface StatementDocument extends Omit<
  StatementTransfer,
  'client_id' | 'invoice_id' | 'invoice_number' | 'is_recorded'
> {
  /** The date of the payment order, which can precede `date`. */
  document_date: LocalDate;
}

type MatchedDocument = StatementDocument & { client_id: string | null };

/** Among companies with one INN, an unpaid invoice that the purpose names decides. */
function findPayer(
  document: StatementDocument,
  companies: ClientRow[],
  unpaidInvoices: Invoice[],
): ClientRow | undefined {
  if (!canBeBusinessAccount(document.payer_account)) {
    return undefined;
  }

  const candidates = companies.filter(({ tax_id }) => tax_id === document.payer_tax_id);
  const numbers = listInvoiceNumbers(document.purpose);
  return candidates.length === 1
    ? candidates[0]
    : candidates.find(({ id }) =>
        unpaidInvoices.some(
          ({ client_id, number }) => client_id === id && numbers.includes(number),
        ),
      );
}

/** Returns the invoice that the purpose names or, if it names none, the only one of that amount. */
function findPaidInvoice(
  { client_id, purpose, amount }: MatchedDocument,
  unpaidInvoices: Invoice[],
): Invoice | undefined {
  const clientInvoices = unpaidInvoices.filter((invoice) => invoice.client_id === client_id);
  const numbers = listInvoiceNumbers(purpose);
  if (numbers.length > 0) {
    return clientInvoices.find(({ number }) => numbers.includes(number));
  }

  const equalInvoices = clientInvoices.filter(({ amount_due }) => amount_due === amount);
  return equalInvoices.length === 1 ? equalInvoices[0] : undefined;
}

/** Reads the incoming transfers of a 1CClientBankExchange file and proposes their clients and invoices. */
export async function parseBankStatement(
  context: TenantContext,
  bytes: Buffer,
): Promise<BankStatement> {
  const chunks = await runChildProcess<StatementDocument[]>(
    context,
    new URL('readStatement.child.js', import.meta.url),
    {
      bytes,
      shop: pick(context.organisation, ['bank_account', 'tax_id']),
      maxLengths: MAX_LENGTHS,
    },
  );
  const uniqueDocuments = uniqBy(chunks.flat(), ({ number, date, amount, payer_account }) =>
    JSON.stringify([number, date, amount, payer_account]),
  );

  const companies = await context.database
    .select()
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        eq(clients.kind, 'company'),
        sql`${clients.tax_id} <> ''`,
        matchAny(clients.tax_id, uniq(uniqueDocuments.map((document) => document.payer_tax_id))),
      ),
    );
  const unpaidInvoices = await listUnpaidInvoices(
    context,
    companies.map(({ id }) => id),
  );

  const documents = uniqueDocuments.map((document) => ({
    ...document,
    client_id: findPayer(document, companies, unpaidInvoices)?.id ?? null,
  }));
  const recordedDocuments = await findRecordedDocuments(context, documents);
  return {
    transfers: documents.map((document) => {
      const invoice = findPaidInvoice(document, unpaidInvoices);

      return {
        ...document,
        invoice_id: invoice?.id ?? null,
        invoice_number: invoice?.number ?? null,
        is_recorded: recordedDocuments.has(document),
      };
    }),
  };
}
