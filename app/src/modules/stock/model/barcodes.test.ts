import type { Item } from '@domkrat/core/stock/schemas';
import { createScanFilter, findItemByBarcode, parseScan } from './barcodes';

const EAN = '4607161612345';
const DATA_MATRIX = '0104607161612345215abcDE\u001d93dGVz';

function buildItem(fields: Partial<Item>) {
  return { sku: '', barcode: '', archived: false, ...fields } as Item;
}

describe('createScanFilter', () => {
  function countScans(frameTimes: number[]) {
    const filterNewBarcodes = createScanFilter();
    return frameTimes.flatMap((time) => filterNewBarcodes([EAN], time)).length;
  }

  it('reports a code once while it stays in view', () => {
    expect(countScans([0, 900, 1800, 2700, 3600])).toBe(1);
  });

  it('reports a code again after it was out of view', () => {
    expect(countScans([0, 100, 1300])).toBe(2);
  });

  it('reports another code without a delay', () => {
    const filterNewBarcodes = createScanFilter();
    filterNewBarcodes([EAN], 0);

    expect(filterNewBarcodes([EAN, 'W712/95'], 30)).toMatchObject([{ barcode: 'W712/95' }]);
  });

  it('reports the EAN and the DataMatrix of one package as one code', () => {
    expect(createScanFilter()([EAN, DATA_MATRIX], 0)).toEqual([
      { barcode: EAN, markingCode: DATA_MATRIX, isSameUnit: false },
    ]);
  });

  it('flags a DataMatrix that follows the EAN of its package', () => {
    const filterNewBarcodes = createScanFilter();
    filterNewBarcodes([EAN], 0);

    expect(filterNewBarcodes([EAN, DATA_MATRIX], 100)).toMatchObject([{ isSameUnit: true }]);
  });

  it('reports a second unit of one product without a delay', () => {
    const filterNewBarcodes = createScanFilter();
    filterNewBarcodes([DATA_MATRIX], 0);

    expect(filterNewBarcodes([DATA_MATRIX.replace('abc', 'xyz')], 100)).toMatchObject([
      { isSameUnit: false },
    ]);
  });
});

describe('parseScan', () => {
  it('drops the serial number of a GS1 DataMatrix', () => {
    expect(parseScan(DATA_MATRIX).barcode).toBe('4607161612345');
  });
});

describe('findItemByBarcode', () => {
  it('matches a UPC-A that was scanned as EAN-13', () => {
    const item = buildItem({ barcode: '087295169629' });

    expect(findItemByBarcode([item], '0087295169629')).toBe(item);
  });

  it('matches a SKU without its punctuation', () => {
    const item = buildItem({ sku: 'W712/95' });

    expect(findItemByBarcode([item], 'w71295')).toBe(item);
  });

  it('prefers a barcode to a SKU', () => {
    const item = buildItem({ barcode: EAN });

    expect(findItemByBarcode([buildItem({ sku: EAN }), item], EAN)).toBe(item);
  });

  it('ignores an archived item', () => {
    expect(findItemByBarcode([buildItem({ barcode: EAN, archived: true })], EAN)).toBeUndefined();
  });

  it('does not match punctuation to an item without a barcode', () => {
    expect(findItemByBarcode([buildItem({})], '--')).toBeUndefined();
  });
});
