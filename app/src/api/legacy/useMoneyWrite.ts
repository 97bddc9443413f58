import type { WriteResponse } from '@domkrat/core/api/envelope';
import { useAsyncAction, type AsyncActionOptions } from '../../common/useAsyncAction';
import { useSession } from '../../session/SessionContext';
import type { OnlineWriteRequest } from '../../sync/onlineWrites';
import type { UnconfirmedWrite } from '../../sync/syncState';
import { useSyncState } from '../../sync/useCache';

export interface MoneyWrite<Data> {
  /** `description` is shown if the outcome stays unknown: `Оплата 2 000 ₽ по заказу № 12`. */
  sendWrite: (
    request: OnlineWriteRequest,
    description: string,
  ) => Promise<WriteResponse<Data> | null>;
  isSending: boolean;
  /** While it is set, render `UnconfirmedWriteNotice` instead of the form. */
  unconfirmedWrite: UnconfirmedWrite | undefined;
}

/** Sends a write that moves money. `scope` names the form, such as `payment:<order id>`. */
export function useMoneyWrite<Data = unknown>(
  scope: string,
  options?: AsyncActionOptions,
): MoneyWrite<Data> {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction(options);
  const unconfirmedWrite = useSyncState((state) =>
    state.unconfirmedWrites.find((write) => write.scope === scope),
  );

  return {
    sendWrite: (request, description) =>
      runAction(() =>
        sync.sendMoneyWrite<Data>({
          scope,
          request: { ...request, responseType: undefined },
          description,
        }),
      ),
    isSending: isRunning,
    unconfirmedWrite,
  };
}
