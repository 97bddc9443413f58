import { integrations, type IntegrationRow } from '../../database/schema/organisations';
import { canDecryptText, signText } from '../../encryption';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { deleteUndecryptableLinks } from '../orderLinks/dispatcherLinks';
import { deleteIntegration } from '../organisations/integrations';
import { findFingerprint, saveFingerprint } from './fingerprints';

function calculateKeyFingerprint({ settings }: Services): string {
  return signText('fingerprint', settings.secretKey);
}

async function listUndecryptableIntegrations(services: Services): Promise<IntegrationRow[]> {
  const rows = await services.database.select().from(integrations);
  return rows.filter(
    ({ encrypted_settings }) => !canDecryptText(encrypted_settings, services.settings.secretKey),
  );
}

/** A database without a fingerprint accepts the first key that decrypts its integrations. */
export async function verifySecretKey(services: Services): Promise<void> {
  const fingerprint = calculateKeyFingerprint(services);
  const storedFingerprint = await findFingerprint(services.database, 'secret_key');
  if (fingerprint === storedFingerprint) {
    return;
  }

  if (storedFingerprint || (await listUndecryptableIntegrations(services)).length > 0) {
    throw new Error(
      'Invalid configuration\nSECRET_KEY: not the key of this database. ' +
        'Set the original key or, if it is lost, run the CLI command replace-secret-key',
    );
  }
  await saveFingerprint(services.database, 'secret_key', fingerprint);
}

/** Adopts the configured key, and deletes the integration settings and links that it cannot decrypt. */
export async function replaceSecretKey(services: Services): Promise<{
  deleted_integrations: Pick<IntegrationRow, 'org_id' | 'kind'>[];
  deleted_dispatcher_link_count: number;
}> {
  const rows = await listUndecryptableIntegrations(services);

  for (const { org_id, kind } of rows) {
    await runTenantWrite(services, org_id, (context) => deleteIntegration(context, kind));
  }
  const deleted_dispatcher_link_count = await deleteUndecryptableLinks(services);
  await saveFingerprint(services.database, 'secret_key', calculateKeyFingerprint(services));

  return {
    deleted_integrations: rows.map(({ org_id, kind }) => ({ org_id, kind })),
    deleted_dispatcher_link_count,
  };
}
