import { sumBy } from 'es-toolkit';

const GTIN_LENGTH = 14;
/** EAN-8, UPC-A, EAN-13 and GTIN-14. */
const BARCODE_LENGTHS = [8, 12, 13, GTIN_LENGTH];

/** Returns the 14-digit GTIN of a barcode, or null for other text or a wrong check digit. */
export function parseGtin(barcode: string): string | null {
  if (!/^\d+$/.test(barcode) || !BARCODE_LENGTHS.includes(barcode.length)) {
    return null;
  }

  const gtin = barcode.padStart(GTIN_LENGTH, '0');
  const checksum = sumBy([...gtin], (digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return checksum % 10 === 0 ? gtin : null;
}

/** Returns every barcode that stands for `gtin`, shortest first. */
export function listGtinBarcodes(gtin: string): string[] {
  return BARCODE_LENGTHS.map((length) => gtin.slice(-length)).filter(
    (barcode) => Number(barcode) === Number(gtin),
  );
}

/** Returns the EAN-13 of `gtin` when it has one. It is the `barcode` of an item made from a scan. */
export function convertGtinToBarcode(gtin: string): string {
  return gtin.replace(/^0/, '');
}

/** EAN-13 prefix 2 is for a shop's own labels and for stock that was marked after production. */
export function isRestrictedGtin(gtin: string): boolean {
  return gtin.startsWith('02');
}

/** Prefers an item that is not archived. */
export function findItemByGtin<Item extends { barcode: string; archived: boolean }>(
  items: readonly Item[],
  gtin: string,
): Item | undefined {
  const barcodes = listGtinBarcodes(gtin);
  const matchingItems = items.filter((item) => barcodes.includes(item.barcode));

  return matchingItems.find((item) => !item.archived) ?? matchingItems[0];
}
