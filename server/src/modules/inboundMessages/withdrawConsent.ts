import { and, lte, type SQL } from 'drizzle-orm';
import type { TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { clients } from '../../database/schema/clients';
import { updateClient } from '../clients/clientWrites';

/**
 * Clears the marketing consent of the clients that satisfy `clientCondition`. A consent given after
 * `requestedAt` stays, so a redelivered reply changes nothing.
 */
export async function withdrawConsent(
  context: TenantWriteContext,
  clientCondition: SQL,
  requestedAt: string,
): Promise<void> {
  const rows = await context.database
    .select({ id: clients.id })
    .from(clients)
    .where(
      and(
        matchTenant(context, clients),
        clientCondition,
        lte(clients.marketing_consent_at, requestedAt),
      ),
    );

  for (const { id } of rows) {
    await updateClient(context, id, { changed_fields: { marketing_consent_at: null } });
  }
}
