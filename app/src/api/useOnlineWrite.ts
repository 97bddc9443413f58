import type { WriteResponse } from '@domkrat/core/api/envelope';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useAsyncAction, type AsyncActionOptions } from '../common/useAsyncAction';
import { useSession } from '../session/SessionContext';
import type { OnlineWriteRequest } from '../sync/onlineWrites';

export interface OnlineWrite<Input = void, Data = unknown> {
  /** Resolves once the cache holds the change, or to null after reporting a failure. */
  sendWrite: (input: Input) => Promise<WriteResponse<Data> | null>;
  isSending: boolean;
}

/** Sends a write that needs a connection and moves no money. */
export function useOnlineWrite<Input = void, Data = unknown>(
  buildRequest: (input: Input) => OnlineWriteRequest<Data>,
  options?: AsyncActionOptions,
): OnlineWrite<Input, Data> {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction(options);
  const failedAttempt = useRef<{ requestText: string; idempotencyKey: string }>(null);

  function sendWrite(input: Input): Promise<WriteResponse<Data> | null> {
    return runAction(async () => {
      const request = buildRequest(input);

      // Repeating a failed request reuses its key, because the server may have committed it.
      const requestText = JSON.stringify(request);
      if (failedAttempt.current?.requestText !== requestText) {
        failedAttempt.current = { requestText, idempotencyKey: randomUUID() };
      }

      const response = await sync.sendOnlineWrite(request, failedAttempt.current.idempotencyKey);
      failedAttempt.current = null;
      return response;
    });
  }

  return { sendWrite, isSending: isRunning };
}
