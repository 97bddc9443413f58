import type {
  Campaign,
  CampaignDetail,
  WinbackClient,
} from '@domkrat/core/marketing/winbackSchemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ServerList, useServerList, useServerQuery } from '../../../api/useServerQuery';
import {
  buildGetCampaignRequest,
  buildListCampaignsRequest,
  buildListWinbackClientsRequest,
} from '../services/marketingRequests';

export function useWinbackClientList(): ServerList<WinbackClient> {
  return useServerList(buildListWinbackClientsRequest());
}

export function useCampaignList(): ServerList<Campaign> {
  return useServerList(buildListCampaignsRequest());
}

export function useCampaignQuery(campaignId: string): UseQueryResult<CampaignDetail> {
  return useServerQuery(buildGetCampaignRequest(campaignId));
}
