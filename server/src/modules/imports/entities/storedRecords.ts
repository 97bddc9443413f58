import { and, gt } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';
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
const ITEM_PAGE_SIZE = 500;

export interface StoredItem extends Pick<ItemRow, (typeof ITEM_COLUMN_NAMES)[number]> {
  /** The category's name. */
  category: string | null;
}

export function listStoredItems(context: TenantContext): Promise<StoredItem[]> {
  return context.database
    .select(STORED_ITEM_COLUMNS)
    .from(items)
    .leftJoin(categories, matchReference(items, items.category_id, categories))
    .where(matchTenant(context, items))
    .orderBy(items.name);
}

/** Pages by id, because mapping one result of 60,000 rows blocks the event loop. */
export async function* readStoredItemPages(context: TenantContext): AsyncGenerator<StoredItem[]> {
  let lastId: string | undefined;

  do {
    const page = await context.database
      .select(STORED_ITEM_COLUMNS)
      .from(items)
      .leftJoin(categories, matchReference(items, items.category_id, categories))
      .where(and(matchTenant(context, items), lastId ? gt(items.id, lastId) : undefined))
      .orderBy(items.id)
      .limit(ITEM_PAGE_SIZE);

    yield page;
    lastId = page.at(-1)?.id;
  } while (lastId);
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
  return context.database
    .select()
    .from(catalogueServices)
    .where(matchTenant(context, catalogueServices))
    .orderBy(catalogueServices.name);
}

export async function listStoredClients(
  context: TenantContext,
): Promise<(ClientRow & { vehicles: VehicleRow[] })[]> {
  const { database } = context;
  const clientRows = await database
    .select()
    .from(clients)
    .where(matchTenant(context, clients))
    .orderBy(clients.name);
  const vehicleRows = await database
    .select()
    .from(vehicles)
    .where(matchTenant(context, vehicles))
    .orderBy(vehicles.archived, vehicles.plate);

  const vehiclesByClientId = groupBy(vehicleRows, (vehicle) => vehicle.client_id);
  return clientRows.map((client) => ({ ...client, vehicles: vehiclesByClientId[client.id] ?? [] }));
}
