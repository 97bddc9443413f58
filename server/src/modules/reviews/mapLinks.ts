import { MAP_SERVICES, REVIEW_SOURCE_LABELS, type MapLinks } from '@domkrat/core/marketing/schemas';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { mapLinks } from '../../database/schema/marketing';

export interface MapListing {
  label: string;
  url: string;
}

export async function getMapLinks(context: TenantContext): Promise<MapLinks> {
  const [links] = await context.database
    .select()
    .from(mapLinks)
    .where(matchTenant(context, mapLinks));
  return links ?? { yandex: '', two_gis: '', google: '' };
}

/** Returns the links to offer to a reviewer, whatever the rating. */
export async function listMapListings(context: TenantContext): Promise<MapListing[]> {
  const links = await getMapLinks(context);

  return MAP_SERVICES.filter((service) => links[service] !== '').map((service) => ({
    label: REVIEW_SOURCE_LABELS[service],
    url: links[service],
  }));
}

export async function saveMapLinks(
  { database, organisation }: TenantWriteContext,
  links: MapLinks,
): Promise<string> {
  await database
    .insert(mapLinks)
    .values({ ...links, org_id: organisation.id })
    .onConflictDoUpdate({ target: mapLinks.org_id, set: links });
  return organisation.id;
}
