import type { Service, ServicePackage } from '@domkrat/core/catalogue/schemas';
import { getDefaultServiceQty, isHourlyService } from '@domkrat/core/catalogue/serviceQuantity';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { memoizeByReference } from '@domkrat/core/common/memoizeByReference';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { OrderLineSummary } from '@domkrat/core/orders/schemas';
import { calculateOrderTotal } from '@domkrat/core/orders/totals';
import type { Item } from '@domkrat/core/stock/schemas';
import { findLineEntry, type CatalogueTables } from './packageLines';

/** A row of the picker. One tap on it adds its `lines` to the order. */
export interface PickerEntry {
  id: string;
  name: string;
  detail: string;
  lines: NewLine[];
  item?: Item;
  /** The archived services and items of a package, which `lines` omits. */
  skippedNames?: string[];
}

/** Identifies what a line sells: its item, its service or, for free text, its name. */
export function getLineKey({
  kind,
  item_id,
  service_id,
  name,
}: Pick<NewLine, 'kind' | 'item_id' | 'service_id' | 'name'>): string {
  return item_id ?? service_id ?? `${kind}:${name.toLowerCase()}`;
}

export function calculateNewLinesTotal(lines: readonly NewLine[]): number {
  return calculateOrderTotal(lines.map((line) => ({ discount_pct: 0, ...line })));
}

function buildServiceLine({ id, name, unit, price }: Service, qty: number): NewLine {
  return { kind: 'service', service_id: id, name, unit, price, qty };
}

function buildItemLine({ id, name, unit, price }: Item, qty: number): NewLine {
  return { kind: 'goods', item_id: id, name, unit, price, qty };
}

export const getItemEntry = memoizeByReference((item: Item): PickerEntry => ({
  id: item.id,
  name: item.name,
  detail: joinDetails([item.sku, item.manufacturer]),
  lines: [buildItemLine(item, 1)],
  item,
}));

/** A service that is priced by the hour is added with its labour hours as the quantity. */
export const getServiceEntry = memoizeByReference((service: Service): PickerEntry => {
  const isHourly = isHourlyService(service);
  const qty = getDefaultServiceQty(service);

  return {
    id: service.id,
    name: service.name,
    detail: isHourly ? `${formatQuantity(qty, 'hour')} × ${formatMoney(service.price)}` : '',
    lines: [buildServiceLine(service, qty)],
  };
});

export function buildPackageEntry(
  servicePackage: ServicePackage,
  tables: CatalogueTables,
): PickerEntry {
  const sources = servicePackage.lines.map((line) => findLineEntry(line, tables));
  const lines = servicePackage.lines.flatMap((line) => {
    if (line.kind === 'service') {
      const service = tables.services.get(line.service_id);
      return service && !service.archived ? buildServiceLine(service, line.qty) : [];
    }
    const item = tables.items.get(line.item_id);
    return item && !item.archived ? buildItemLine(item, line.qty) : [];
  });

  return {
    id: servicePackage.id,
    name: servicePackage.name,
    detail: `Комплекс: ${lines.map((line) => line.name).join(', ')}`,
    lines,
    skippedNames: sources.flatMap((source) => (source?.archived ? source.name : [])),
  };
}

/** Offers `qty` of an item, at its current price. */
export function buildRepeatedItemEntry(item: Item, qty: number): PickerEntry {
  return { ...getItemEntry(item), lines: [buildItemLine(item, qty)] };
}

/** Offers a free-text service of an earlier order again. */
export function buildFreeTextEntry({
  kind,
  name,
  unit,
  price,
}: Pick<OrderLineSummary, 'kind' | 'name' | 'unit' | 'price'>): PickerEntry {
  const line = { kind, name, unit, price, qty: 1 };
  return { id: getLineKey(line), name, detail: 'Не из прайса', lines: [line] };
}
