import { and, isNotNull } from 'drizzle-orm';
import type { TenantContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { workOrders } from '../../../database/schema/orders';
import type { ImportRow } from './importer';
import type { OrderValues } from './readOrderRows';
import { normalizeKey } from './recordMatching';

/** Returns the `import_key` of the stored order that has `importKey` or the row's id. */
type ImportKeyFinder = (row: ImportRow, importKey: string) => string | null | undefined;

/** Uses only the values of the file, so that merging or editing a client does not change it. */
export function buildImportKey({ order_number, date, name, phones, vehicle }: OrderValues): string {
  const identifiers = order_number
    ? [order_number.replace(/^0+/, '')]
    : [name, phones[0], vehicle.plate || vehicle.vin];
  return normalizeKey([date, ...identifiers].join('|'));
}

export async function loadImportKeyFinder(context: TenantContext): Promise<ImportKeyFinder> {
  const storedOrders = await context.database
    .select({ id: workOrders.id, importKey: workOrders.import_key })
    .from(workOrders)
    .where(and(matchTenant(context, workOrders), isNotNull(workOrders.import_key)));
  const keysById = new Map(storedOrders.map(({ id, importKey }) => [id, importKey]));
  const storedKeys = new Set(keysById.values());

  return (row, importKey) =>
    storedKeys.has(importKey) ? importKey : keysById.get(row.readText('id'));
}
