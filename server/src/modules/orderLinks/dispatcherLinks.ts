import type { DispatcherLink } from '@domkrat/core/clientPage/dispatcherEndpoints';
import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { TenantContext, WriteContext } from '../../context';
import { matchReference, matchTenant } from '../../database/conditions';
import { insertRows } from '../../database/insertRows';
import { findRowById, getRowById } from '../../database/rowsById';
import { dispatcherLinks } from '../../database/schema/clientPage';
import { clients, type ClientRow } from '../../database/schema/clients';
import { workOrders, type WorkOrderRow } from '../../database/schema/orders';
import { organisations } from '../../database/schema/organisations';
import {
  areSecretsEqual,
  canDecryptText,
  decryptText,
  encryptText,
  generateToken,
  hashText,
  signText,
} from '../../encryption';
import type { Services } from '../../services';

export interface LinkedClient {
  context: TenantContext;
  client: ClientRow;
  tokenHash: string;
}

export function buildDispatcherPath(token: string): string {
  return `/fleet/${token}`;
}

function matchClientLinks(context: TenantContext, client: ClientRow): SQL | undefined {
  return and(matchTenant(context, dispatcherLinks), eq(dispatcherLinks.client_id, client.id));
}

export async function getDispatcherLink(
  context: TenantContext,
  clientId: string,
): Promise<DispatcherLink> {
  const { publicUrl, secretKey } = context.services.settings;
  const client = await getRowById(context, clients, clientId);
  const [link] = await context.database
    .select()
    .from(dispatcherLinks)
    .where(matchClientLinks(context, client))
    .orderBy(dispatcherLinks.id)
    .limit(1);

  return {
    url: link
      ? publicUrl + buildDispatcherPath(decryptText(link.encrypted_token, secretKey))
      : null,
  };
}

/** Keeps an existing link. Returns `clientId`. */
export async function issueDispatcherLink(
  context: WriteContext,
  clientId: string,
): Promise<string> {
  const client = await getRowById(context, clients, clientId);
  if ((await context.database.$count(dispatcherLinks, matchClientLinks(context, client))) > 0) {
    return clientId;
  }

  const token = generateToken();
  await insertRows(context, dispatcherLinks, [
    {
      client_id: clientId,
      token_hash: hashText(token),
      encrypted_token: encryptText(token, context.services.settings.secretKey),
    },
  ]);

  context.auditEvents.push({
    action: 'dispatcher_link.issued',
    entity_id: clientId,
    details: { name: client.name },
  });
  return clientId;
}

/** Also ends every order page that was opened from the link. Returns `clientId`. */
export async function revokeDispatcherLinks(
  context: WriteContext,
  clientId: string,
): Promise<string> {
  const client = await getRowById(context, clients, clientId);
  const { rowCount } = await context.database
    .delete(dispatcherLinks)
    .where(matchClientLinks(context, client));

  if (rowCount) {
    context.auditEvents.push({
      action: 'dispatcher_link.revoked',
      entity_id: clientId,
      details: { name: client.name },
    });
  }
  return clientId;
}

/** Deletes the links of all organisations that another key encrypted. Returns their count. */
export async function deleteUndecryptableLinks({ database, settings }: Services): Promise<number> {
  const tokenHashes = (await database.select().from(dispatcherLinks))
    .filter(({ encrypted_token }) => !canDecryptText(encrypted_token, settings.secretKey))
    .map(({ token_hash }) => token_hash);

  await database.delete(dispatcherLinks).where(inArray(dispatcherLinks.token_hash, tokenHashes));
  return tokenHashes.length;
}

export async function findLinkedClient(
  services: Services,
  tokenHash: string,
): Promise<LinkedClient | undefined> {
  const { database, clock } = services;
  const [row] = await database
    .select({ organisation: organisations, client: clients })
    .from(dispatcherLinks)
    .innerJoin(clients, matchReference(dispatcherLinks, dispatcherLinks.client_id, clients))
    .innerJoin(organisations, eq(organisations.id, dispatcherLinks.org_id))
    .where(and(eq(dispatcherLinks.token_hash, tokenHash), not(organisations.suspended)));
  if (!row) {
    return undefined;
  }

  const context = {
    services,
    database,
    organisation: row.organisation,
    now: clock.now().toISOString(),
  };
  return { context, client: row.client, tokenHash };
}

/** The token opens one order, so a driver who receives it cannot reach the dispatcher's page. */
export function signOrderToken({ settings }: Services, tokenHash: string, orderId: string): string {
  const claims = `${tokenHash}.${orderId}`;

  return `${claims}.${signText(`dispatcher_order:${claims}`, settings.secretKey)}`;
}

/** Resolves a token of `signOrderToken` while its link exists and the order is that client's. */
export async function findDispatcherOrder(
  services: Services,
  token: string,
): Promise<{ context: TenantContext; order: WorkOrderRow } | undefined> {
  const [tokenHash = '', orderId = ''] = token.split('.');
  if (!areSecretsEqual(token, signOrderToken(services, tokenHash, orderId))) {
    return undefined;
  }

  const link = await findLinkedClient(services, tokenHash);
  const order = link && (await findRowById(link.context, workOrders, orderId));
  return link && order?.client_id === link.client.id ? { context: link.context, order } : undefined;
}
