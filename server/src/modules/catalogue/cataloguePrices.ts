import { and, eq } from 'drizzle-orm';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { findRowById } from '../../database/rowsById';
import { items, priceChanges } from '../../database/schema/stock';
import { getServiceRow } from './queries';

async function isServicePrice(
  context: TenantContext,
  serviceId: string,
  price: number,
): Promise<boolean> {
  const service = await getServiceRow(context, serviceId);
  return [service, ...service.earlier_prices].some((entry) => entry.price === price);
}

async function isItemPrice(
  context: TenantContext,
  itemId: string,
  price: number,
): Promise<boolean> {
  const item = await findRowById(context, items, itemId);
  if (item?.price === price) {
    return true;
  }

  const changeCount = await context.database.$count(
    priceChanges,
    and(
      matchTenant(context, priceChanges),
      eq(priceChanges.item_id, itemId),
      eq(priceChanges.price, price),
    ),
  );
  return changeCount > 0;
}

/** True when `price` is the current or an earlier price of the service or item. */
export function isCataloguePrice(
  context: TenantContext,
  entry: { service_id: string } | { item_id: string },
  price: number,
): Promise<boolean> {
  return 'service_id' in entry
    ? isServicePrice(context, entry.service_id, price)
    : isItemPrice(context, entry.item_id, price);
}
