import type { MessageLog, MessageStatus } from '@domkrat/core/messages/schemas';
import { type ServerList, useServerList } from '../../../api/useServerQuery';
import {
  buildListClientMessagesRequest,
  buildListMessagesRequest,
} from '../services/messageRequests';

export function useMessageList(status: MessageStatus | null): ServerList<MessageLog> {
  return useServerList(buildListMessagesRequest(status ?? undefined));
}

export function useClientMessageList(clientId: string): ServerList<MessageLog> {
  return useServerList(buildListClientMessagesRequest(clientId));
}
