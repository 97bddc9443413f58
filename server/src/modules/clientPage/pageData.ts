import { and, eq } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import type { VehicleRow } from '../../database/schema/clients';
import type { ReviewRow } from '../../database/schema/marketing';
import { mediaFiles } from '../../database/schema/media';
import type { OrderLineRow } from '../../database/schema/orders';
import type { RecommendationRow } from '../../database/schema/recommendations';
import { getClient, getVehicle } from '../clients/queries';
import { listMapListings, type MapListing } from '../marketing/mapLinks';
import { findOrderReview } from '../marketing/reviewQueries';
import { listOrderLineRows } from '../orders/queries';
import { listOrderRecommendations } from '../recommendations/queries';
import { createOfferToken } from './offerTokens';
import type { LinkedOrder } from './orderLinks';

export type PageLine = Omit<OrderLineRow, 'cost' | 'mechanic_id'>;
export type PageRecommendation = RecommendationRow & { offerToken: string };

export interface PageData extends LinkedOrder {
  vehicle: VehicleRow;
  hasMarketingConsent: boolean;
  lines: PageLine[];
  recommendations: PageRecommendation[];
  review: Pick<ReviewRow, 'rating' | 'text'> | undefined;
  mapListings: MapListing[];
}

/** A photo's id is stored before the phone has uploaded its file. */
export async function listUploadedPhotoIds(
  context: TenantContext,
  recommendations: RecommendationRow[],
): Promise<string[]> {
  const photoIds = recommendations.flatMap((recommendation) => recommendation.photos);
  if (photoIds.length === 0) {
    return [];
  }

  const files = await context.database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(and(matchRows(context, mediaFiles, photoIds), eq(mediaFiles.kind, 'photo')));
  return files.map((file) => file.id);
}

export async function loadPageData(link: LinkedOrder): Promise<PageData> {
  const { context, order } = link;
  const [client, vehicle, lines, recommendations, review] = await Promise.all([
    getClient(context, order.client_id),
    getVehicle(context, order.vehicle_id),
    listOrderLineRows(context, order.id),
    listOrderRecommendations(context, order.id),
    order.status === 'closed' ? findOrderReview(context, order.id) : undefined,
  ]);
  const photoIds = await listUploadedPhotoIds(context, recommendations);

  return {
    ...link,
    vehicle,
    hasMarketingConsent: client.marketing_consent_at !== null,
    lines,
    recommendations: recommendations.map((row) => ({
      ...row,
      photos: intersection(row.photos, photoIds),
      offerToken: createOfferToken(context.services, {
        recommendation_id: row.id,
        offer: row.offer,
      }),
    })),
    review,
    mapListings: review ? await listMapListings(context) : [],
  };
}
