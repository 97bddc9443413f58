// The only changes of a receipt between its creation and its registration.
import { replacePositionCode } from '@domkrat/core/fiscal/markedPositions';
import { and, eq } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { fiscalDocuments, type FiscalDocumentRow } from '../../database/schema/fiscal';
import { matchQueuedDocuments } from './documentQueue';
import { getCurrentTaxSettings } from './receiptAttributes';

/** Also updates the queued refunds and corrections that copied the rejected settings. */
export async function applyCurrentTaxSettings(
  context: TenantWriteContext,
  { id, order_id, tax_settings }: FiscalDocumentRow,
): Promise<void> {
  if (!tax_settings) {
    return;
  }

  const isRelated = order_id ? eq(fiscalDocuments.order_id, order_id) : eq(fiscalDocuments.id, id);
  await context.database
    .update(fiscalDocuments)
    .set({ tax_settings: getCurrentTaxSettings(context), is_tax_rejected: false })
    .where(
      matchQueuedDocuments(context, and(isRelated, eq(fiscalDocuments.tax_settings, tax_settings))),
    );
}

/** Replaces `code` in every queued receipt of the order. A null `newCode` removes it. */
export async function replaceQueuedCode(
  context: TenantWriteContext,
  orderId: string,
  code: string,
  newCode: string | null,
): Promise<void> {
  const receipts = await context.database
    .select({ id: fiscalDocuments.id, content: fiscalDocuments.content })
    .from(fiscalDocuments)
    .where(matchQueuedDocuments(context, eq(fiscalDocuments.order_id, orderId)));

  for (const { id, content } of receipts) {
    await context.database
      .update(fiscalDocuments)
      .set({ content: content && replacePositionCode(content, code, newCode) })
      .where(matchRow(context, fiscalDocuments, id));
  }
}

export async function markConfirmedNew(context: TenantWriteContext, id: string): Promise<void> {
  await context.database
    .update(fiscalDocuments)
    .set({ is_confirmed_new: true })
    .where(matchRow(context, fiscalDocuments, id));
}
