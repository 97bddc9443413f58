import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { ApiClient } from '../api/createApiClient';
import { useRequiredContext } from '../common/useRequiredContext';
import type { SyncEngine } from '../sync/createSyncEngine';

/** Everything that belongs to one sign-in. */
export interface Session {
  employeeId: string;
  api: ApiClient;
  sync: SyncEngine;
  queryClient: QueryClient;
  /** Clears the tokens and the cache. The employee's outbox stays on the phone. */
  signOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
