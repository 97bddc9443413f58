import { subtractQuantity } from '@domkrat/core/common/quantity';
import { addMarkingCode } from '@domkrat/core/marking/lineMarking';
import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import type { LineCodeInput } from '@domkrat/core/marking/schemas';
import { without } from 'es-toolkit';
import { assertPermission, type WriteContext } from '../../../context';
import type { OrderLineRow } from '../../../database/schema/orders';
import { saveLineChanges } from '../../orderLines/lineWrites';
import { incrementLine } from '../updateLines';
import { acceptCode } from './acceptCode';
import { createRepeatedCodeError } from './codeChecks';
import { findEditableLine, type LineParams } from './findEditableLine';

function auditCode(context: WriteContext, action: string, line: OrderLineRow, code: string): void {
  context.auditEvents.push({
    action,
    entity_id: line.id,
    order_id: line.order_id,
    details: { name: line.name, serial: getMarkingSerial(code) },
  });
}

/** Adds to the line's current codes, so scans made on several devices all count. */
export async function attachMarkingCode(
  context: WriteContext,
  params: LineParams,
  scan: LineCodeInput,
): Promise<string> {
  const { marking_code, edited_at } = scan;
  const line = await findEditableLine(context, params);
  if (!line) {
    return params.id;
  }
  if (line.marking_codes.includes(marking_code)) {
    throw createRepeatedCodeError(marking_code);
  }
  await acceptCode(context, line, scan);

  const { qty, marking_codes } = addMarkingCode(line, marking_code);
  if (qty > line.qty) {
    assertPermission(context, 'orders.edit');
    const increment = { qty: subtractQuantity(qty, line.qty), edited_at };
    await incrementLine(context, line.order_id, line.id, increment);
  }
  await saveLineChanges(context, line.id, { marking_codes });
  auditCode(context, 'marking_code.attached', line, marking_code);
  return params.id;
}

/** Removing a code that another device has already removed succeeds and changes nothing. */
export async function removeMarkingCode(
  context: WriteContext,
  params: LineParams,
  { marking_code }: LineCodeInput,
): Promise<string> {
  const line = await findEditableLine(context, params);

  if (line?.marking_codes.includes(marking_code)) {
    const marking_codes = without(line.marking_codes, marking_code);
    await saveLineChanges(context, line.id, { marking_codes });
    auditCode(context, 'marking_code.removed', line, marking_code);
  }
  return params.id;
}
