import { countMissingCodes, isMeasuredUnit } from '@domkrat/core/marking/lineMarking';
import { compact, keyBy } from 'es-toolkit';
import type { WriteContext } from '../../../context';
import { listRowsByIds } from '../../../database/rowsById';
import type { OrderLineRow } from '../../../database/schema/orders';
import { items, type ItemRow } from '../../../database/schema/stock';
import { ConflictError } from '../../../errors';
import { saveLineChanges } from '../../orderLines/lineWrites';
import { assertCodeAvailable, assertNoExcessCodes } from './codeChecks';

function listSoldCodes(line: OrderLineRow, item: ItemRow | undefined): string[] {
  const usesOpenContainer = isMeasuredUnit(line.unit) && line.marking_codes.length === 0;
  return usesOpenContainer && item?.open_container_code && line.marking_exempt_qty < line.qty
    ? [item.open_container_code]
    : line.marking_codes;
}

async function finaliseLine(
  context: WriteContext,
  line: OrderLineRow,
  item: ItemRow | undefined,
): Promise<OrderLineRow> {
  const missingCount = countMissingCodes(line, item);
  if (missingCount > 0) {
    throw new ConflictError(
      'marking_codes_missing',
      `Line ${line.id} lacks ${missingCount} marking codes`,
      { line_id: line.id, name: line.name, missing_count: missingCount },
    );
  }
  assertNoExcessCodes(line);

  const changes = { marking_codes: listSoldCodes(line, item), is_excisable: !!item?.is_excisable };
  // The line's unit may have changed since the scan, and with it the right to share a code.
  for (const code of changes.marking_codes) {
    await assertCodeAvailable(context, line, code);
  }

  await saveLineChanges(context, line.id, changes);
  return { ...line, ...changes };
}

/**
 * Checks at a sale that every marked unit has its code, and gives measured goods the code of their
 * open container. Returns the lines as stored.
 */
export async function finaliseLineMarking(
  context: WriteContext,
  lines: readonly OrderLineRow[],
): Promise<OrderLineRow[]> {
  const itemRows = await listRowsByIds(context, items, compact(lines.map((line) => line.item_id)));
  const itemsById = keyBy(itemRows, (item) => item.id);

  const finalLines: OrderLineRow[] = [];
  for (const line of lines) {
    const item = line.item_id ? itemsById[line.item_id] : undefined;
    const isMarked = line.marking_codes.length > 0 || item?.is_marked;
    finalLines.push(isMarked ? await finaliseLine(context, line, item) : line);
  }
  return finalLines;
}
