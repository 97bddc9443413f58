import { parseGtin } from './gtin';

/** Ends a GS1 element of variable length. The register needs it inside the code. */
export const GROUP_SEPARATOR = '\u001d';

/** What scanners send in place of FNC1 or the group separator. */
const SEPARATOR_SUBSTITUTES = /[\u00e8\u241d]|<GS>|<FNC1>|\{GS\}|\\u001d|\\x1d/g;
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;

/** GS1 character set 82. */
const CHARACTER = '[!"%-?A-Z_a-z]';
const IDENTITY = `01(\\d{14})${GROUP_SEPARATOR}?21(${CHARACTER}{1,20})`;

/** These signatures have fixed lengths, so a separator that the scanner dropped can be restored. */
const FIXED_LAYOUTS = [
  `(91${CHARACTER}{4})${GROUP_SEPARATOR}?(92(?:${CHARACTER}{44}){1,2})`,
  `(93${CHARACTER}{4})`,
].map((signature) => new RegExp(`^${IDENTITY}${GROUP_SEPARATOR}?${signature}$`));

const ELEMENT = `${CHARACTER}{3,92}`;
const DELIMITED_LAYOUT = new RegExp(
  `^${IDENTITY}${GROUP_SEPARATOR}(${ELEMENT}(?:${GROUP_SEPARATOR}${ELEMENT})*)$`,
);
const SIGNATURE_START = new RegExp(`${GROUP_SEPARATOR}9[23]`);

export interface MarkingCode {
  /** The whole code with its separators. Every scan of one label gives the same value. */
  code: string;
  gtin: string;
  serial: string;
}

/** Converts `(01)…(21)…(93)…`. Other brackets stay, because a serial can contain them. */
function removeBrackets(text: string): string {
  return text
    .replace(/^\(01\)(\d{14})\s*\(21\)/, (_match, gtin: string) => `01${gtin}21`)
    .replace(/\s*\((9[123])\)/g, `${GROUP_SEPARATOR}$1`);
}

function normalizeScannerOutput(scannedText: string): string {
  const text = scannedText
    .trim()
    .replace(SYMBOLOGY_PREFIX, '')
    .replace(SEPARATOR_SUBSTITUTES, GROUP_SEPARATOR);

  return (text.startsWith('(01)') ? removeBrackets(text) : text)
    .split(GROUP_SEPARATOR)
    .filter((element) => element !== '')
    .join(GROUP_SEPARATOR);
}

/** Parses the GS1 DataMatrix of «Честный знак». Returns null for any other or incomplete code. */
export function parseMarkingCode(scannedText: string): MarkingCode | null {
  const text = normalizeScannerOutput(scannedText);
  const layout = [...FIXED_LAYOUTS, DELIMITED_LAYOUT].find((pattern) => pattern.test(text));
  const [, gtin = '', serial = '', ...elements] = layout?.exec(text) ?? [];
  const code = [`01${gtin}21${serial}`, ...elements].join(GROUP_SEPARATOR);

  return parseGtin(gtin) && SIGNATURE_START.test(code) ? { code, gtin, serial } : null;
}

/** Returns the serial, by which an employee tells the units of one item apart. */
export function getMarkingSerial(code: string): string {
  return parseMarkingCode(code)?.serial ?? '';
}

/** Returns the code without its signature, as labels and documents print it. */
export function formatMarkingCode(code: string): string {
  const parsedCode = parseMarkingCode(code);
  return parsedCode ? `(01)${parsedCode.gtin}(21)${parsedCode.serial}` : '';
}
