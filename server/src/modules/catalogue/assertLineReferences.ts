import type { PackageLine } from '@domkrat/core/catalogue/schemas';
import { compact } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { NotFoundError } from '../../errors';
import { listItemRowsByIds } from '../stock/queries';
import { listServiceRowsByIds } from './queries';

/** Package lines are stored as JSON, so no foreign key checks their `service_id` and `item_id`. */
export async function assertLineReferences(
  context: TenantContext,
  lines: PackageLine[],
): Promise<void> {
  const services = await listServiceRowsByIds(
    context,
    compact(lines.map((line) => line.service_id)),
  );
  const items = await listItemRowsByIds(context, compact(lines.map((line) => line.item_id)));

  for (const line of lines) {
    if (line.kind === 'service' && !services.some(({ id }) => id === line.service_id)) {
      throw new NotFoundError('Service', line.service_id);
    }
    if (line.kind === 'goods' && !items.some(({ id }) => id === line.item_id)) {
      throw new NotFoundError('Item', line.item_id);
    }
  }
}
