import type { UnfittedPart } from '@domkrat/core/parts/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOnlineWrite, type OnlineWrite } from '../../../api/useOnlineWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import { buildKeepPartRequest, buildListUnfittedPartsRequest } from '../services/partRequests';

export function useUnfittedPartsQuery(): UseQueryResult<UnfittedPart[]> {
  return useServerQuery(buildListUnfittedPartsRequest());
}

export function useKeepPartWrite(): OnlineWrite<string> {
  return useOnlineWrite(buildKeepPartRequest);
}
