import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { ApiClient } from '../api/createApiClient';
import { useRequiredContext } from '../common/useRequiredContext';
import type { SyncEngine } from '../sync/createSyncEngine';

/** Everything that belongs to one signed-in employee. */
export interface Session {
  employeeId: string;
  api: ApiClient;
  sync: SyncEngine;
  queryClient: QueryClient;
  /** Replaces this session. Its cache and outbox stay on the phone until the user returns. */
  switchOrganisation: (orgId: string) => Promise<void>;
  /** Clears the tokens and every organisation's cache. Each outbox stays on the phone. */
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
