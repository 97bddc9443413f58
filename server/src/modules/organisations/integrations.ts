import type { IntegrationKind } from '@domkrat/core/organisations/schemas';
import { and, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { TenantContext, TenantWriteContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { integrations, type IntegrationRow } from '../../database/schema/organisations';
import { decryptText, encryptText } from '../../encryption';
import { runTenantWrite } from '../../writes/runTenantWrite';

function matchIntegration(context: TenantContext, kind: IntegrationKind): SQL | undefined {
  return and(matchTenant(context, integrations), eq(integrations.kind, kind));
}

export async function findIntegration(
  context: TenantContext,
  kind: IntegrationKind,
): Promise<IntegrationRow | undefined> {
  const [integration] = await context.database
    .select()
    .from(integrations)
    .where(matchIntegration(context, kind));
  return integration;
}

/** Returns the decrypted addresses and secrets, or undefined when `kind` is not configured. */
export async function findIntegrationSettings<Settings>(
  context: TenantContext,
  kind: IntegrationKind,
  settingsSchema: z.ZodType<Settings>,
): Promise<Settings | undefined> {
  const integration = await findIntegration(context, kind);
  if (!integration) {
    return undefined;
  }

  const json = decryptText(integration.encrypted_settings, context.services.settings.secretKey);
  return settingsSchema.parse(JSON.parse(json));
}

export async function deleteIntegration(
  context: TenantWriteContext,
  kind: IntegrationKind,
): Promise<void> {
  await context.database.delete(integrations).where(matchIntegration(context, kind));
}

/** Replaces the settings of `kind` and resets its status. */
export async function saveIntegrationSettings(
  context: TenantWriteContext,
  kind: IntegrationKind,
  settings: object,
): Promise<void> {
  await deleteIntegration(context, kind);
  await context.database.insert(integrations).values({
    org_id: context.organisation.id,
    kind,
    encrypted_settings: encryptText(JSON.stringify(settings), context.services.settings.secretKey),
    status: 'unknown',
    status_changed_at: context.now,
  });
}

/**
 * Stores the outcome of an exchange with the external system when it differs from the last one.
 * A null `failureReason` means success. Call it outside a write.
 */
export async function reportIntegrationStatus(
  context: TenantContext,
  kind: IntegrationKind,
  failureReason: string | null,
): Promise<void> {
  const status = failureReason === null ? 'working' : 'failing';
  const integration = await findIntegration(context, kind);
  if (
    !integration ||
    (integration.status === status && integration.failure_reason === failureReason)
  ) {
    return;
  }

  await runTenantWrite(context.services, context.organisation.id, async ({ database, now }) => {
    await database
      .update(integrations)
      .set({ status, failure_reason: failureReason, status_changed_at: now })
      .where(matchIntegration(context, kind));
  });
}
