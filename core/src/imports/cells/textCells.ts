import type { ClientKind, Messenger } from '../../clients/schemas';
import { UNITS, type Unit } from '../../common/quantity';
import { RowRejection } from '../RowRejection';

export type Cell = string | number;

const EMPTY_VALUE_PATTERN = /^([-–—?]*|н\/д|n\/a|null|\\n|нет данных|не указан[оа]?)$/i;

const UNIT_PATTERNS: Record<Unit, RegExp> = {
  piece:
    /^(шт|штук[аи]?|ед|уп|упак|упаковка|бут|кан|канистра|бан|банка|фл|флакон|баллон|туба|рул|рулон|меш|мешок|пач|пачка|кор|коробка|ведро|лист|усл|услуга|раз|pcs?|piece)$/,
  hour: /^(ч|час(а|ов)?|нч|нормоч(ас(а|ов|ы)?)?|h|hours?)$/,
  liter: /^(л|л\(дм3\)|литр(а|ов|ы)?|l|liter)$/,
  kilogram: /^(кг|килограмм|kg|kilogram)$/,
  meter: /^(м|метр(а|ов|ы)?|пм|погм|m|meter)$/,
  set: /^(компл?|комплект(а|ов)?|кт|набор|пара?|set)$/,
};

/** Removes invisible characters, except the joiner inside an emoji, and collapses whitespace. */
export function parseTextCell(cell: Cell): string {
  return String(cell)
    .normalize()
    .replace(/(?!\u200D\p{Extended_Pictographic})\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isEmptyValue(cell: Cell): boolean {
  return typeof cell === 'string' && EMPTY_VALUE_PATTERN.test(cell.trim());
}

/** Removes the `="00123"` and `'00123` notations that keep a value as text in Excel. */
export function removeTextMarker(text: string): string {
  return text.replace(/^="(.*)"$/, '$1').replace(/^'(?=[\d+-])/, '');
}

/** Parses an identifier such as a SKU. */
export function parseCodeCell(cell: Cell): string {
  const text = removeTextMarker(parseTextCell(cell));
  if (/^\d([.,]\d+)?e\+\d+$/i.test(text)) {
    throw new RowRejection(
      'Excel сократил число, и цифры потеряны. Задайте столбцу текстовый формат',
    );
  }
  return text;
}

/** Returns undefined for a text such as `б/н`, which says that there is no identifier. */
export function omitPlaceholder(text: string): string | undefined {
  return /^(нет|отсутствует|б[/\\.][на]\.?|без (номер(а|ов)|артикула))$/i.test(text)
    ? undefined
    : text;
}

/** Parses a phone or a barcode, to which a spreadsheet may have added digit groups or `,00`. */
export function parseDigitsCell(cell: Cell): string {
  const text = parseCodeCell(cell).replace(/^(\d+(?:[ .,]\d{3})*)[.,]00?$/, '$1');
  return /^\d[\d ]*$|^\d{1,3}([.,]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;
}

export function findUnit(text: string): Unit | undefined {
  const word = text.toLowerCase().replace(/[\s./-]/g, '');
  return UNITS.find((unit) => UNIT_PATTERNS[unit].test(word));
}

export function parseUnitCell(cell: Cell): Unit {
  const unit = findUnit(parseTextCell(cell));
  if (!unit) {
    throw new RowRejection('Укажите одну из единиц: шт, л, кг, м, компл, ч');
  }
  return unit;
}

/** Returns undefined when the cell is not a spelling of yes or no. */
export function findBoolean(cell: Cell): boolean | undefined {
  const text = parseTextCell(cell);
  if (/^(да?|есть|соглас(ен|на|ны)|получено|истина|y|yes|true|1|\+|✓)$/i.test(text)) return true;
  if (/^(н|нет|отказ|не соглас(ен|на|ны)|ложь|no?|false|0)$/i.test(text)) return false;
  return undefined;
}

export function parseMessengerCell(cell: Cell): Messenger {
  const text = parseTextCell(cell);
  if (/^(whats ?app|wa|в[ао](тс|ц)апп?)$/i.test(text)) return 'whatsapp';
  if (/^(telegram|tg|тг|телеграмм?)$/i.test(text)) return 'telegram';
  if (text === 'none' || findBoolean(text) === false) return 'none';
  throw new RowRejection('Укажите WhatsApp, Telegram или «нет»');
}

export function parseMultilineCell(cell: Cell): string {
  return String(cell)
    .split(/\r\n?|\n/)
    .map(parseTextCell)
    .join('\n');
}

export function parseClientKindCell(cell: Cell): ClientKind {
  const text = parseTextCell(cell);
  if (/^(физ|фл$|частн|человек|person$)/i.test(text)) return 'person';
  if (/^(юр|юл$|организация|компания|ип$|ооо$|индивидуальный|company$)/i.test(text))
    return 'company';
  throw new RowRejection('Укажите «физлицо», «юрлицо» или «ИП»');
}

export function parseLineKindCell(cell: Cell): 'service' | 'goods' {
  const text = parseTextCell(cell);
  if (/^(работ|услуг|service$)/i.test(text)) return 'service';
  if (/^(товар|запчаст|запас|з\/ч|детал|материал|goods$)/i.test(text)) return 'goods';
  throw new RowRejection('Укажите «работа» или «товар»');
}
