// A correction reverses a goods receipt and posts its replacement. Its unchanged lines move no stock.
import type { SupplierEntryLine } from '@domkrat/core/suppliers/schemas';
import { intersectionBy } from 'es-toolkit';
import type { WriteContext } from '../../context';
import type { SupplierEntryRow } from '../../database/schema/suppliers';
import { ValidationError } from '../../errors';
import { listAwaitedLines } from './awaitedLines';
import { getSupplierEntry } from './queries';

const LOT_FIELDS = ['item_id', 'qty', 'total', 'order_line_id'] as const;

export async function getReplacedEntry(
  context: WriteContext,
  id: string,
): Promise<SupplierEntryRow> {
  const entry = await getSupplierEntry(context, id);
  if (entry.type !== 'goods_receipt') {
    throw new ValidationError(
      'invalid_value',
      `replaced_entry_id ${id} has type ${entry.type}, expected goods_receipt`,
    );
  }
  return entry;
}

/** An unchanged line keeps its id, and with it its lot and its supplier returns. */
export function reuseLineIds(
  lines: readonly SupplierEntryLine[],
  replacedEntry: SupplierEntryRow,
): SupplierEntryLine[] {
  const unmatchedLines = new Set(replacedEntry.lines);

  return lines.map((line) => {
    const replacedLine = [...unmatchedLines].find((other) =>
      LOT_FIELDS.every((field) => (other[field] ?? null) === line[field]),
    );
    if (!replacedLine) return line;

    unmatchedLines.delete(replacedLine);
    return { ...line, id: replacedLine.id };
  });
}

export async function createCorrectionContext(
  context: WriteContext,
  lines: readonly SupplierEntryLine[],
  replacedEntry: SupplierEntryRow,
): Promise<WriteContext> {
  const unchangedLines = intersectionBy(lines, replacedEntry.lines, (line) => line.id);
  const awaitedLines = await listAwaitedLines(context);

  return {
    ...context,
    receiptCorrection: {
      unchangedLineIds: unchangedLines.map((line) => line.id),
      awaitingOrderIds: awaitedLines.map((line) => line.order_id),
    },
  };
}
