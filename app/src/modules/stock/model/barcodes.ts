import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey } from '@domkrat/core/common/search';
import { convertGtinToBarcode } from '@domkrat/core/marking/gtin';
import { parseMarkingCode } from '@domkrat/core/marking/markingCode';
import type { Item } from '@domkrat/core/stock/schemas';
import { sortBy } from 'es-toolkit';

/** A code counts again after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1200;

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
/** A GS1 DataMatrix, such as a Chestny Znak label: a GTIN followed by a serial number. */
const SERIALISED_GTIN_PATTERN = /^(?:\]d2)?\W?01\)?(\d{14})\(?21/;

export interface Scan {
  /** The part of the code that is the same for every unit of a product. */
  barcode: string;
  /** The whole code when it identifies one unit. It can still be incomplete. */
  markingCode: string | null;
  /** True for the marking code of a unit whose plain barcode has just been reported. */
  isSameUnit?: boolean;
}

export function parseScan(scannedText: string): Scan {
  const text = parseMarkingCode(scannedText)?.code ?? scannedText.trim();
  const gtin = SERIALISED_GTIN_PATTERN.exec(text)?.[1];

  return gtin
    ? { barcode: convertGtinToBarcode(gtin), markingCode: text }
    : { barcode: text, markingCode: null };
}

/** Scanners report one symbol as UPC-A or as EAN-13 with a leading zero, so a GTIN is padded. */
function getLookupKey(code: string): string {
  return GTIN_PATTERN.test(code) ? code.padStart(GTIN_LENGTH, '0') : buildSearchKey([code]);
}

const getItemKeys = memoizeByReference(({ barcode, sku }: Item) => ({
  barcode: getLookupKey(barcode),
  sku: getLookupKey(sku),
}));

/** Searches the active or the archived items. Labels often encode the SKU, the second choice. */
export function findItemByBarcode(
  items: readonly Item[],
  barcode: string,
  { archived = false } = {},
): Item | undefined {
  const key = getLookupKey(barcode);
  if (key === '') {
    return undefined;
  }

  return (
    items.find((item) => item.archived === archived && getItemKeys(item).barcode === key) ??
    items.find((item) => item.archived === archived && getItemKeys(item).sku === key)
  );
}

/** Returns a function that takes the codes of a camera frame and returns those that just appeared. */
export function createScanFilter(): (scannedTexts: string[], frameTimeMs: number) => Scan[] {
  const lastSeenTimes = new Map<string, number>();
  const lastScansByProduct = new Map<string, Scan>();

  /** Returns true when `key` was out of view until now. */
  function recordSighting(key: string, frameTimeMs: number): boolean {
    const lastSeenTime = lastSeenTimes.get(key) ?? -Infinity;
    lastSeenTimes.set(key, frameTimeMs);
    return key !== '' && frameTimeMs - lastSeenTime >= RESCAN_DELAY_MS;
  }

  function filterScan(scan: Scan, frameTimeMs: number): Scan[] {
    const productKey = getLookupKey(scan.barcode);
    const isNewProduct = recordSighting(productKey, frameTimeMs);
    const isNewCode = scan.markingCode
      ? recordSighting(scan.markingCode, frameTimeMs)
      : isNewProduct;
    if (!isNewCode) {
      return [];
    }

    const isSameUnit = !isNewProduct && lastScansByProduct.get(productKey)?.markingCode === null;
    lastScansByProduct.set(productKey, scan);
    return [{ ...scan, isSameUnit }];
  }

  // Marking codes go first, so that the barcode beside one is not reported as another unit.
  return (scannedTexts, frameTimeMs) =>
    sortBy(scannedTexts.map(parseScan), [(scan) => Number(scan.markingCode === null)]).flatMap(
      (scan) => filterScan(scan, frameTimeMs),
    );
}
