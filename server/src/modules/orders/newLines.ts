import { randomUUID } from 'node:crypto';
import {
  fillLineDiscount,
  hasOwnDiscount,
  type OrderPricing,
} from '@domkrat/core/orders/discounts';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { estimateLineCost, type LineCost } from '@domkrat/core/orders/lineCosts';
import { buildLine, type LineSource } from '@domkrat/core/orders/lines';
import { compact } from 'es-toolkit';
import type { TenantContext, WriteContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import type { CostedLine } from '../../database/schema/orders';
import { items } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';
import { assertSharesValid } from './lineAssignment';
import { assertLinePermitted } from './linePermissions';
import { acceptNewLineMarking } from './marking/acceptNewLineMarking';

async function loadLineSources(
  context: TenantContext,
  inputs: NewLine[],
): Promise<Map<string, LineSource & Partial<LineCost>>> {
  const itemIds = compact(inputs.map((input) => input.item_id));
  const serviceIds = compact(inputs.map((input) => input.service_id));
  const itemRows = await listRowsByIds(context, items, itemIds);
  const serviceRows = await listRowsByIds(context, catalogueServices, serviceIds);

  return new Map([...itemRows, ...serviceRows].map((source) => [source.id, source]));
}

/** Completes `inputs` from their items and services. */
export async function buildCostedLines(
  context: TenantContext,
  orderId: string,
  inputs: NewLine[],
): Promise<CostedLine[]> {
  const sourcesById = await loadLineSources(context, inputs);

  return inputs.map((input) => {
    const sourceId = input.item_id ?? input.service_id;
    const source = sourceId ? sourcesById.get(sourceId) : undefined;
    if (sourceId && !source) {
      throw new NotFoundError(input.item_id ? 'Item' : 'Service', sourceId);
    }

    const line = buildLine(orderId, { ...input, id: input.id ?? randomUUID() }, source);
    const expected_cost = input.expected_cost ?? null;
    const cost = estimateLineCost({ ...line, expected_cost }, source);
    return { ...line, ...cost, expected_cost };
  });
}

/** `buildCostedLines` with the order's discount and a check of the employee's permissions. */
export async function buildNewLines(
  context: WriteContext,
  order: OrderPricing & { id: string },
  inputs: NewLine[],
): Promise<CostedLine[]> {
  const discountedInputs = inputs.map((input) => fillLineDiscount(input, order));
  const lines = await buildCostedLines(context, order.id, discountedInputs);

  for (const line of lines) {
    // The order's own percentage needs no permission.
    const discount_pct = hasOwnDiscount(line, order) ? line.discount_pct : 0;
    await assertLinePermitted(context, { ...line, discount_pct });
    await assertSharesValid(context, line);
  }
  await acceptNewLineMarking(context, lines, inputs);
  return lines;
}
