import type { ReceiptContent, ReceiptKind, TaxSettings } from '@domkrat/core/fiscal/schemas';
import { and, desc, eq, ne } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchRow, matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import { orderLines, workOrders } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';

interface NewReceipt extends Pick<FiscalDocumentRow, 'kind'> {
  order_id: string;
  content: ReceiptContent;
  corrected_document_id?: string;
}

export function getCurrentTaxSettings({ organisation }: TenantContext): TaxSettings {
  return pick(organisation, ['tax_system', 'vat_rate']);
}

function getReturnedReceiptKind({ payment_method }: ReceiptContent): ReceiptKind {
  if (payment_method === 'advance') return 'prepayment';
  return payment_method === 'creditPayment' ? 'credit_payment' : 'settlement';
}

/** Returns the tax settings of the last receipt whose money or lines `refund` returns. */
async function getReturnedTaxSettings(
  context: TenantContext,
  { order_id, content }: NewReceipt,
): Promise<TaxSettings> {
  const [receipt] = await context.database
    .select({ tax_settings: fiscalDocuments.tax_settings })
    .from(fiscalDocuments)
    .where(
      and(
        matchTenant(context, fiscalDocuments),
        eq(fiscalDocuments.order_id, order_id),
        eq(fiscalDocuments.kind, getReturnedReceiptKind(content)),
      ),
    )
    .orderBy(desc(fiscalDocuments.sequence))
    .limit(1);

  return receipt?.tax_settings ?? getCurrentTaxSettings(context);
}

async function findBuyer(
  context: TenantContext,
  orderId: string,
): Promise<ReceiptContent['buyer']> {
  const [buyer] = await context.database
    .select({ name: clients.name, tax_id: clients.tax_id })
    .from(workOrders)
    .innerJoin(clients, matchReference(workOrders, workOrders.client_id, clients))
    .where(
      and(
        matchRow(context, workOrders, orderId),
        eq(clients.kind, 'company'),
        ne(clients.tax_id, ''),
      ),
    );
  return buyer;
}

/** A company's receipt names the buyer and the origin of its goods (54-FZ, article 4.7). */
async function addCompanyDetails(
  context: TenantContext,
  { order_id, content }: NewReceipt,
): Promise<ReceiptContent> {
  const buyer = await findBuyer(context, order_id);
  if (!buyer) {
    return content;
  }

  const { country_code, customs_declaration } = items;
  const origins = await context.database
    .select({ line_id: orderLines.id, country_code, customs_declaration })
    .from(orderLines)
    .innerJoin(items, matchReference(orderLines, orderLines.item_id, items))
    .where(and(matchTenant(context, orderLines), eq(orderLines.order_id, order_id)));
  const positions = content.positions.map((position) => ({
    ...position,
    ...origins.find(({ line_id }) => line_id === position.line_id),
  }));

  return { ...content, buyer, positions };
}

/** Returns what a receipt fixes at its creation besides its amounts. */
export async function loadReceiptAttributes(
  context: TenantContext,
  receipt: NewReceipt,
): Promise<Pick<FiscalDocumentRow, 'content' | 'tax_settings' | 'is_correction'>> {
  const { kind, content, corrected_document_id } = receipt;

  if (corrected_document_id) {
    const { tax_settings } = await getRowById(context, fiscalDocuments, corrected_document_id);
    return { content, tax_settings, is_correction: true };
  }

  return {
    content: await addCompanyDetails(context, receipt),
    tax_settings:
      kind === 'return'
        ? await getReturnedTaxSettings(context, receipt)
        : getCurrentTaxSettings(context),
    is_correction: false,
  };
}
