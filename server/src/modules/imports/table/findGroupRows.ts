import { parseDecimal } from '@domkrat/core/common/numberFormat';
import { isEmptyValue, parseTextCell } from '@domkrat/core/imports/cells/textCells';
import type { ImportField } from '@domkrat/core/imports/fields';
import { processInBatches } from '../../../spreadsheets/processInBatches';
import type { ClassifiedRow } from './classifyRow';
import { getCell, getRowLabel, type Table, type TableRow } from './tableRows';

/** A group has none of these values. */
const ITEM_FIELDS: ImportField[] = [
  'price',
  'unit',
  'barcode',
  'manufacturer',
  'storage_location',
  'id',
];
/** An outline number such as `1.2`, or a 1С code such as `00-00000012`. */
const GROUP_CODE_PATTERN = /^(\d{1,2}(\.\d+)*\.?|(\S{2}-|\p{L}{2})?00\d+)$/u;
const GROUP_PREFIX_PATTERN = /^(\d+(\.\d+)*[.)]? +|(группа|категория|раздел)( товаров)? ?: *)/i;

/** Returns the row's name without its outline number, «Группа:» or a final colon. */
export function getGroupName(table: Table, row: TableRow): string {
  const text = parseTextCell(getCell(table, row, 'name')) || getRowLabel(row);
  return text.replace(GROUP_PREFIX_PATTERN, '').replace(/ ?:$/, '') || text;
}

function hasValue(table: Table, row: TableRow, field: ImportField): boolean {
  return !isEmptyValue(getCell(table, row, field));
}

function hasItemValues(table: Table, row: TableRow): boolean {
  const code = getCell(table, row, 'sku');
  return (
    ITEM_FIELDS.some((field) => hasValue(table, row, field)) ||
    (!isEmptyValue(code) && !GROUP_CODE_PATTERN.test(String(code).trim()))
  );
}

/** Returns an integer number of thousandths, so that sums are exact. */
function readScaledQty(table: Table, row: TableRow): number {
  const cell = getCell(table, row, 'qty');
  return Math.round((typeof cell === 'number' ? cell : (parseDecimal(cell) ?? 0)) * 1000);
}

/**
 * Finds the candidates whose quantity is the sum of the items between them and a later group or
 * the end of the table. Returns the number of those items for each.
 */
async function findSubtotals(
  table: Table,
  rows: ClassifiedRow[],
  candidates: Set<TableRow>,
): Promise<Map<TableRow, number>> {
  const subtotals = new Map<TableRow, number>();
  // For the end of each group: the quantity and the number of the items below it.
  const itemCountsByQty = new Map([[0, 0]]);
  let qtyBelow = 0;
  let itemCountBelow = 0;

  await processInBatches(rows.toReversed(), (row) => {
    const qty = readScaledQty(table, row);
    const itemCountAfterGroup = itemCountsByQty.get(qtyBelow - qty);
    if (candidates.has(row) && qty !== 0 && itemCountAfterGroup !== undefined) {
      subtotals.set(row, itemCountBelow - itemCountAfterGroup);
    }

    if (row.kind === 'record' && !subtotals.has(row)) {
      qtyBelow += qty;
      itemCountBelow += 1;
    } else {
      itemCountsByQty.set(qtyBelow, itemCountBelow);
    }
  });
  return subtotals;
}

/** Finds the groups of an item table that have a code or a subtotal beside their name. */
export async function findGroupRows(table: Table, rows: ClassifiedRow[]): Promise<Set<TableRow>> {
  const recordRows = rows.filter(({ kind }) => kind === 'record');
  const candidates = recordRows.filter((row) => !hasItemValues(table, row));
  if (candidates.length === 0) {
    return new Set();
  }

  // A 1С report stores its groups as outline levels, which are exact.
  const parentRows = recordRows.filter((row) => table.parentRowNumbers.has(row.rowNumber));
  if (parentRows[0] === recordRows[0] && !parentRows.some((row) => hasItemValues(table, row))) {
    return new Set(parentRows);
  }
  const subtotals = await findSubtotals(table, rows, new Set(candidates));

  // The name of an item usually includes a size or a model.
  function hasPlainName(row: TableRow): boolean {
    return !/\d/.test(getGroupName(table, row));
  }

  function isGroupWithoutQty(row: TableRow): boolean {
    const { price, unit } = table.layout.column_mapping;
    const hasAmount = hasValue(table, row, 'qty') || hasValue(table, row, 'cost');
    const fitsOutline = subtotals.size === 0 || hasValue(table, row, 'sku');
    return (price ?? unit) !== undefined && !hasAmount && fitsOutline && hasPlainName(row);
  }

  // An item without a price can equal the next item's quantity. A real outline starts at the first row.
  function isSubtotal(row: TableRow): boolean {
    return subtotals.has(row) && (hasPlainName(row) || candidates[0] === recordRows[0]);
  }

  // One misjudged row breaks the sums above it, so the other groups of a report are found by their shape.
  function resemblesSubtotal(row: TableRow): boolean {
    return subtotals.size > 1 && !hasValue(table, row, 'sku') && hasPlainName(row);
  }

  if (candidates.length <= (recordRows.length * 2) / 3) {
    return new Set(
      candidates.filter(
        (row) => isSubtotal(row) || resemblesSubtotal(row) || isGroupWithoutQty(row),
      ),
    );
  }

  // With only names and quantities, a sum can match by chance.
  const groupRows = candidates.filter((row) => (subtotals.get(row) ?? 0) > 1 && hasPlainName(row));
  return new Set(groupRows.length > 1 && groupRows[0] === recordRows[0] ? groupRows : []);
}
