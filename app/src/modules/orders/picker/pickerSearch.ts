import type { LineKind, OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { orderBy, partition } from 'es-toolkit';
import { listRows, type Tables } from '../../../sync/tables';
import { searchCatalogue } from '../../catalogue/catalogueSearch';
import { searchItems } from '../../stock/itemSearch';
import {
  buildFreeTextEntry,
  buildPackageEntry,
  getItemEntry,
  getLineKey,
  getServiceEntry,
  type PickerEntry,
} from './pickerEntry';

export type PickerTables = Pick<Tables, 'services' | 'service_packages' | 'items'>;

interface Usage {
  lineCount: number;
  isUsedOnVehicle: boolean;
  latestLine: OrderLine;
}

/** Keyed by `getLineKey`. */
export type LineUsage = ReadonlyMap<string, Usage>;

export function countLineUsage(
  orders: readonly WorkOrder[],
  vehicleId: string | undefined,
): LineUsage {
  const usageByKey = new Map<string, Usage>();
  const countedOrders = orders.filter((order) => order.status !== 'cancelled');

  for (const order of orderBy(countedOrders, ['created_at'], ['desc'])) {
    for (const line of order.lines) {
      const key = getLineKey(line);
      const usage = usageByKey.get(key) ?? {
        lineCount: 0,
        isUsedOnVehicle: false,
        latestLine: line,
      };
      usage.lineCount += 1;
      usage.isUsedOnVehicle ||= order.vehicle_id === vehicleId;
      usageByKey.set(key, usage);
    }
  }
  return usageByKey;
}

export function isUsedOnVehicle(entry: PickerEntry, usage: LineUsage): boolean {
  return entry.lines.every((line) => usage.get(getLineKey(line))?.isUsedOnVehicle);
}

/** Lines do not record their package, so a package counts as often as its least used line. */
function countEntryUses(entry: PickerEntry, usage: LineUsage): number {
  return Math.min(...entry.lines.map((line) => usage.get(getLineKey(line))?.lineCount ?? 0));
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
    ...packages.map((servicePackage) => buildPackageEntry(servicePackage, tables)),
    ...services.map(getServiceEntry),
    ...freeTextLines.map(buildFreeTextEntry),
  ];
}

/** Orders the matches: this vehicle's previous entries, the shop's most used, the rest by name. */
export function searchPickerEntries(
  tables: PickerTables,
  usage: LineUsage,
  kind: LineKind,
  query: string,
): PickerEntry[] {
  const entries =
    kind === 'goods'
      ? searchItems(listRows(tables.items), query).map(getItemEntry)
      : searchCatalogue(listServiceEntries(tables, usage), query);

  const [usedEntries, unusedEntries] = partition(entries, (entry) =>
    entry.item ? usage.has(entry.id) : countEntryUses(entry, usage) > 0,
  );
  const rankedEntries = usedEntries.map((entry) => ({
    entry,
    isPrevious: isUsedOnVehicle(entry, usage),
    useCount: countEntryUses(entry, usage),
  }));

  return orderBy(rankedEntries, ['isPrevious', 'useCount'], ['desc', 'desc'])
    .map(({ entry }) => entry)
    .concat(unusedEntries);
}
