import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { buildSetReturnedRequest } from '../services/callRequests';

interface CallReturn {
  /** Marks a missed call as returned and offers to undo that. */
  markReturned: () => Promise<void>;
  isSending: boolean;
}

export function useCallReturn(callId: string): CallReturn {
  const { sendWrite, isSending } = useOnlineWrite((isReturned: boolean) =>
    buildSetReturnedRequest(callId, isReturned),
  );

  async function markReturned(): Promise<void> {
    if (await sendWrite(true)) {
      showToast('success', 'Отметили, что перезвонили', undefined, {
        label: 'Отменить',
        onPress: () => sendWrite(false),
      });
    }
  }

  return { markReturned, isSending };
}
