import type { MessageLog } from '@domkrat/core/messages/schemas';
import { useEffect, useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import type { OrderTemplateName } from '../model/orderTemplateName';
import { buildOrderMessageRequest } from '../services/messageRequests';

interface OrderMessage {
  /** Undefined until the server has queued the message. */
  message: MessageLog | undefined;
  sendMessage: () => Promise<void>;
  isSending: boolean;
}

/** Calls `onSent` once the messenger has accepted the message. */
export function useOrderMessage(
  orderId: string,
  template: OrderTemplateName,
  onSent: () => void,
): OrderMessage {
  const { sendWrite, isSending } = useOnlineWrite(() =>
    buildOrderMessageRequest(orderId, template),
  );
  const [queuedMessage, setQueuedMessage] = useState<MessageLog>();
  const message = useRow('message_logs', queuedMessage?.id) ?? queuedMessage;
  const isSent = message?.status === 'sent';

  useEffect(() => {
    if (isSent) {
      showToast('success', 'Сообщение отправлено');
      onSent();
    }
  }, [isSent, onSent]);

  async function sendMessage(): Promise<void> {
    setQueuedMessage((await sendWrite())?.data);
  }

  return { message, sendMessage, isSending };
}
