import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import type { TenantContext } from '../../context';
import { generateToken, hashText } from '../../encryption';
import { AuthenticationError } from '../../errors';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { findIntegrationSettings, saveIntegrationSettings } from '../organisations/integrations';

const telephonySettingsSchema = z.object({ crm_token_hash: z.string() });

export interface PbxConnection {
  webhook_url: string;
  crm_token: string;
}

/** Replaces the organisation's token. Only its hash is stored. */
export async function issueCrmToken(services: Services, orgId: string): Promise<PbxConnection> {
  const crm_token = generateToken();

  await runTenantWrite(services, orgId, (context) =>
    saveIntegrationSettings(context, 'telephony', { crm_token_hash: hashText(crm_token) }),
  );
  return { webhook_url: `${services.settings.publicUrl}/webhooks/telephony/${orgId}`, crm_token };
}

export async function assertCrmToken(context: TenantContext, token: string): Promise<void> {
  const settings = await findIntegrationSettings(context, 'telephony', telephonySettingsSchema);

  if (settings?.crm_token_hash !== hashText(token)) {
    throw new AuthenticationError('unauthenticated', 'crm_token does not match');
  }
}

export const setTelephonyCommand = defineCliCommand({
  name: 'set-telephony',
  description: "Issue a new crm_token for an organisation's PBX and print its webhook address",
  flags: { '--org-id <id>': 'id of the organisation' },
  optionsSchema: z.object({ orgId: idSchema }),
  run: (services, { orgId }) => issueCrmToken(services, orgId),
});
