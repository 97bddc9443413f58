// A return has the price of its received line, so a correction of that line posts the return again.
import { randomUUID } from 'node:crypto';
import { supplyTotalSchema, type SupplierEntryLine } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { differenceBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import type { SupplierEntryRow } from '../../database/schema/suppliers';
import { ConflictError } from '../../errors';
import { parseValue } from '../../http/requestInput';
import { recordSupplierEntry } from './recordSupplierEntries';
import { listRelatedEntries, priceReturnLine } from './returnGoods';
import { reverseSupplierEntry } from './reverseSupplierEntry';

type Receipt = Pick<SupplierEntryRow, 'supplier_id' | 'lines'>;

/** Of several lines with the item, prefers the same line, then a new one for the same order line. */
function getReplacementLine(
  replacedLine: SupplierEntryLine,
  replacedReceipt: Receipt,
  receipt: Receipt,
): SupplierEntryLine {
  const itemLines = receipt.lines.filter(({ item_id }) => item_id === replacedLine.item_id);
  const newLines = differenceBy(itemLines, replacedReceipt.lines, ({ id }) => id);
  const line =
    itemLines.find(({ id }) => id === replacedLine.id) ??
    newLines.find(({ order_line_id }) => order_line_id === replacedLine.order_line_id) ??
    newLines[0] ??
    itemLines[0];

  if (!line) {
    throw new ConflictError(
      'received_line_returned',
      `lines lacks item_id ${replacedLine.item_id}, whose line ${replacedLine.id} has a return`,
    );
  }
  return line;
}

/** The lines of a return follow their receipt to its new supplier. Its other lines stay. */
export async function correctReturns(
  writeContext: WriteContext,
  replacedReceipt: Receipt,
  receipt: Receipt,
): Promise<void> {
  const changedLines =
    receipt.supplier_id === replacedReceipt.supplier_id
      ? differenceBy(replacedReceipt.lines, receipt.lines, ({ id }) => id)
      : replacedReceipt.lines;
  // The quantities stay as they were, so the stock warnings are dropped.
  const context = { ...writeContext, warnings: [] };
  const returns = await listRelatedEntries(
    context,
    replacedReceipt.supplier_id,
    changedLines.map(({ id }) => id),
  );
  const relatedLines = [...receipt.lines];

  function correctLine(returnedLine: SupplierEntryLine): [supplierId: string, SupplierEntryLine] {
    const replacedLine = changedLines.find(({ id }) => id === returnedLine.goods_receipt_line_id);
    if (!replacedLine) {
      return [replacedReceipt.supplier_id, { ...returnedLine, id: randomUUID() }];
    }

    const { id } = getReplacementLine(replacedLine, replacedReceipt, receipt);
    const line = { ...returnedLine, id: randomUUID(), goods_receipt_line_id: id };
    const pricedLine = { ...line, ...priceReturnLine(line, relatedLines) };
    relatedLines.push(pricedLine);
    return [receipt.supplier_id, pricedLine];
  }

  for (const { id, comment, lines: returnedLines } of returns) {
    const linesBySupplierId: Record<string, SupplierEntryLine[]> = {};
    for (const [supplierId, line] of returnedLines.map(correctLine)) {
      (linesBySupplierId[supplierId] ??= []).push(line);
    }

    await reverseSupplierEntry(context, id);
    for (const [supplier_id, lines] of Object.entries(linesBySupplierId)) {
      const amount = parseValue(supplyTotalSchema, calculateSupplyTotal(lines), 'lines');
      await recordSupplierEntry(context, { type: 'return', supplier_id, lines, amount, comment });
    }
  }
}
