import { HANDOVER_ONLY_TERMS } from '@domkrat/core/payments/clientTerms';
import type { HandOverOrderInput } from '@domkrat/core/payments/requestSchemas';
import type { WriteContext } from '../../context';
import { getOrderRow } from '../orders/queries';
import { applyPaymentTerms } from './applyPaymentTerms';

/** Hands over an order that is already paid or covered by a plan. */
export async function handOverOrder(
  context: WriteContext,
  orderId: string,
  { receipt_contact }: HandOverOrderInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);

  await applyPaymentTerms(context, order, { ...HANDOVER_ONLY_TERMS, receipt_contact });
  return order.id;
}
