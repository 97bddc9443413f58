import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { compact, groupBy, pick } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchAny, matchReference, matchTenant } from '../../../database/conditions';
import { catalogueServices, type ServiceRow } from '../../../database/schema/catalogue';
import {
  clients,
  vehicles,
  type ClientRow,
  type VehicleRow,
} from '../../../database/schema/clients';
import { categories, items, stockMovements, type ItemRow } from '../../../database/schema/stock';
import { suppliers, type SupplierRow } from '../../../database/schema/suppliers';
import { mapInBatches } from '../../../spreadsheets/processInBatches';

const ITEM_COLUMN_NAMES = [
  'id',
  'name',
  'sku',
  'barcode',
  'manufacturer',
  'storage_location',
  'unit',
  'qty',
  'min_qty',
  'price',
  'cost',
  'archived',
] as const;
const STORED_ITEM_COLUMNS = { ...pick(items, ITEM_COLUMN_NAMES), category: categories.name };
const PAGE_SIZE = 500;

export type StoredItem = Pick<ItemRow, (typeof ITEM_COLUMN_NAMES)[number]> & {
  /** The category's name. */
  category: string | null;
};

type RecordTable = typeof items | typeof catalogueServices | typeof clients | typeof vehicles;

type RowSelector<Row> = (condition: SQL | undefined) => {
  orderBy(column: PgColumn): { limit(rowCount: number): Promise<Row[]> };
};

/** Pages by id, because mapping one result of 60,000 rows blocks the event loop. */
async function* readPages<Row extends { id: string }>(
  context: TenantContext,
  table: RecordTable,
  selectRows: RowSelector<Row>,
): AsyncGenerator<Row[]> {
  let lastId: string | undefined;

  do {
    const condition = and(matchTenant(context, table), lastId ? gt(table.id, lastId) : undefined);
    const page = await selectRows(condition).orderBy(table.id).limit(PAGE_SIZE);

    yield page;
    lastId = page.at(-1)?.id;
  } while (lastId);
}

/** The ids are sorted by the database, which knows the collation, and arrive as one row. */
async function listInPages<Row extends { id: string }>(
  context: TenantContext,
  table: RecordTable,
  sortColumns: PgColumn[],
  selectRows: RowSelector<Row>,
): Promise<Row[]> {
  const order = sql.join(sortColumns, sql`, `);
  const [sorted] = await context.database
    .select({ ids: sql<string[] | null>`json_agg(${table.id} order by ${order})` })
    .from(table)
    .where(matchTenant(context, table));

  const rowsById = new Map<string, Row>();
  for await (const page of readPages(context, table, selectRows)) {
    page.forEach((row) => rowsById.set(row.id, row));
  }
  return compact(await mapInBatches(sorted?.ids ?? [], (id) => rowsById.get(id)));
}

function createItemSelector({ database }: TenantContext): RowSelector<StoredItem> {
  return (condition) =>
    database
      .select(STORED_ITEM_COLUMNS)
      .from(items)
      .leftJoin(categories, matchReference(items, items.category_id, categories))
      .where(condition);
}

export function listStoredItems(context: TenantContext): Promise<StoredItem[]> {
  return listInPages(context, items, [items.name], createItemSelector(context));
}

export function readStoredItemPages(context: TenantContext): AsyncGenerator<StoredItem[]> {
  return readPages(context, items, createItemSelector(context));
}

/** Without `itemIds`, checks every item. */
export async function listItemIdsWithMovements(
  context: TenantContext,
  itemIds?: string[],
): Promise<Set<string>> {
  const rows = await context.database
    .selectDistinct({ id: stockMovements.item_id })
    .from(stockMovements)
    .where(
      and(
        matchTenant(context, stockMovements),
        itemIds && matchAny(stockMovements.item_id, itemIds),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}

export function listStoredServices(context: TenantContext): Promise<ServiceRow[]> {
  return listInPages<ServiceRow>(
    context,
    catalogueServices,
    [catalogueServices.name],
    (condition) => context.database.select().from(catalogueServices).where(condition),
  );
}

export async function listStoredClients(
  context: TenantContext,
): Promise<(ClientRow & { vehicles: VehicleRow[] })[]> {
  const { database } = context;
  const clientRows = await listInPages<ClientRow>(context, clients, [clients.name], (condition) =>
    database.select().from(clients).where(condition),
  );
  const vehicleRows = await listInPages<VehicleRow>(
    context,
    vehicles,
    [vehicles.archived, vehicles.plate],
    (condition) => database.select().from(vehicles).where(condition),
  );

  const vehiclesByClientId = groupBy(vehicleRows, (vehicle) => vehicle.client_id);
  return clientRows.map((client) => ({ ...client, vehicles: vehiclesByClientId[client.id] ?? [] }));
}

export function listStoredSuppliers(context: TenantContext): Promise<SupplierRow[]> {
  return context.database
    .select()
    .from(suppliers)
    .where(matchTenant(context, suppliers))
    .orderBy(suppliers.name);
}
