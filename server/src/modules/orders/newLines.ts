import { randomUUID } from 'node:crypto';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import { buildLine, type LineSource } from '@domkrat/core/orders/lines';
import { compact } from 'es-toolkit';
import type { TenantContext, TenantWriteContext, WriteContext } from '../../context';
import { awaitStatements } from '../../database/awaitStatements';
import { insertRows } from '../../database/insertRows';
import { orderLines, type CostedLine } from '../../database/schema/orders';
import { NotFoundError } from '../../errors';
import { auditLineDiscounts } from '../audit/auditLineDiscounts';
import { listServiceRowsByIds } from '../catalogue/queries';
import { listItemRowsByIds } from '../stock/queries';
import { assertLinePermitted } from './linePermissions';

async function loadLineSources(
  context: TenantContext,
  inputs: NewLine[],
): Promise<Map<string, LineSource & { cost?: number }>> {
  const itemIds = compact(inputs.map((input) => input.item_id));
  const serviceIds = compact(inputs.map((input) => input.service_id));
  const [items, services] = await awaitStatements(
    listItemRowsByIds(context, itemIds),
    listServiceRowsByIds(context, serviceIds),
  );

  return new Map([...items, ...services].map((source) => [source.id, source]));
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
    return { ...line, cost: source?.cost ?? 0 };
  });
}

/** `buildCostedLines` with a check of the employee's permissions. */
export async function buildNewLines(
  context: WriteContext,
  orderId: string,
  inputs: NewLine[],
): Promise<CostedLine[]> {
  const lines = await buildCostedLines(context, orderId, inputs);

  for (const line of lines) {
    await assertLinePermitted(context, line);
  }
  return lines;
}

export async function insertLines(context: TenantWriteContext, lines: CostedLine[]): Promise<void> {
  await insertRows(context, orderLines, lines);
  auditLineDiscounts(context, lines);
}
