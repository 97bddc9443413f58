import { randomUUID } from 'node:crypto';
import { getNewOrderPricing } from '@domkrat/core/orders/discounts';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import type { CounterSaleInput } from '@domkrat/core/payments/counterSale';
import type { WriteContext } from '../../context';
import { getClient } from '../clients/queries';
import { insertOrderWithLines } from '../orders/insertOrderWithLines';
import { buildNewLines } from '../orders/newLines';
import { assertLineCount, assertOrderTotal } from '../orders/orderChecks';
import { postLineChange } from '../orders/orderEffects';
import { getOpenShift } from '../shifts/queries';
import { createPayment } from './createPayment';

/** Creates, pays and closes an order. A refused payment rolls the order back with the transaction. */
export async function createCounterSale(
  context: WriteContext,
  { id = randomUUID(), client_id, lines: lineInputs, expected_total, ...terms }: CounterSaleInput,
): Promise<string> {
  assertLineCount(lineInputs.length);
  await getOpenShift(context);
  const client = client_id ? await getClient(context, client_id) : undefined;

  const pricing = { ...getNewOrderPricing(client, null), kind: 'counter_sale' } as const;
  const lines = await buildNewLines(context, { id, ...pricing }, lineInputs);
  const total = calculateOrderTotal(lines);
  assertOrderTotal(total);

  const order = {
    ...pricing,
    id,
    client_id,
    vehicle_id: null,
    status: 'open',
    total,
    advisor_id: context.employee.id,
    accepted_at: context.now,
    created_by: context.employee.id,
    created_at: context.now,
  } as const;
  const number = await insertOrderWithLines(context, order, lines);
  await postLineChange(context, { ...order, number }, { previousLines: [], nextLines: lines });

  return createPayment(context, {
    ...terms,
    order_id: id,
    expected_amount_due: expected_total ?? total,
    hand_over: true,
  });
}
