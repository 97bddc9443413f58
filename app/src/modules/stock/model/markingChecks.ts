// Predicts the server's refusal of a marking code from the cache, so that a scan is checked offline.
import type { Details } from '@domkrat/core/api/envelope';
import type { Unit } from '@domkrat/core/common/quantity';
import type { MarkingResponseCode } from '@domkrat/core/marking/contract';
import { findItemByGtin } from '@domkrat/core/marking/gtin';
import {
  isMeasuredUnit,
  isOtherProduct,
  listReturnableCodes,
} from '@domkrat/core/marking/lineMarking';
import { parseMarkingCode } from '@domkrat/core/marking/markingCode';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { listRows, type Tables } from '../../../sync/tables';

export interface CodeRefusal {
  code: MarkingResponseCode;
  details?: Details;
}

/** A line of `order`, or without `order` the container of `item`. */
export interface CodeTarget {
  item: Item | undefined;
  unit: Unit;
  order?: { id: string; lines: readonly OrderLine[] };
}

function findItemMismatch(tables: Tables, item: Item, gtin: string): CodeRefusal | null {
  const owner = findItemByGtin([item], gtin) ?? findItemByGtin(listRows(tables.items), gtin);

  if (owner && owner.id !== item.id && !owner.archived) {
    return { code: 'marking_code_item_mismatch', details: { name: owner.name } };
  }
  return isOtherProduct(item, gtin) ? { code: 'marking_code_item_mismatch' } : null;
}

function findEarlierUse(
  tables: Tables,
  { unit, order }: CodeTarget,
  code: string,
): CodeRefusal | null {
  function holdsCode(line: OrderLine): boolean {
    const isSharedContainer = isMeasuredUnit(unit) && isMeasuredUnit(line.unit);
    return !isSharedContainer && listReturnableCodes(line).includes(code);
  }

  if (order?.lines.some((line) => line.marking_codes.includes(code))) {
    return { code: 'marking_code_repeated' };
  }

  const otherOrder = listRows(tables.work_orders).find(
    ({ status, lines }) => status !== 'cancelled' && lines.some(holdsCode),
  );
  if (!otherOrder) {
    return null;
  }
  if (otherOrder.number === null) {
    return { code: 'marking_code_repeated' };
  }
  return {
    code: otherOrder.status === 'closed' ? 'marking_code_sold' : 'marking_code_in_use',
    details: { order_number: otherOrder.number },
  };
}

export function findCodeRefusal(
  tables: Tables,
  target: CodeTarget,
  scannedText: string,
): CodeRefusal | null {
  const parsedCode = parseMarkingCode(scannedText);
  if (!parsedCode) {
    return { code: 'marking_code_malformed' };
  }

  const mismatch = target.item && findItemMismatch(tables, target.item, parsedCode.gtin);
  return mismatch ?? findEarlierUse(tables, target, parsedCode.code);
}
