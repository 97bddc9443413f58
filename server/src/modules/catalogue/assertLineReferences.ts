import type { PackageLine } from '@domkrat/core/catalogue/schemas';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { listRowsByIds } from '../../database/rowsById';
import { catalogueServices } from '../../database/schema/catalogue';
import { items } from '../../database/schema/stock';
import { NotFoundError } from '../../errors';

/** Package lines are stored as JSON, so no foreign key checks their `service_id` and `item_id`. */
export async function assertLineReferences(
  context: TenantContext,
  lines: PackageLine[],
): Promise<void> {
  const serviceIds = compact(lines.map((line) => line.service_id));
  const itemIds = compact(lines.map((line) => line.item_id));
  const serviceRows = await listRowsByIds(context, catalogueServices, serviceIds);
  const itemRows = await listRowsByIds(context, items, itemIds);

  for (const line of lines) {
    if (line.kind === 'service' && !serviceRows.some(({ id }) => id === line.service_id)) {
      throw new NotFoundError('Service', line.service_id);
    }
    if (line.kind === 'goods' && !itemRows.some(({ id }) => id === line.item_id)) {
      throw new NotFoundError('Item', line.item_id);
    }
  }
}
