import type { PackageLine, Service } from '@domkrat/core/catalogue/schemas';
import { multiplyAmount } from '@domkrat/core/common/money';
import type { LineKind } from '@domkrat/core/orders/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import { sumBy } from 'es-toolkit';
import type { Tables } from '../../../sync/tables';

export type CatalogueTables = Pick<Tables, 'services' | 'items'>;

export function findLineEntry(
  line: PackageLine,
  { services, items }: CatalogueTables,
): Service | Item | undefined {
  return line.kind === 'service' ? services.get(line.service_id) : items.get(line.item_id);
}

export function buildPackageLine(kind: LineKind, entryId: string): PackageLine {
  return kind === 'service'
    ? { kind, service_id: entryId, item_id: null, qty: 1 }
    : { kind, service_id: null, item_id: entryId, qty: 1 };
}

/** Sums the lines at the current prices of their services and items. */
export function calculatePackageTotal(
  lines: readonly PackageLine[],
  tables: CatalogueTables,
): number {
  return sumBy(lines, (line) => multiplyAmount(findLineEntry(line, tables)?.price ?? 0, line.qty));
}
