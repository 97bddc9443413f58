import { listGtinBarcodes } from '@domkrat/core/marking/gtin';
import {
  calculateUncodedQty,
  countExcessCodes,
  countMissingCodes,
  isMeasuredUnit,
  isOtherProduct,
} from '@domkrat/core/marking/lineMarking';
import type { OrderLine } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { sumBy } from 'es-toolkit';
import { findRow } from '../../../sync/findRow';
import type { Table } from '../../../sync/tables';
import type { Tone } from '../../../theme/colors';

/** A line that has or needs marking codes. */
export interface MarkedEntry {
  line: OrderLine;
  item: Item | undefined;
}

/** Edits the codes of a stored order, or of a counter sale that is not sent yet. */
export interface MarkingEditor {
  order: { id: string; lines: readonly OrderLine[] };
  entries: MarkedEntry[];
  isEditable: boolean;
  attachCode: (line: OrderLine, code: string) => unknown;
  removeCode: (line: OrderLine, code: string) => unknown;
  /** A null `reason` withdraws the exemption. Resolves to false on failure. */
  setExemption: (line: OrderLine, reason: string | null) => Promise<boolean>;
}

export function listMarkedEntries(
  lines: readonly OrderLine[],
  items: Table<'items'>,
): MarkedEntry[] {
  return lines
    .map((line) => ({ line, item: findRow(items, line.item_id) }))
    .filter(({ line, item }) => line.marking_codes.length > 0 || item?.is_marked);
}

/** True when one more code would not raise the line's quantity. A container's code is replaced. */
export function hasRoomForCode(line: OrderLine): boolean {
  return isMeasuredUnit(line.unit) || calculateUncodedQty(line) >= 1;
}

export function isMarkingComplete(entries: readonly MarkedEntry[]): boolean {
  return entries.every(
    ({ line, item }) => countMissingCodes(line, item) === 0 && countExcessCodes(line) === 0,
  );
}

export function describeMarking(entries: readonly MarkedEntry[]): { label: string; tone: Tone } {
  const missingCount = sumBy(entries, ({ line, item }) => countMissingCodes(line, item));
  const codeCount = sumBy(entries, ({ line }) => line.marking_codes.length);

  if (entries.some(({ line }) => countExcessCodes(line) > 0)) {
    return { label: 'Лишний код', tone: 'error' };
  }
  if (missingCount > 0) {
    return {
      label: missingCount === 1 ? 'Отсканируйте код' : `Нужно кодов: ${missingCount}`,
      tone: 'warning',
    };
  }
  if (entries.some(({ line }) => line.marking_exempt_qty > 0 && calculateUncodedQty(line) > 0)) {
    return { label: 'Без кода', tone: 'neutral' };
  }
  if (codeCount === 0) {
    return { label: 'Из открытой тары', tone: 'success' };
  }
  return { label: codeCount === 1 ? 'Код принят' : 'Коды приняты', tone: 'success' };
}

/** Chooses the line for a code with `gtin`: one of its own item if there is any, that lacks a code. */
export function selectEntryForCode(
  entries: readonly MarkedEntry[],
  gtin: string,
): MarkedEntry | undefined {
  const barcodes = listGtinBarcodes(gtin);
  const ownEntries = entries.filter(({ item }) => item && barcodes.includes(item.barcode));
  const candidates =
    ownEntries.length > 0
      ? ownEntries
      : entries.filter(({ item }) => !item || !isOtherProduct(item, gtin));

  return (
    candidates.find(({ line, item }) => countMissingCodes(line, item) > 0) ??
    candidates.find(({ line }) => hasRoomForCode(line)) ??
    candidates[0] ??
    entries[0]
  );
}
