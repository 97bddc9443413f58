import { isEmptyValue, parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ImportOptions, RowError } from '@domkrat/core/imports/schemas';
import { mapValues } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { getOrganisation } from '../../database/organisationQueries';
import { processInBatches } from '../../spreadsheets/processInBatches';
import type { Importer, ImportRow, RowPlan } from './entities/importer';
import type { Outline, RecordRow } from './table/readOutline';
import { prepareFieldReaders } from './table/rowReader';
import { getCell, isFilledCell, type Table, type TableRow } from './table/tableRows';

export interface ImportSource {
  table: Table;
  outline: Outline;
  options: ImportOptions;
}

export interface PlannedRows<Write> {
  plans: { row_number: number; plan: RowPlan<Write> }[];
  errors: RowError[];
}

export interface ImportPlan<Write> extends PlannedRows<Write> {
  /** The organisation's revision before the stored records were read. */
  revision: number;
  hasRecord: (id: string) => boolean;
}

/** An unquoted delimiter inside a value shifts every later value into the wrong column. */
function assertCellCount({ isDelimitedText, headerCells }: Table, { cells }: TableRow): void {
  if (
    isDelimitedText &&
    headerCells.length > 1 &&
    cells.slice(headerCells.length).some(isFilledCell)
  ) {
    throw new RowRejection(
      'Значений больше, чем столбцов. Возьмите в кавычки значение, в котором есть разделитель',
    );
  }
}

function prepareRowBuilder({ table, options }: ImportSource): (row: RecordRow) => ImportRow {
  const createFieldReader = prepareFieldReaders(table, options);
  const { columns, column_mapping } = table.layout;
  const columnTitles = mapValues(column_mapping, (index) => columns[index]?.title);

  return (row) => ({
    rowNumber: row.rowNumber,
    groupName: row.groupName,
    isConfirmedRecord: row.isConfirmedRecord,
    columnTitles,
    readField: createFieldReader(row),
    readText(field) {
      const cell = getCell(table, row, field);
      return isEmptyValue(cell) ? '' : parseTextCell(cell);
    },
  });
}

type RecordRows = [RecordRow, ...RecordRow[]];

async function groupByRecord(
  rows: RecordRow[],
  readKey: (row: RecordRow) => string | undefined,
): Promise<RecordRows[]> {
  const records = new Map<string | number, RecordRows>();

  await processInBatches(rows, (row) => {
    const key = readKey(row) ?? row.rowNumber;
    const recordRows = records.get(key);
    if (recordRows) recordRows.push(row);
    else records.set(key, [row]);
  });
  return [...records.values()];
}

/** Decides what each row creates or changes, and writes nothing. */
export async function planImport<Write>(
  context: TenantContext,
  source: ImportSource,
  importer: Importer<Write>,
): Promise<ImportPlan<Write>> {
  const { table, outline } = source;
  const buildRow = prepareRowBuilder(source);
  const readKey = importer.createKeyReader?.({ hasGroups: outline.groups.length > 0 });
  const records = await groupByRecord(outline.recordRows, (row) => readKey?.(buildRow(row)));

  const { current_revision } = await getOrganisation(context.database, context.organisation.id);
  const { planRecord, hasRecord } = await importer.createPlanner(context, table);
  const importPlan: ImportPlan<Write> = {
    plans: [],
    errors: [],
    revision: current_revision,
    hasRecord,
  };

  await processInBatches(records, (rows) => {
    const [firstRow, ...laterRows] = rows;
    const row_number = firstRow.rowNumber;
    try {
      rows.forEach((row) => assertCellCount(table, row));
      importPlan.plans.push({
        row_number,
        plan: planRecord(buildRow(firstRow), laterRows.map(buildRow)),
      });
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      importPlan.errors.push({ row_number, code: error.code, message: error.message });
    }
  });
  return importPlan;
}
