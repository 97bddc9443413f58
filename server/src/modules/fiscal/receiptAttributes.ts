import type { ReceiptContent, ReceiptKind, TaxSettings } from '@domkrat/core/fiscal/schemas';
import { and, desc, eq, ne } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchReference, matchRow, matchTenant } from '../../database/conditions';
import { getRowById } from '../../database/rowsById';
import { clients } from '../../database/schema/clients';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import { workOrders } from '../../database/schema/orders';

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

/** Returns what a receipt fixes at its creation besides its amounts. */
export async function loadReceiptAttributes(
  context: TenantContext,
  receipt: NewReceipt,
): Promise<Pick<FiscalDocumentRow, 'content' | 'tax_settings' | 'is_correction'>> {
  const { kind, order_id, content, corrected_document_id } = receipt;

  if (corrected_document_id) {
    const { tax_settings } = await getRowById(context, fiscalDocuments, corrected_document_id);
    return { content, tax_settings, is_correction: true };
  }

  return {
    content: { ...content, buyer: await findBuyer(context, order_id) },
    tax_settings:
      kind === 'return'
        ? await getReturnedTaxSettings(context, receipt)
        : getCurrentTaxSettings(context),
    is_correction: false,
  };
}
