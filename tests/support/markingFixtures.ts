import { buildGoodsLine } from './orderFixtures';
import { createTestItem } from './stockFixtures';
import type { TestEmployee } from './testClient';

export const TYRE_GTIN = '04601234567893';
export const OIL_GTIN = '04607654321091';

/** Returns a code in the layout of tyres and motor oil, with the serial `SN00000000007` for 7. */
export function buildMarkingCode(serialNumber: number, gtin = TYRE_GTIN) {
  const serial = `SN${String(serialNumber).padStart(11, '0')}`;
  return `01${gtin}21${serial}\u001d91EE10\u001d92${'dGVz'.repeat(11)}`;
}

/** Creates a marked tyre with price 5,000.00 and 20 in stock. */
export function createTestTyre(employee: TestEmployee, fields = {}) {
  return createTestItem(employee, {
    name: 'Шина Кама 205/55 R16',
    sku: 'K-2055516',
    barcode: TYRE_GTIN.slice(1),
    price: 500_000,
    opening_qty: 20,
    is_marked: true,
    ...fields,
  });
}

/** Creates marked oil with price 800.00 for a litre and no open container. */
export function createTestBulkOil(employee: TestEmployee, fields = {}) {
  return createTestItem(employee, {
    name: 'Масло 5W-40 из бочки',
    sku: 'OIL-208',
    barcode: OIL_GTIN.slice(1),
    unit: 'liter',
    price: 80_000,
    opening_qty: 208,
    is_marked: true,
    is_excisable: true,
    ...fields,
  });
}

/** Returns a line with one unit for each of `serialNumbers`. */
export function buildMarkedLine(item, serialNumbers: number[]) {
  return {
    ...buildGoodsLine(item, serialNumbers.length),
    marking_codes: serialNumbers.map((serialNumber) => buildMarkingCode(serialNumber)),
  };
}
