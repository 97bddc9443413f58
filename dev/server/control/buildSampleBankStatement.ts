import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import { convertToRoubles } from '@domkrat/core/common/money';
import type { Invoice } from '@domkrat/core/invoices/schemas';
import { getToday, type TenantContext } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { loadTenantContext } from '@domkrat/server/database/organisationQueries';
import { clients, type ClientRow } from '@domkrat/server/database/schema/clients';
import { listUnpaidInvoices } from '@domkrat/server/modules/invoices/queries';
import { and, eq } from 'drizzle-orm';
import type { DevServer } from '../startDevServer';

const FIRST_DOCUMENT_NUMBER = 900;

function buildDocumentLines(context: TenantContext, payer: ClientRow, invoice: Invoice): string[] {
  const dateText = formatNumericDate(getToday(context));

  return [
    'СекцияДокумент=Платежное поручение',
    `Номер=${FIRST_DOCUMENT_NUMBER + invoice.number}`,
    `Дата=${dateText}`,
    `ДатаПоступило=${dateText}`,
    `Сумма=${convertToRoubles(invoice.amount_due).toFixed(2)}`,
    `Плательщик=${payer.name}`,
    `ПлательщикИНН=${payer.tax_id}`,
    'ПлательщикСчет=40702810900000012345',
    `ПолучательСчет=${context.organisation.bank_account}`,
    `НазначениеПлатежа=Оплата по счету № ${invoice.number}`,
    'КонецДокумента',
  ];
}

/** A statement in the 1С exchange format, with a transfer of today for each unpaid invoice. */
export async function buildSampleBankStatement(server: DevServer, orgId: string): Promise<string> {
  const context = await loadTenantContext(server.services, orgId);
  const companies = await context.database
    .select()
    .from(clients)
    .where(and(matchTenant(context, clients), eq(clients.kind, 'company')));

  const documentLines: string[] = [];
  for (const company of companies) {
    const invoices = await listUnpaidInvoices(context, [company.id]);
    documentLines.push(
      ...invoices.flatMap((invoice) => buildDocumentLines(context, company, invoice)),
    );
  }

  return [
    '1CClientBankExchange',
    'ВерсияФормата=1.03',
    `РасчСчет=${context.organisation.bank_account}`,
    ...documentLines,
    'КонецФайла',
  ].join('\r\n');
}
