import { listActiveIncomingCalls } from '@domkrat/core/telephony/calls';
import type { Call } from '@domkrat/core/telephony/schemas';
import { create } from 'zustand';
import { useNow } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';

// The overlay above the screens and the one inside a full-screen modal share this state.
const useDismissedCallStore = create<{ ids: string[] }>(() => ({ ids: [] }));

export function dismissCall(id: string): void {
  useDismissedCallStore.setState(({ ids }) => ({ ids: [...ids, id] }));
}

export function useIncomingCall(): Call | undefined {
  const activeCalls = listActiveIncomingCalls(useRows('calls'), useNow());
  const dismissedIds = useDismissedCallStore((state) => state.ids);

  return activeCalls.find(({ id }) => !dismissedIds.includes(id));
}
