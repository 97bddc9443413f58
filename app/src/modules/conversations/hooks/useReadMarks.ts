import { useIsFocused } from '@react-navigation/native';
import { intersectionBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useRows } from '../../../sync/useCache';
import { useOfflineWrite } from '../../../sync/useEnqueueOperation';
import { listUnreadMessages } from '../../messages/model/unreadMessages';
import { markMessagesReadOperation } from '../services/conversationRequests';

/** Marks `shownMessages` as read while the screen is focused. */
export function useReadMarks(shownMessages: { id: string }[]): void {
  const isFocused = useIsFocused();
  const enqueueReadMark = useOfflineWrite(markMessagesReadOperation);
  const unreadMessages = listUnreadMessages(useRows('inbound_messages'));
  const ids = intersectionBy(unreadMessages, shownMessages, ({ id }) => id).map(({ id }) => id);
  const idsKey = ids.join();
  const markRead = useEffectEvent(() =>
    enqueueReadMark({ ids, read_at: new Date().toISOString() }),
  );

  useEffect(() => {
    if (isFocused && idsKey !== '') {
      void markRead();
    }
  }, [isFocused, idsKey]);
}
