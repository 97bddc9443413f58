import { createQueryMatcher } from '@domkrat/core/common/search';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { LineKind, OrderLineSummary, OrderSummary } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { compact, isEqual, uniqBy } from 'es-toolkit';
import {
  diffRows,
  createIncrementalSelector,
  type PreviousCall,
} from '../../../common/createIncrementalSelector';
import { sortByName } from '../../../common/sortByName';
import { sortByNewest } from '../../../common/sortByNewest';
import { forEachInSteps, runSteps, type Steps } from '../../../common/steps';
import { listRows, type Table, type Tables } from '../../../sync/tables';
import { getItemSearchKey, searchItems } from '../../stock/model/itemSearch';
import { searchCatalogue } from './catalogueSearch';
import {
  buildFreeTextEntry,
  buildPackageEntry,
  getItemEntry,
  getLineKey,
  getServiceEntry,
  type PickerEntry,
} from './pickerEntry';

/** Larger than any line count, so that a vehicle's previous entries come first. */
const VEHICLE_RANK_OFFSET = 1_000_000;

/** The newest orders that rank the entries. All of a large shop's exceed the target for a pause. */
const RANKED_ORDER_COUNT = 1000;

export const PICKER_PAGE_SIZE = 200;

export type PickerTables = Pick<Tables, 'services' | 'service_packages' | 'items'>;

interface Ranking {
  lineCount: number;
  isUsedOnVehicle: boolean;
  /** True for a part that the vehicle had with a service of the current order. */
  isUsedWithService?: boolean;
}

interface Usage extends Ranking {
  latestLine: OrderLineSummary;
  /** For a service: the stock parts of the vehicle's latest order that had both. */
  partLines?: OrderLineSummary[];
}

/** Keyed by `getLineKey`. */
export type LineUsage = ReadonlyMap<string, Usage>;

interface GoodsSearch {
  items: readonly Item[];
  usage: LineUsage;
  query: string;
}

/** `currentLines` are those of the order for which the picker is open. */
export function countLineUsage(
  orders: readonly OrderSummary[],
  vehicleId: string | undefined,
  currentLines: readonly OrderLineSummary[] = [],
): LineUsage {
  const usageByKey = new Map<string, Usage>();
  const creationTimes = orders.map((order) => order.created_at).sort();
  const earliestTime = creationTimes.at(-RANKED_ORDER_COUNT) ?? '';
  const countedOrders = orders.filter(
    (order) =>
      (order.created_at >= earliestTime || order.vehicle_id === vehicleId) &&
      order.status !== 'cancelled',
  );

  for (const order of sortByNewest(countedOrders)) {
    for (const line of order.lines) {
      const key = getLineKey(line);
      const usage: Usage = usageByKey.get(key) ?? {
        lineCount: 0,
        isUsedOnVehicle: false,
        latestLine: line,
      };
      usage.lineCount += 1;
      usage.isUsedOnVehicle ||= order.vehicle_id === vehicleId;
      if (line.kind === 'service' && order.vehicle_id === vehicleId && !usage.partLines?.length) {
        usage.partLines = order.lines.filter(({ item_id }) => item_id);
      }
      usageByKey.set(key, usage);
    }
  }

  for (const partLine of listPreviousParts(currentLines, usageByKey)) {
    const usage = usageByKey.get(getLineKey(partLine));
    if (usage) usage.isUsedWithService = true;
  }
  return usageByKey;
}

/** Returns the parts that the vehicle had with the services among `lines`. */
export function listPreviousParts(
  lines: readonly (NewLine | OrderLineSummary)[],
  usage: LineUsage,
): OrderLineSummary[] {
  return uniqBy(
    lines.flatMap((line) => usage.get(getLineKey(line))?.partLines ?? []),
    getLineKey,
  );
}

export function isUsedOnVehicle(entry: PickerEntry, usage: LineUsage): boolean {
  return entry.lines.every((line) => usage.get(getLineKey(line))?.isUsedOnVehicle);
}

/** Lines do not record their package, so a package counts as often as its least used line. */
function getEntryUsage(entry: PickerEntry, usage: LineUsage): Ranking {
  return {
    lineCount: Math.min(...entry.lines.map((line) => usage.get(getLineKey(line))?.lineCount ?? 0)),
    isUsedOnVehicle: isUsedOnVehicle(entry, usage),
  };
}

function calculateRank({ lineCount, isUsedOnVehicle, isUsedWithService }: Ranking): number {
  return lineCount + compact([isUsedOnVehicle, isUsedWithService]).length * VEHICLE_RANK_OFFSET;
}

/** There are few distinct ranks, so grouping the rows is faster than sorting them. */
function* sortByUsage<Row>(rows: Row[], getUsage: (row: Row) => Ranking | undefined): Steps<Row[]> {
  const rowsByRank = new Map<number, Row[]>();

  yield* forEachInSteps(rows, (row) => {
    const usage = getUsage(row);
    const rank = usage ? calculateRank(usage) : 0;
    const rankRows = rowsByRank.get(rank);
    if (rankRows) {
      rankRows.push(row);
    } else {
      rowsByRank.set(rank, [row]);
    }
  });

  return Array.from(rowsByRank)
    .sort(([firstRank], [secondRank]) => secondRank - firstRank)
    .reduce<Row[]>((sortedRows, [, rankRows]) => sortedRows.concat(rankRows), []);
}

function listServiceEntries(tables: PickerTables, usage: LineUsage): PickerEntry[] {
  const packages = listRows(tables.service_packages).filter(({ archived }) => !archived);
  const services = listRows(tables.services).filter(({ archived }) => !archived);

  const serviceNames = new Set(services.map(({ name }) => name.toLowerCase()));
  const freeTextLines = Array.from(usage.values(), ({ latestLine }) => latestLine).filter(
    (line) =>
      line.kind === 'service' && !line.service_id && !serviceNames.has(line.name.toLowerCase()),
  );

  return [
    ...packages
      .map((servicePackage) => buildPackageEntry(servicePackage, tables))
      .filter((entry) => entry.lines.length > 0),
    ...services.map(getServiceEntry),
    ...freeTextLines.map(buildFreeTextEntry),
  ];
}

function rankItems({ items, usage, query }: GoodsSearch): Steps<Item[]> {
  const matchesQuery = createQueryMatcher(query);
  const matches = items.filter((item) => !item.archived && matchesQuery(getItemSearchKey(item)));
  return sortByUsage(sortByName(matches), (item) => usage.get(item.id));
}

/** Returns the values that decide whether an item is listed and at which index. */
function getListingFields(item: Item): unknown[] {
  return [item.id, item.name, item.archived, getItemSearchKey(item)];
}

/** Each pick changes an item's stock, which replaces that item and moves no other. */
function updateRankedItems(
  { items, usage, query }: GoodsSearch,
  { source, result }: PreviousCall<GoodsSearch, Item[]>,
): Item[] | null {
  const changes = usage === source.usage && query === source.query && diffRows(source.items, items);
  if (!changes) {
    return null;
  }

  const { removedRows, addedRows } = changes;
  if (!isEqual(removedRows.map(getListingFields), addedRows.map(getListingFields))) {
    return null;
  }

  const rankedItems = result.slice();
  removedRows.forEach((oldItem, changeIndex) => {
    const itemIndex = rankedItems.indexOf(oldItem);
    if (itemIndex !== -1) {
      rankedItems[itemIndex] = addedRows[changeIndex] as Item;
    }
  });
  return rankedItems;
}

/** Incremental: ranking 3,000 used items again after each pick would approach an edit's target. */
const getRankedItemsInSteps = createIncrementalSelector(rankItems, updateRankedItems);

/** Only the used items are ranked, because visiting all of a large shop's delays the opening. */
function searchGoods(
  items: Table<'items'>,
  usage: LineUsage,
  query: string,
  limit: number,
): Item[] {
  const usedItems = compact(Array.from(usage.keys(), (lineKey) => items.get(lineKey)));
  const rankedItems = runSteps(getRankedItemsInSteps({ items: usedItems, usage, query }));
  const otherItems = searchItems(listRows(items), query)
    .slice(0, limit)
    .filter((item) => !usage.has(item.id));

  return [...rankedItems, ...otherItems].slice(0, limit);
}

/**
 * Returns the first `limit` matches: this vehicle's previous entries, the shop's most used, and the
 * rest by name.
 */
export function searchPickerEntries(
  tables: PickerTables,
  usage: LineUsage,
  kind: LineKind,
  query: string,
  limit = PICKER_PAGE_SIZE,
): PickerEntry[] {
  if (kind === 'goods') {
    return searchGoods(tables.items, usage, query, limit).map(getItemEntry);
  }

  const entries = searchCatalogue(listServiceEntries(tables, usage), query);
  return runSteps(sortByUsage(entries, (entry) => getEntryUsage(entry, usage))).slice(0, limit);
}
