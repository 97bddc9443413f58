import type { Update } from 'grammy/types';
import type { TenantContext } from '../../../context';
import { convertMessage } from '../../../integrations/telegram/convertMessage';
import { runTenantWrite } from '../../../writes/runTenantWrite';
import { applyChatMessage } from './applyChatMessage';
import { applyRating } from './applyRating';

/** Commits the effect of `update`, which is idempotent. Returns the bot's reply, or null. */
export async function applyUpdate(
  { services, organisation }: TenantContext,
  botId: number,
  { message, callback_query }: Update,
): Promise<string | null> {
  if (message?.chat.type === 'private') {
    return runTenantWrite(services, organisation.id, (context) =>
      applyChatMessage(context, convertMessage(message, botId)),
    );
  }
  if (callback_query) {
    return runTenantWrite(services, organisation.id, (context) =>
      applyRating(context, callback_query),
    );
  }
  return null;
}
