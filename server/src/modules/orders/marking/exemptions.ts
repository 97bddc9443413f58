import { calculateUncodedQty } from '@domkrat/core/marking/lineMarking';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import { assertPermission, type WriteContext } from '../../../context';
import { saveLineChanges } from '../../orderLines/lineWrites';
import { assertMarkingApplicable } from './codeChecks';
import { findEditableLine, type LineParams } from './findEditableLine';

/** Checks and audits the decision to put `qty` of the line on a receipt without a code. */
export function authoriseExemption(
  context: WriteContext,
  line: OrderLine,
  { qty, reason }: { qty: number; reason: string | undefined },
): void {
  assertPermission(context, 'orders.manage');
  assertMarkingApplicable(line);

  context.auditEvents.push({
    action: 'marking_exemption.granted',
    entity_id: line.id,
    order_id: line.order_id,
    details: { name: line.name, unit: line.unit, qty, reason },
  });
}

/** Exempts the units that have no code now. A null `reason` withdraws the exemption. */
export async function setMarkingExemption(
  context: WriteContext,
  params: LineParams,
  reason: string | null,
): Promise<string> {
  const line = await findEditableLine(context, params);
  const qty = line && reason ? calculateUncodedQty(line) : 0;
  if (!line || qty === line.marking_exempt_qty) {
    return params.id;
  }

  if (reason && qty > 0) {
    authoriseExemption(context, line, { qty, reason });
  } else {
    context.auditEvents.push({
      action: 'marking_exemption.withdrawn',
      entity_id: line.id,
      order_id: line.order_id,
      details: { name: line.name },
    });
  }
  await saveLineChanges(context, line.id, { marking_exempt_qty: qty });
  return params.id;
}
