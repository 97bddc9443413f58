import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useSession } from '../../../session/SessionContext';
import { startWriteReporting } from '../services/startWriteReporting';
import { useOpenShift } from './useOpenShift';

export function useWriteReporting(): void {
  const { api, sync } = useSession();
  const shiftId = useOpenShift()?.id;

  useEffect(() => {
    if (!shiftId) return undefined;

    return startWriteReporting(sync.store, shiftId, (request) =>
      api.sendWrite(request, randomUUID()),
    );
  }, [api, sync, shiftId]);
}
