import { useCallback } from 'react';
import { useSession } from '../session/SessionContext';
import { showToast } from '../stores/toastStore';
import type { OperationDefinition } from './operation';

export type EnqueueOperation = <Payload>(
  definition: OperationDefinition<Payload>,
  payload: NoInfer<Payload>,
) => Promise<boolean>;

/** The returned function resolves to false, after showing a toast, when the edit was not stored. */
export function useEnqueueOperation(): EnqueueOperation {
  const { sync } = useSession();

  return useCallback(
    async (definition, payload) => {
      try {
        await sync.enqueueOperation(definition, payload);
        return true;
      } catch {
        showToast('error', 'Не удалось сохранить', 'Освободите память телефона и повторите.');
        return false;
      }
    },
    [sync],
  );
}

export type OfflineWrite<Payload> = (payload: Payload) => Promise<boolean>;

/** `useEnqueueOperation` for one kind of operation. */
export function useOfflineWrite<Payload>(
  definition: OperationDefinition<Payload>,
): OfflineWrite<Payload> {
  const enqueueOperation = useEnqueueOperation();

  return useCallback(
    (payload) => enqueueOperation(definition, payload),
    [enqueueOperation, definition],
  );
}
