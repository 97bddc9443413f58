import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { buildSearchKey } from '@domkrat/core/common/search';
import type { Item } from '@domkrat/core/stock/schemas';

/** A code counts again after it has been out of view for this long. */
const RESCAN_DELAY_MS = 1200;

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
/** A GS1 DataMatrix, such as a Chestny Znak label: a GTIN followed by a serial number. */
const SERIALISED_GTIN_PATTERN = /^\W?01(\d{14})21/;

/** Returns the part of a scanned code that is the same for every unit of a product. */
export function extractProductCode(scannedText: string): string {
  const text = scannedText.trim();
  const gtin = SERIALISED_GTIN_PATTERN.exec(text)?.[1];

  return gtin ? gtin.replace(/^0/, '') : text;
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
export function createScanFilter(): (scannedTexts: string[], frameTimeMs: number) => string[] {
  const lastSeenTimes = new Map<string, number>();

  return (scannedTexts, frameTimeMs) =>
    scannedTexts.map(extractProductCode).filter((barcode) => {
      const key = getLookupKey(barcode);
      const lastSeenTime = lastSeenTimes.get(key) ?? -Infinity;

      lastSeenTimes.set(key, frameTimeMs);
      return key !== '' && frameTimeMs - lastSeenTime >= RESCAN_DELAY_MS;
    });
}
