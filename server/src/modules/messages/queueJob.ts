import { MESSAGE_CHANNELS, MESSAGE_ORIGINS } from '@domkrat/core/messages/schemas';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { enqueueJob } from '../../jobs/job';

/** With 6 message queues, at most 12 workers wait for a messenger; the rest stay free for receipts. */
const JOB_QUEUE_SHARD_COUNT = 2;

const messageQueueSchema = z.object({
  channel: z.enum(MESSAGE_CHANNELS),
  origin: z.enum(MESSAGE_ORIGINS),
});

/** An organisation has one independent queue for each pair of channel and origin. */
export type MessageQueue = z.output<typeof messageQueueSchema>;

export const messageBatchJob = { name: 'send_message_batch', payloadSchema: messageQueueSchema };

export function enqueueMessageBatchJob(
  database: Database,
  orgId: string,
  { channel, origin }: MessageQueue,
): Promise<void> {
  const keyPrefix = `messages:${channel}:${origin}`;
  const shardIndex = Number.parseInt(orgId.slice(0, 2), 16) % JOB_QUEUE_SHARD_COUNT;

  return enqueueJob(
    { database, organisation: { id: orgId } },
    messageBatchJob,
    { channel, origin },
    {
      queueName: `${keyPrefix}:${shardIndex}`,
      jobKey: `${keyPrefix}:${orgId}`,
    },
  );
}
