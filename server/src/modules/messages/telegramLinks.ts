import { getDefaultMessenger } from '@domkrat/core/clients/schemas';
import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import type { TelegramLink } from '@domkrat/core/messages/schemas';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { deleteInBatches } from '../../database/deleteInBatches';
import { telegramChats, telegramLinkTokens } from '../../database/schema/messages';
import { generateToken } from '../../encryption';
import { ConflictError, NotFoundError } from '../../errors';
import type { Services } from '../../services';
import { updateClient } from '../clients/clientWrites';
import { getClient } from '../clients/queries';
import { findTelegramSettings } from './messengerSettings';

const LINK_LIFETIME_MS = 7 * DAY_MS;

async function findValidToken(
  context: TenantContext,
  clientId: string,
): Promise<typeof telegramLinkTokens.$inferSelect | undefined> {
  const [row] = await context.database
    .select()
    .from(telegramLinkTokens)
    .where(
      and(
        matchRow(context, telegramLinkTokens, clientId),
        gt(telegramLinkTokens.expires_at, context.now),
      ),
    );
  return row;
}

/** Extends an unused link instead of replacing it, since the client may have received it already. */
export async function issueTelegramLink(
  context: TenantWriteContext,
  clientId: string,
): Promise<string> {
  const client = await getClient(context, clientId);
  if (!(await findTelegramSettings(context))) {
    throw new ConflictError(
      'telegram_not_configured',
      `Organisation ${context.organisation.id} has no Telegram bot`,
    );
  }

  const values = {
    token: (await findValidToken(context, client.id))?.token ?? generateToken(),
    expires_at: addMilliseconds(context.now, LINK_LIFETIME_MS),
  };
  await context.database
    .insert(telegramLinkTokens)
    .values({ org_id: context.organisation.id, id: client.id, ...values })
    .onConflictDoUpdate({
      target: [telegramLinkTokens.org_id, telegramLinkTokens.id],
      set: values,
    });
  return client.id;
}

export async function getTelegramLink(
  context: TenantContext,
  clientId: string,
): Promise<TelegramLink> {
  const settings = await findTelegramSettings(context);
  const row = await findValidToken(context, clientId);
  if (!settings || !row) {
    throw new NotFoundError('Telegram link of client', clientId);
  }

  return {
    url: `https://t.me/${settings.bot_username}?start=${row.token}`,
    expires_at: row.expires_at,
  };
}

/** Consumes `token` and makes Telegram its client's messenger. Returns false for an invalid one. */
export async function linkTelegramChat(
  context: TenantWriteContext,
  token: string,
  chatId: number,
): Promise<boolean> {
  const [usedToken] = await context.database
    .delete(telegramLinkTokens)
    .where(
      and(
        matchTenant(context, telegramLinkTokens),
        eq(telegramLinkTokens.token, token),
        gt(telegramLinkTokens.expires_at, context.now),
      ),
    )
    .returning({ clientId: telegramLinkTokens.id });
  if (!usedToken) {
    return false;
  }

  const values = { chat_id: chatId, linked_at: context.now };
  await context.database
    .insert(telegramChats)
    .values({ org_id: context.organisation.id, id: usedToken.clientId, ...values })
    .onConflictDoUpdate({ target: [telegramChats.org_id, telegramChats.id], set: values });
  await updateClient(context, usedToken.clientId, { changed_fields: { messenger: 'telegram' } });
  return true;
}

export async function unlinkTelegramChat(
  context: TenantWriteContext,
  clientId: string,
): Promise<string> {
  const client = await getClient(context, clientId);

  await context.database.delete(telegramChats).where(matchRow(context, telegramChats, clientId));
  if (client.messenger === 'telegram') {
    await updateClient(context, clientId, {
      changed_fields: { messenger: getDefaultMessenger(client.phone) },
    });
  }
  return clientId;
}

export function deleteExpiredTelegramLinks({ database, clock }: Services): Promise<void> {
  const isExpired = lte(telegramLinkTokens.expires_at, clock.now().toISOString());
  return deleteInBatches(database, telegramLinkTokens, isExpired);
}
