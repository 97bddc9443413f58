import { parse } from 'csv-parse/sync';
import Papa from 'papaparse';

// The comma is Papa Parse's default. As a candidate it would win in a file of decimal commas.
const DELIMITERS = ['\t', ';', '|'];
// Omits title lines, which would hide the delimiter of a table with two columns.
const DELIMITED_LINE_PATTERN = /^.*(?:[\t;|]|,\S).*$/gm;
const SAMPLE_LENGTH = 50_000;

export function parseDelimitedText(text, rowLimit) {
  const sample = text.slice(0, SAMPLE_LENGTH).match(DELIMITED_LINE_PATTERN)?.join('\n') ?? '';
  // The delimiter_auto option of csv-parse throws on Cyrillic text.
  const { delimiter } = Papa.parse(sample, { delimitersToGuess: DELIMITERS, preview: 1 }).meta;

  const rows = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    to: rowLimit,
  });
  return [{ name: '', isDelimitedText: true, rows, mergedRanges: [], parentRowNumbers: [] }];
}
