import { randomUUID } from 'node:crypto';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import { buildPartLine, getPartItemFields } from '@domkrat/core/parts/partRules';
import type { AddPartInput, PartFields } from '@domkrat/core/parts/schemas';
import { assertPermission, type WriteContext } from '../../context';
import type { WorkOrderRow } from '../../database/schema/orders';
import { listEmployeeIdsWithPermission, notifyEmployees } from '../notifications/notifyEmployees';
import { addLines } from '../orders/addLines';
import { getOrderRow } from '../orders/queries';
import { createItem } from '../stock/createItem';

async function requestPrice(
  context: WriteContext,
  order: WorkOrderRow,
  { name, qty }: PartFields,
): Promise<void> {
  await notifyEmployees(context, await listEmployeeIdsWithPermission(context, 'suppliers.manage'), {
    kind: 'part_requested',
    title: `Нужна цена запчасти: заказ № ${order.number}`,
    body: `${name}, ${formatQuantity(qty, 'piece')}. Просит ${context.employee.name}`,
    screen_path: `order/${order.id}`,
  });
}

export async function addPart(
  context: WriteContext,
  orderId: string,
  { id = randomUUID(), edited_at, ...part }: AddPartInput,
): Promise<string> {
  const order = await getOrderRow(context, orderId);
  if (part.price) {
    assertPermission(context, 'cost.view');
  }

  await createItem(context, { ...getPartItemFields(part), id, edited_at });
  await addLines(context, orderId, { lines: [buildPartLine({ ...part, id })], edited_at });
  if (!part.price) {
    await requestPrice(context, order, part);
  }
  return orderId;
}
