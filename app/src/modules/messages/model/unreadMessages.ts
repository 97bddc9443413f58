import { formatCount } from '@domkrat/core/common/numberFormat';
import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';

export function listUnreadMessages(messages: readonly InboundMessage[]): InboundMessage[] {
  return messages.filter((message) => message.read_at === null);
}

export function formatUnreadCount(messageCount: number): string {
  return formatCount(messageCount, ['новое сообщение', 'новых сообщения', 'новых сообщений']);
}
