import { DAY_MS } from '@domkrat/core/common/localTime';
import { defineJobHandler } from '../../jobs/job';
import type { ServerModule } from '../../serverModule';
import { bookingReminderTask } from './automatic/bookingReminders';
import { instalmentReminderTask } from './automatic/instalmentReminders';
import { reviewRequestTask } from './automatic/reviewRequests';
import { serviceReminderTask } from './automatic/serviceReminders';
import { inboundPhotoHandler } from './conversations/inboundPhotos';
import { conversationRoutes } from './conversations/routes';
import { messageMergeReferences } from './mergeReferences';
import { setTelegramCommand, setWhatsAppCommand } from './messengerSettings';
import { messageBatchJob } from './queueJob';
import { messageRoutes } from './routes';
import { messageSyncSources } from './syncSources';
import { deleteExpiredTelegramLinks } from './telegramLinks';
import { enqueueDueBatches } from './worker/enqueueDueBatches';
import { sendMessageBatch } from './worker/sendMessageBatch';

export const messageModule: ServerModule = {
  routes: [...messageRoutes, ...conversationRoutes],
  syncSources: messageSyncSources,
  jobHandlers: [inboundPhotoHandler, defineJobHandler(messageBatchJob, sendMessageBatch)],
  periodicTasks: [
    { name: 'delete_expired_telegram_links', intervalMs: DAY_MS, run: deleteExpiredTelegramLinks },
    instalmentReminderTask,
    bookingReminderTask,
    reviewRequestTask,
    serviceReminderTask,
    { name: 'enqueue_due_message_batches', intervalMs: 500, run: enqueueDueBatches },
  ],
  cliCommands: [setTelegramCommand, setWhatsAppCommand],
  mergeReferences: messageMergeReferences,
};
