// Money returned to a person needs a receipt, even by transfer. The receipt has its transfer's id.
import { buildRepaymentReceipt } from '@domkrat/core/payments/receipts/receipts';
import type { WriteContext } from '../../context';
import { findRowById } from '../../database/rowsById';
import { fiscalDocuments } from '../../database/schema/fiscal';
import { createFiscalDocument } from '../fiscal/createFiscalDocument';
import { getCurrentTaxSettings } from '../fiscal/receiptAttributes';
import { getOpenShift } from '../shifts/queries';

/** The client is not at the till, so the receipt also goes to `phone`. */
export async function issueRepaymentReceipt(
  context: WriteContext,
  { id, amount }: { id: string; amount: number },
  phone: string | null,
): Promise<void> {
  await createFiscalDocument(context, {
    ...buildRepaymentReceipt(amount, phone),
    id,
    shift_id: (await getOpenShift(context)).id,
    tax_settings: getCurrentTaxSettings(context),
  });
}

/** Issues the opposite receipt if the repayment had one. */
export async function reverseRepaymentReceipt(
  context: WriteContext,
  repaymentId: string,
): Promise<void> {
  const receipt = await findRowById(context, fiscalDocuments, repaymentId);
  if (!receipt?.content) {
    return;
  }

  await createFiscalDocument(context, {
    kind: 'prepayment',
    amount: receipt.amount,
    content: receipt.content,
    shift_id: (await getOpenShift(context)).id,
    tax_settings: receipt.tax_settings,
  });
}
