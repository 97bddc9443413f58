import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MESSAGE_CHANNELS } from '@domkrat/core/messages/schemas';
import { z } from 'zod';
import type { TenantContext } from '../../../context';
import { matchRow } from '../../../database/conditions';
import { inboundMessages } from '../../../database/schema/messages';
import { downloadTelegramPhoto } from '../../../integrations/telegram/telegramClient';
import { downloadWhatsAppPhoto } from '../../../integrations/whatsapp/whatsappClient';
import { defineJobHandler, type JobDefinition } from '../../../jobs/job';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { storeMedia } from '../../media/storeMedia';
import { findTelegramSettings, findWhatsAppSettings } from '../messengerSettings';

const payloadSchema = z.object({
  message_id: z.string(),
  channel: z.enum(MESSAGE_CHANNELS),
  file_id: z.string(),
});
type Payload = z.output<typeof payloadSchema>;

export const inboundPhotoJob: JobDefinition<Payload> = {
  name: 'store_inbound_photo',
  payloadSchema,
  workerPool: 'messages',
};

async function downloadFile(
  context: TenantContext,
  { channel, file_id }: Payload,
): Promise<Buffer | undefined> {
  if (channel === 'telegram') {
    const settings = await findTelegramSettings(context);
    return settings && downloadTelegramPhoto(settings, file_id);
  }

  const settings = await findWhatsAppSettings(context);
  return settings && downloadWhatsAppPhoto(settings, file_id);
}

/** The photo has its message's id, so a repeated job stores it once. */
export const inboundPhotoHandler = defineJobHandler(inboundPhotoJob, async (context, payload) => {
  const id = payload.message_id;
  const bytes = await downloadFile(context, payload);
  if (!bytes) {
    return;
  }

  await storeMedia(context, { id, kind: 'photo', created_by: null }, async (outputDirectory) => {
    const filePath = path.join(outputDirectory, 'download');
    await writeFile(filePath, bytes);
    return filePath;
  });
  await runTenantWrite(context.services, context.organisation.id, ({ database }) =>
    database
      .update(inboundMessages)
      .set({ photos: [id] })
      .where(matchRow(context, inboundMessages, id)),
  );
});
