import { isUnchecked } from '@domkrat/core/inspections/checks';
import type { Inspection } from '@domkrat/core/inspections/schemas';
import { isOrderFinished } from '@domkrat/core/orders/orderStatus';
import { and, eq } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import type { TenantContext } from '../../context';
import { matchRows } from '../../database/conditions';
import { requireClientId } from '../../database/requireClientId';
import { findRowById } from '../../database/rowsById';
import { boardColumns } from '../../database/schema/board';
import type { VehicleRow } from '../../database/schema/clients';
import type { ReviewRow } from '../../database/schema/marketing';
import { mediaFiles } from '../../database/schema/media';
import type { OrderLineRow } from '../../database/schema/orders';
import type { RecommendationRow } from '../../database/schema/recommendations';
import { getClient, getVehicle } from '../clients/queries';
import { listOrderInspections } from '../inspections/queries';
import { listUnpricedLines } from '../orderLines/listUnpricedLines';
import type { LinkedOrder } from '../orderLinks/orderLinks';
import { listOrderLineRows } from '../orders/queries';
import { listOrderRecommendations } from '../recommendations/queries';
import { listMapListings, type MapListing } from '../reviews/mapLinks';
import { findOrderReview } from '../reviews/queries';
import { createOfferToken } from './offerTokens';

export type PageLine = Omit<OrderLineRow, 'cost' | 'mechanic_id' | 'mechanic_shares'>;
export type PageRecommendation = RecommendationRow & { offerToken: string };

export interface PageData extends LinkedOrder {
  vehicle: VehicleRow | null;
  isInIntake: boolean;
  hasMarketingConsent: boolean;
  lines: PageLine[];
  /** The elements of `lines` whose price of 0 is not final. */
  unpricedLines: PageLine[];
  recommendations: PageRecommendation[];
  inspections: Inspection[];
  review: Pick<ReviewRow, 'rating' | 'text'> | undefined;
  mapListings: MapListing[];
}

/** The page shows an inspection from its first mark. */
export async function listPageInspections({ context, order }: LinkedOrder): Promise<Inspection[]> {
  const inspections = await listOrderInspections(context, order);
  return inspections.filter(({ checks }) => !checks.every(isUnchecked));
}

/** A photo's id is stored before the phone has uploaded its file. */
export async function listUploadedPhotoIds(
  context: TenantContext,
  recommendations: RecommendationRow[],
  inspections: Inspection[],
): Promise<string[]> {
  const checks = inspections.flatMap((inspection) => inspection.checks);
  const photoIds = [...recommendations, ...checks].flatMap(({ photos }) => photos);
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
  const client = await getClient(context, requireClientId(order));
  const column = order.column_id ? await findRowById(context, boardColumns, order.column_id) : null;
  const vehicle = order.vehicle_id ? await getVehicle(context, order.vehicle_id) : null;
  const lines = await listOrderLineRows(context, order.id);
  const recommendations = await listOrderRecommendations(context, order.id);
  const review = order.status === 'closed' ? await findOrderReview(context, order.id) : undefined;
  const inspections = await listPageInspections(link);
  const photoIds = await listUploadedPhotoIds(context, recommendations, inspections);

  return {
    ...link,
    isInIntake: order.status === 'open' && column?.system_status === 'intake',
    vehicle,
    hasMarketingConsent: client.marketing_consent_at !== null,
    lines,
    unpricedLines: isOrderFinished(order) ? [] : await listUnpricedLines(context, lines),
    recommendations: recommendations.map((row) => ({
      ...row,
      photos: intersection(row.photos, photoIds),
      offerToken: createOfferToken(context.services, {
        recommendation_id: row.id,
        offer: row.offer,
      }),
    })),
    inspections: inspections.map((inspection) => ({
      ...inspection,
      checks: inspection.checks.map((check) => ({
        ...check,
        photos: intersection(check.photos, photoIds),
      })),
    })),
    review,
    mapListings: review ? await listMapListings(context) : [],
  };
}
