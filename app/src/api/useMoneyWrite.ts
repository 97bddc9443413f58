import type { WriteResponse } from '@domkrat/core/api/envelope';
import { useAsyncAction, type AsyncActionOptions } from '../common/useAsyncAction';
import { useSession } from '../session/SessionContext';
import type { OnlineWriteRequest } from '../sync/onlineWrites';
import type { UnconfirmedWrite } from '../sync/syncState';
import { useSyncState } from '../sync/useCache';

interface MoneyWriteDefinition<Input, Data> {
  /** Names the form, such as `payment:<order id>`. It is stored with an unconfirmed write. */
  scope: string;
  buildRequest: (input: Input) => OnlineWriteRequest<Data>;
  /** The text shown if the outcome stays unknown: `Оплата 2 000 ₽ по заказу № 12`. */
  describeWrite: (input: Input) => string;
  getChangeAmount?: (input: Input) => number;
}

export interface MoneyWriteState {
  isSending: boolean;
  /** While it is set, render `UnconfirmedWriteNotice` instead of the form. */
  unconfirmedWrite: UnconfirmedWrite | undefined;
}

export interface MoneyWrite<Input = void, Data = unknown> extends MoneyWriteState {
  /** Resolves once the cache holds the change, or to null after reporting a failure. */
  sendWrite: (input: Input) => Promise<WriteResponse<Data> | null>;
}

/** Sends a write that moves money. */
export function useMoneyWrite<Input = void, Data = unknown>(
  { scope, buildRequest, describeWrite, getChangeAmount }: MoneyWriteDefinition<Input, Data>,
  options?: AsyncActionOptions,
): MoneyWrite<Input, Data> {
  const { sync } = useSession();
  const { runAction, isRunning } = useAsyncAction(options);
  const unconfirmedWrite = useSyncState((state) =>
    state.unconfirmedWrites.find((write) => write.scope === scope),
  );

  function sendWrite(input: Input): Promise<WriteResponse<Data> | null> {
    return runAction(() =>
      sync.sendMoneyWrite({
        scope,
        request: buildRequest(input),
        description: describeWrite(input),
        changeAmount: getChangeAmount?.(input),
      }),
    );
  }

  return { sendWrite, isSending: isRunning, unconfirmedWrite };
}
