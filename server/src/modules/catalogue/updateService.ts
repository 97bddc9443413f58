import type { UpdateServiceInput } from '@domkrat/core/catalogue/schemas';
import type { TenantWriteContext } from '../../context';
import { matchRow } from '../../database/conditions';
import { catalogueServices } from '../../database/schema/catalogue';
import { mergePatch } from '../../writes/mergePatch';
import { getServiceRow } from './queries';

export async function updateService(
  context: TenantWriteContext,
  id: string,
  patch: UpdateServiceInput,
): Promise<string> {
  const service = await getServiceRow(context, id);
  const changes = mergePatch(context, 'services', service, patch);
  const earlierPrices = [...service.earlier_prices];

  if (changes.price !== undefined && changes.price !== service.price) {
    earlierPrices.unshift({ price: service.price, replaced_at: context.now });
    context.auditEvents.push({
      action: 'service.repriced',
      entity_id: id,
      details: { name: service.name, previous_price: service.price, price: changes.price },
    });
  }

  await context.database
    .update(catalogueServices)
    .set({ ...changes, earlier_prices: earlierPrices })
    .where(matchRow(context, catalogueServices, id));
  return id;
}
