import { addMilliseconds, HOUR_MS } from '@domkrat/core/common/localTime';
import { formatMessagePreview, formatSender } from '@domkrat/core/messages/conversationLabels';
import { and, eq, gt } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../../context';
import { matchTenant } from '../../../database/conditions';
import { inboundMessages } from '../../../database/schema/messages';
import type { ReceivedMessage } from '../../../integrations/receivedMessage';
import { enqueueJob } from '../../../jobs/job';
import {
  listEmployeeIdsWithPermission,
  notifyEmployees,
} from '../../notifications/notifyEmployees';
import { inboundPhotoJob } from './inboundPhotos';
import { IS_UNREAD } from './queries';
import { listSenderClients, type Sender } from './senders';

/** Anyone can write to a bot, and phones cache every unread message. */
const MAX_HOURLY_COUNT_OF_UNKNOWN_SENDER = 50;
/** Their photos also use up the media quota. */
const MAX_HOURLY_PHOTO_COUNT_OF_UNKNOWN_SENDER = 10;

function countRecentUnreadMessages(context: TenantContext, sender: Sender): Promise<number> {
  return context.database.$count(
    inboundMessages,
    and(
      matchTenant(context, inboundMessages),
      eq(inboundMessages.sender_address, sender.sender_address),
      IS_UNREAD,
      gt(inboundMessages.at, addMilliseconds(context.now, -HOUR_MS)),
    ),
  );
}

/** Returns false when nothing was stored. A run of unread messages notifies staff once. */
export async function saveInboundMessage(
  context: TenantWriteContext,
  input: ReceivedMessage,
): Promise<boolean> {
  const [client] = await listSenderClients(context, input);
  const unreadCount = await countRecentUnreadMessages(context, input);
  if (!client && unreadCount >= MAX_HOURLY_COUNT_OF_UNKNOWN_SENDER) {
    return false;
  }

  const [message] = await context.database
    .insert(inboundMessages)
    .values({
      ...input,
      org_id: context.organisation.id,
      client_id: client?.id,
      // PostgreSQL rejects a NUL character in text.
      text: input.text.replaceAll('\0', ''),
      sender_name: input.sender_name.replaceAll('\0', ''),
      at: context.now,
    })
    .onConflictDoNothing()
    .returning();
  if (!message) {
    return false;
  }

  const { channel, photo_file_id: file_id } = input;
  if (file_id && (client || unreadCount < MAX_HOURLY_PHOTO_COUNT_OF_UNKNOWN_SENDER)) {
    await enqueueJob(context, inboundPhotoJob, { message_id: message.id, channel, file_id });
  }

  if (unreadCount === 0) {
    await notifyEmployees(context, await listEmployeeIdsWithPermission(context, 'clients.edit'), {
      kind: 'message_received',
      title: `Сообщение: ${client?.name ?? formatSender(message)}`,
      body: formatMessagePreview(message),
      screen_path: client ? `client/${client.id}/messages` : `inbound-message/${message.id}`,
    });
  }
  return true;
}
