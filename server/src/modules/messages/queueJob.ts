import { MESSAGE_CHANNELS, MESSAGE_ORIGINS } from '@domkrat/core/messages/schemas';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';

const messageQueueSchema = z.object({
  channel: z.enum(MESSAGE_CHANNELS),
  origin: z.enum(MESSAGE_ORIGINS),
});

/** An organisation has one independent queue for each pair of channel and origin. */
export type MessageQueue = z.output<typeof messageQueueSchema>;

export const messageBatchJob = {
  name: 'send_message_batch',
  payloadSchema: messageQueueSchema,
  workerPool: 'messages',
} as const;

/** The job needs no queue name, because the lease admits one batch of a queue at a time. */
export function enqueueMessageBatchJob(
  database: Database,
  orgId: string,
  { channel, origin }: MessageQueue,
): Promise<void> {
  return enqueueJob(
    { database, organisation: { id: orgId } },
    messageBatchJob,
    { channel, origin },
    { jobKey: `messages:${channel}:${origin}:${orgId}` },
  );
}
