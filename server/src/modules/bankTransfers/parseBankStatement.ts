import {
  MAX_PAYER_ACCOUNT_LENGTH,
  MAX_PURPOSE_LENGTH,
  MAX_TRANSFER_NUMBER_LENGTH,
  type BankStatement,
  type StatementTransfer,
} from '@domkrat/core/bankTransfers/schemas';
import {
  canBeBusinessAccount,
  hasSamePayer,
  listInvoiceNumbers,
} from '@domkrat/core/bankTransfers/statementRules';
import { MAX_NAME_LENGTH } from '@domkrat/core/common/fieldSchemas';
import type { LocalDate } from '@domkrat/core/common/localTime';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { groupBy, partition, pick, uniq, uniqBy } from 'es-toolkit';
import { runChildProcess } from '../../childProcesses/runChildProcess';
import type { TenantContext } from '../../context';
import { matchAny, matchTenant } from '../../database/conditions';
import { clients, type ClientRow } from '../../database/schema/clients';
import type { TransferDetailRow } from '../clients/transferQueries';
import { listUnpaidInvoices } from '../invoices/queries';
import { listReceivedTransfers } from './queries';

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

function isDocumentOf(stored: TransferDetailRow, document: MatchedDocument): boolean {
  return (
    stored.amount === document.amount &&
    [document.date, document.document_date].includes(stored.date) &&
    hasSamePayer(stored, document)
  );
}

/** A transfer that was typed in without a number accounts for one document only. */
async function listRecordedDocuments(
  context: TenantContext,
  documents: MatchedDocument[],
): Promise<Set<MatchedDocument>> {
  const dates = uniq(documents.flatMap(({ date, document_date }) => [date, document_date]));
  const documentsByAmount = groupBy(documents, ({ amount }) => amount);
  const [numberedTransfers, unnumberedTransfers] = partition(
    await listReceivedTransfers(context, dates),
    ({ number }) => number !== '',
  );

  function listCandidates(stored: TransferDetailRow): MatchedDocument[] {
    return (documentsByAmount[stored.amount] ?? []).filter((document) =>
      isDocumentOf(stored, document),
    );
  }

  const recordedDocuments = new Set(
    numberedTransfers.flatMap((stored) =>
      listCandidates(stored).filter(({ number }) => number === stored.number),
    ),
  );
  for (const stored of unnumberedTransfers) {
    const document = listCandidates(stored).find((candidate) => !recordedDocuments.has(candidate));
    if (document) {
      recordedDocuments.add(document);
    }
  }
  return recordedDocuments;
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
  const recordedDocuments = await listRecordedDocuments(context, documents);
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
