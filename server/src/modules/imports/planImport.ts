import { nameSchema } from '@domkrat/core/common/fieldSchemas';
import { RowRejection } from '@domkrat/core/imports/RowRejection';
import type { ImportOptions, ImportResult } from '@domkrat/core/imports/schemas';
import { compact, mapValues } from 'es-toolkit';
import type { RowPlanner } from './entities/importer';
import { createImportReport } from './importReport';
import { processInBatches } from './processInBatches';
import { classifyRow, type RowKind } from './table/classifyRow';
import { isFilledCell, type Table, type TableRow } from './table/readTable';
import { prepareFieldReaders, quoteCell } from './table/rowReader';

const SKIP_REASONS: Record<Exclude<RowKind, 'record'>, string> = {
  header: 'повтор заголовка',
  totals: 'строка итогов',
  group: 'заполнена одна ячейка, считаем её названием группы',
  comment: 'пояснение, а не запись',
};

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

/** Decides what each row creates or changes, and writes nothing. */
export async function planImport<Write>(
  table: Table,
  options: ImportOptions,
  planRow: RowPlanner<Write>,
): Promise<{ result: ImportResult; writes: Write[] }> {
  const createFieldReader = prepareFieldReaders(table, options);
  const { columns, column_mapping } = table.layout;
  const columnTitles = mapValues(column_mapping, (index) => columns[index]?.title);
  const report = createImportReport();
  const writes: Write[] = [];
  let groupTitle: string | undefined;

  function planTableRow(row: TableRow): void {
    const { rowNumber } = row;
    const { kind, label } = classifyRow(options.entity_type, table, row);

    if (kind === 'group' && table.layout.column_mapping.category === undefined) {
      groupTitle = nameSchema.safeParse(label).data;
    }
    if (kind !== 'record') {
      report.addNotice(rowNumber, `Пропущено ${quoteCell(label)}: ${SKIP_REASONS[kind]}`);
      return;
    }

    assertCellCount(table, row);
    const plan = planRow({
      rowNumber,
      groupTitle,
      columnTitles,
      readField: createFieldReader(row),
    });
    report.addPlan(rowNumber, plan);
    compact(plan.notices ?? []).forEach((message) => report.addNotice(rowNumber, message));
    if (Object.keys(plan.values).length > 0) writes.push(plan.write);
  }

  await processInBatches(table.rows, (row) => {
    try {
      planTableRow(row);
    } catch (error) {
      if (!(error instanceof RowRejection)) throw error;
      report.addRejection(row.rowNumber, error);
    }
  });
  return { result: { ...table.layout, ...report.buildSummary() }, writes };
}
