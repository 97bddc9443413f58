import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cli/cliCommand';
import {
  registerSettingsSchema,
  type RegisterSettings,
} from '../../integrations/fiscalRegister/registerClient';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { saveIntegrationSettings } from '../organisations/integrations';
import { loadTenantContext } from '../organisations/queries';
import { getRegisterStatus } from './getRegisterStatus';
import { requeueFailedDocuments } from './worker/documentQueue';

/** Saves the register's address and makes every failed document due. */
export function setFiscalRegister(
  services: Services,
  orgId: string,
  settings: RegisterSettings,
): Promise<void> {
  return runTenantWrite(services, orgId, async (context) => {
    await saveIntegrationSettings(context, 'fiscal_register', settings);
    await requeueFailedDocuments(context);
  });
}

export const setFiscalRegisterCommand = defineCliCommand({
  name: 'set-fiscal-register',
  description: "Set the address of an organisation's ATOL Web Requests server and check it",
  flags: {
    '--org-id <id>': 'id of the organisation',
    '--url <url>': 'address with credentials: https://user:password@host:16732/api/v2',
    '--device-id <id>': 'id of the device on that server (default: its default device)',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    url: registerSettingsSchema.shape.url,
    deviceId: registerSettingsSchema.shape.device_id,
  }),
  async run(services, { orgId, url, deviceId }) {
    await setFiscalRegister(services, orgId, { url, device_id: deviceId });
    return {
      org_id: orgId,
      ...(await getRegisterStatus(await loadTenantContext(services, orgId))),
    };
  },
});
