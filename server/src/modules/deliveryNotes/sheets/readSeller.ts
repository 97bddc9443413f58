import type { PrintedNote } from '@domkrat/core/deliveryNotes/schemas';
import { compact, takeWhile } from 'es-toolkit';
import { readTaxId, readText } from '../noteValues';
import { getRowText, type SheetRow } from './sheetRows';

const SELLER_PATTERN = /(?<!\p{L})(?:поставщик|продавец)(?: \(исполнитель\))?[: ]+(.+)/iu;
const CONSIGNOR_PATTERN = /^(?:грузоотправитель|отправитель|от кого)[: ]+(?!и его адрес)(.+)/i;
const COMPANY_PATTERN = /^((?:ООО|[ЗОП]?АО|ИП|Общество с|Индивидуальный предприниматель) .+)/;
const BUYER_PATTERN = /(ИНН\S* )?(покупател|грузополучател|плательщик|заказчик|кому:).*/i;
const TAX_ID_PATTERN = /ИНН(?: ?\/ ?КПП)?(?: продавца| поставщика)?[: ]*(\d{9,12})(?!\d)/i;
/** What follows a name: the INN, an address, or a form's caption or line marker. */
const NAME_END_PATTERN = /(,|ИНН[ :/]|по ОКПО|Форма по|\(\d).*/;

/** Reads the supplier from the rows above a table, where the buyer's details look the same. */
export function readSeller(
  rows: readonly SheetRow[],
): Pick<PrintedNote, 'supplier_name' | 'supplier_tax_id'> {
  const rowTexts = rows.map(getRowText);
  const textsAboveBuyer = takeWhile(rowTexts, (text) => !BUYER_PATTERN.test(text));
  const texts = rowTexts.map((text) => text.replace(BUYER_PATTERN, '')).reverse();

  const descriptions = compact([
    ...texts.map((text) => SELLER_PATTERN.exec(text)?.[1]),
    ...texts.map((text) => CONSIGNOR_PATTERN.exec(text)?.[1]),
    ...textsAboveBuyer.map((text) => COMPANY_PATTERN.exec(text)?.[1]),
  ]);
  const taxId = [
    ...texts.filter((text) => /продавца|поставщика/i.test(text)),
    ...descriptions,
    ...textsAboveBuyer,
  ]
    .map((text) => TAX_ID_PATTERN.exec(text)?.[1])
    .find(Boolean);

  return {
    supplier_name: readText(descriptions[0]?.replace(NAME_END_PATTERN, '')),
    supplier_tax_id: readTaxId(taxId),
  };
}
