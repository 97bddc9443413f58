import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../../../session/SessionContext';
import { buildPlaybackLinkRequest } from '../services/mediaRequests';

/** Returns a temporary URL that a video player can load without headers. */
export function useVideoUrl(mediaId: string): UseQueryResult<string> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['playback-link', mediaId],
    async queryFn() {
      const link = await api.readData(buildPlaybackLinkRequest(mediaId));
      return api.apiUrl + link.path;
    },
    // A new URL restarts playback and a stored one expires, so each mounted player requests one.
    staleTime: 'static',
    gcTime: 0,
    persister: undefined,
  });
}
