import { getDefaultMessenger } from '@domkrat/core/clients/schemas';
import { addMilliseconds, DAY_MS } from '@domkrat/core/common/localTime';
import type { TelegramLink } from '@domkrat/core/messages/schemas';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import type { EmployeeContext, TenantContext, TenantWriteContext } from '../../context';
import { matchRow, matchTenant } from '../../database/conditions';
import { deleteInBatches } from '../../database/deleteInBatches';
import { findRowById } from '../../database/rowsById';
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

  const unusedLink = await findValidToken(context, client.id);
  const values = {
    token: unusedLink?.token ?? generateToken(),
    restricted_token: unusedLink?.restricted_token ?? generateToken(),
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
  context: EmployeeContext,
  clientId: string,
): Promise<TelegramLink> {
  const settings = await findTelegramSettings(context);
  const row = await findValidToken(context, clientId);
  if (!settings || !row) {
    throw new NotFoundError('Telegram link of client', clientId);
  }

  const token = context.permissions.has('clients.view_contacts') ? row.token : row.restricted_token;
  return {
    url: `https://t.me/${settings.bot_username}?start=${token}`,
    expires_at: row.expires_at,
  };
}

/** A restricted token leaves the client's other token valid. */
async function consumeToken(
  context: TenantWriteContext,
  token: string,
): Promise<{ clientId: string; isRestricted: boolean } | undefined> {
  const [row] = await context.database
    .select()
    .from(telegramLinkTokens)
    .where(
      and(
        matchTenant(context, telegramLinkTokens),
        or(eq(telegramLinkTokens.token, token), eq(telegramLinkTokens.restricted_token, token)),
        gt(telegramLinkTokens.expires_at, context.now),
      ),
    );
  if (!row) {
    return undefined;
  }

  const isRestricted = row.restricted_token === token;
  const rowCondition = matchRow(context, telegramLinkTokens, row.id);
  if (isRestricted) {
    await context.database
      .update(telegramLinkTokens)
      .set({ restricted_token: generateToken() })
      .where(rowCondition);
  } else {
    await context.database.delete(telegramLinkTokens).where(rowCondition);
  }
  return { clientId: row.id, isRestricted };
}

/**
 * Makes Telegram the messenger of the token's client, or returns false. The chat of a restricted
 * token may be an employee's own, so it accepts no feedback and replaces no other chat.
 */
export async function linkTelegramChat(
  context: TenantWriteContext,
  token: string,
  chatId: number,
): Promise<boolean> {
  const link = await consumeToken(context, token);
  if (!link || (link.isRestricted && (await findRowById(context, telegramChats, link.clientId)))) {
    return false;
  }

  const values = { chat_id: chatId, linked_at: context.now, accepts_feedback: !link.isRestricted };
  await context.database
    .insert(telegramChats)
    .values({ org_id: context.organisation.id, id: link.clientId, ...values })
    .onConflictDoUpdate({ target: [telegramChats.org_id, telegramChats.id], set: values });
  await updateClient(context, link.clientId, { changed_fields: { messenger: 'telegram' } });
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
