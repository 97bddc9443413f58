function convertNumber(value, numberFormat = '') {
  // A cell that shows 10% holds 0.1.
  if (numberFormat.endsWith('0%')) return `${Number((value * 100).toFixed(2))}%`;
  // The format `00000` is how 1C and Excel show a numeric code with leading zeros.
  return /^0{2,}$/.test(numberFormat) ? String(value).padStart(numberFormat.length, '0') : value;
}

function convertCell(cell) {
  // 1C writes an empty cell as an error cell without a value.
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#VALUE!';
  if (cell.v instanceof Date) return cell.v.toJSON()?.slice(0, 10) ?? '#VALUE!';
  return cell.t === 'n' ? convertNumber(cell.v, cell.z) : String(cell.v);
}

function convertRange({ s: start, e: end }) {
  return {
    firstRowIndex: start.r,
    lastRowIndex: end.r,
    firstColumnIndex: start.c,
    lastColumnIndex: end.c,
  };
}

function* convertRows(rows) {
  for (const row of rows) {
    // Array.from fills the holes that stand for empty cells.
    const cells = Array.from(row ?? [], convertCell);
    yield cells.slice(0, cells.findLastIndex((cell) => cell !== '') + 1);
  }
}

function listParentRowNumbers(rowProperties = []) {
  return rowProperties.flatMap((properties, index) =>
    (properties?.level ?? 0) > (rowProperties[index - 1]?.level ?? 0) ? [index] : [],
  );
}

/** Returns the visible sheets. `options` are those of SheetJS. */
export async function parseWorkbook(content, options) {
  // Loading SheetJS or its code pages takes longer than parsing a typical CSV file.
  const { read, set_cptable } = await import('@e965/xlsx');
  if (options.codepage) set_cptable(await import('@e965/xlsx/dist/cpexcel.full.mjs'));

  const workbook = read(content, {
    ...options,
    dense: true,
    raw: true,
    cellDates: true,
    cellNF: true,
    // SheetJS reads the outline levels of rows only together with the styles.
    cellStyles: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
  });
  const visibleNames = workbook.SheetNames.filter(
    (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
  );

  return visibleNames.map((name) => ({
    name,
    isDelimitedText: false,
    rows: convertRows(workbook.Sheets[name]?.['!data'] ?? []),
    mergedRanges: (workbook.Sheets[name]?.['!merges'] ?? []).map(convertRange),
    parentRowNumbers: listParentRowNumbers(workbook.Sheets[name]?.['!rows']),
  }));
}
