import type { Campaign, CampaignTemplate } from '@domkrat/core/marketing/winbackSchemas';
import { type OnlineWrite, useOnlineWrite } from '../../../api/useOnlineWrite';
import {
  buildCreateCampaignRequest,
  buildMarkHandledRequest,
  buildSaveWinbackDaysRequest,
} from '../services/marketingRequests';

export function useHandleReviewWrite(reviewId: string): OnlineWrite<{ note: string }> {
  return useOnlineWrite(({ note }) => buildMarkHandledRequest(reviewId, note));
}

export function useWinbackDaysWrite(): OnlineWrite<{ winback_days: number }> {
  return useOnlineWrite(({ winback_days }) => buildSaveWinbackDaysRequest(winback_days));
}

export function useCreateCampaignWrite(
  template: CampaignTemplate,
): OnlineWrite<string[], Campaign> {
  return useOnlineWrite((clientIds) => buildCreateCampaignRequest(template, clientIds));
}
