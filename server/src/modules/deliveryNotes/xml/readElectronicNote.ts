import type { Unit } from '@domkrat/core/common/quantity';
import type { UnsupportedReason } from '@domkrat/core/deliveryNotes/contract';
import type { PrintedLine, PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import { findUnit, type Cell } from '@domkrat/core/imports/cells/textCells';
import { convertGtinToBarcode } from '@domkrat/core/marking/gtin';
import { MAX_SUPPLY_LINE_COUNT } from '@domkrat/core/suppliers/schemas';
import { runChildProcess } from '../../../childProcesses/runChildProcess';
import { getToday, type TenantContext } from '../../../context';
import { createLengthError, createUnsupportedError } from '../noteErrors';
import { createLineValueReader, readDate, readOrigin, readTaxId, readText } from '../noteValues';

const SCRIPT_URL = new URL('readElectronicNote.child.js', import.meta.url);

const UNITS_BY_OKEI_CODE = new Map<string, Unit>([
  ['796', 'piece'],
  ['778', 'piece'],
  ['112', 'liter'],
  ['166', 'kilogram'],
  ['006', 'meter'],
  ['839', 'set'],
]);

type LineAttribute = 'name' | 'sku' | 'gtin' | 'unit' | 'unitCode' | 'qty';
type AmountAttribute = 'grossAmount' | 'netAmount' | 'vat';

/** A missing attribute is an empty string. */
interface XmlLine extends Record<LineAttribute | AmountAttribute, string> {
  countryCode: string;
  customsDeclaration: string;
  isService: boolean;
  isMarked: boolean;
}

interface XmlDocument {
  number: string;
  date: string;
  revisionNumber: string;
  sellerName: string;
  sellerTaxId: string;
  total: string;
  lines: XmlLine[];
}

/** Keeps other text, so that the error can quote it. */
function convertDecimal(text: string): Cell {
  return /^-?\d+(\.\d+)?$/.test(text) ? Number(text) : text;
}

function convertLine(line: XmlLine, index: number): PrintedLine {
  const { readQuantity, readAmount } = createLineValueReader(index + 1, {});
  // Only a charge that has no unit of measure may omit its quantity.
  const hasQuantity = Number(line.qty) !== 0;

  return {
    name: readText(line.name) || readText(line.sku),
    sku: readText(line.sku),
    barcode: /^\d{14}$/.test(line.gtin) ? convertGtinToBarcode(line.gtin) : '',
    manufacturer: '',
    unit: UNITS_BY_OKEI_CODE.get(line.unitCode) ?? findUnit(line.unit) ?? null,
    qty: hasQuantity ? readQuantity(convertDecimal(line.qty)) : 1,
    total: line.grossAmount
      ? readAmount(convertDecimal(line.grossAmount))
      : readAmount(convertDecimal(line.netAmount)) + readAmount(convertDecimal(line.vat || '0')),
    is_service: line.isService || !hasQuantity,
    is_marked: line.isMarked,
    ...readOrigin(line.countryCode, line.customsDeclaration),
  };
}

/** Reads the seller's file of an electronic УПД (ON_NSCHFDOPPR), versions 5.01 to 5.03. */
export async function readElectronicNote(
  context: TenantContext,
  bytes: Uint8Array,
): Promise<PrintedNote> {
  const [document] = await runChildProcess<XmlDocument | { unsupportedReason: UnsupportedReason }>(
    context,
    SCRIPT_URL,
    { bytes, lineLimit: MAX_SUPPLY_LINE_COUNT + 1 },
  );
  if (!document || 'unsupportedReason' in document) {
    throw createUnsupportedError(document?.unsupportedReason ?? 'malformed_xml');
  }
  if (document.lines.length > MAX_SUPPLY_LINE_COUNT) {
    throw createLengthError();
  }

  const { readAmount } = createLineValueReader(document.lines.length + 1, {});
  return {
    kind: 'upd',
    invoice_no: readText(document.number),
    invoice_date: readDate(document.date, getToday(context)),
    supplier_name: readText(document.sellerName),
    supplier_tax_id: readTaxId(document.sellerTaxId),
    printed_total: document.total ? readAmount(convertDecimal(document.total)) : null,
    printed_qty: null,
    warnings: Number(document.revisionNumber) > 0 ? ['replaces_earlier_document'] : [],
    lines: document.lines.map(convertLine),
  };
}
