import { MAX_NAME_LENGTH, nameSchema } from '@domkrat/core/common/fieldSchemas';
import type { ImportOptions, RowGroup, RowMessage } from '@domkrat/core/imports/schemas';
import { mapInBatches, processInBatches } from '../../../spreadsheets/processInBatches';
import { classifyRow, type RowKind } from './classifyRow';
import { findGroupRows, getGroupName } from './findGroupRows';
import { quoteCell } from './rowReader';
import { getRowLabel, type Table, type TableRow } from './tableRows';

const SKIP_REASONS: Record<Exclude<RowKind, 'record'>, string> = {
  header: 'повтор заголовка',
  numbering: 'номера столбцов',
  totals: 'строка итогов',
  group: 'считаем строку названием группы',
  comment: 'пояснение, а не запись',
};
const WAREHOUSE_PATTERN = /(?<!\p{L})(склад|магазин)(?!\p{L})/iu;

export interface RecordRow extends TableRow {
  /** The name of the nearest category row above. */
  groupName: string | undefined;
  isConfirmedRecord: boolean;
}

export interface Outline {
  recordRows: RecordRow[];
  groups: RowGroup[];
  /** One for each skipped row. */
  notices: RowMessage[];
}

function buildGroup(table: Table, row: TableRow, options: ImportOptions): RowGroup {
  const { category, warehouse } = table.layout.column_mapping;
  const name = getGroupName(table, row);
  const isWarehouse =
    WAREHOUSE_PATTERN.test(name) || (warehouse !== undefined && !!row.cells[warehouse]);
  const isCategory = category === undefined && !isWarehouse && nameSchema.safeParse(name).success;
  const override = options.group_overrides?.[row.rowNumber];

  return {
    row_number: row.rowNumber,
    name: override?.name ?? name.slice(0, MAX_NAME_LENGTH),
    role: override?.role ?? (isCategory ? 'category' : 'ignored'),
    row_count: 0,
  };
}

/** Separates the records of a table from its groups, totals and comments. */
export async function readOutline(table: Table, options: ImportOptions): Promise<Outline> {
  const hasCategories = options.entity_type === 'items';
  const rows = await mapInBatches(table.rows, (row) => ({
    ...row,
    kind: classifyRow(options.entity_type, table, row),
  }));
  const groupRows = hasCategories ? await findGroupRows(table, rows) : new Set();

  const outline: Outline = { recordRows: [], groups: [], notices: [] };
  let category: RowGroup | undefined;

  await processInBatches(rows, (row) => {
    const { rowNumber, cells } = row;
    const kind = groupRows.has(row) ? 'group' : row.kind;
    const group = hasCategories && kind === 'group' ? buildGroup(table, row, options) : undefined;
    if (group) outline.groups.push(group);
    if (group?.role === 'category') category = group;

    if (kind === 'record' || group?.role === 'record') {
      outline.recordRows.push({
        rowNumber,
        cells,
        groupName: category?.name,
        isConfirmedRecord: !!group,
      });
      if (category) category.row_count += 1;
    } else {
      const label = quoteCell(group?.name ?? getRowLabel(row));
      outline.notices.push({
        row_number: rowNumber,
        message: `Пропущено ${label}: ${SKIP_REASONS[kind]}`,
      });
    }
  });
  return outline;
}
