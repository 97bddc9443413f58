import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import type { TenantContext } from '../../context';
import { loadTenantContext } from '../../database/organisationQueries';
import {
  registerSettingsSchema,
  type RegisterSettings,
} from '../../integrations/fiscalRegister/registerClient';
import type { Services } from '../../services';
import { runTenantWrite } from '../../writes/runTenantWrite';
import { listQueuedDocuments, requeueFailedDocuments } from '../fiscal/documentQueue';
import { saveIntegrationSettings } from '../organisations/integrations';
import { getRegisterStatus } from './getRegisterStatus';
import { findRegisterSettings } from './registerConnection';
import { findLastAttempt } from './worker/attempts';

/** Ignores the credentials. */
function isSameRegister(first: RegisterSettings, second: RegisterSettings): boolean {
  const firstUrl = new URL(first.url);
  const secondUrl = new URL(second.url);

  return (
    firstUrl.origin === secondUrl.origin &&
    firstUrl.pathname === secondUrl.pathname &&
    first.device_id === second.device_id
  );
}

/** Returns the id of a document that the current register may hold or may be receiving. */
async function findInFlightDocumentId(context: TenantContext): Promise<string | undefined> {
  const lastAttempt = await findLastAttempt(context);
  if (lastAttempt?.status === 'unknown') {
    return lastAttempt.document_id;
  }
  return (await listQueuedDocuments(context)).find(({ status }) => status === 'pending')?.id;
}

/** Another register has no record of the current one's requests, so it would repeat them. */
async function assertRegisterReplaceable(
  context: TenantContext,
  settings: RegisterSettings,
): Promise<void> {
  const currentSettings = await findRegisterSettings(context);
  if (!currentSettings || isSameRegister(currentSettings, settings)) {
    return;
  }

  const documentId = await findInFlightDocumentId(context);
  if (documentId) {
    throw new Error(
      `The outcome of fiscal document ${documentId} on the current register is unknown, so another ` +
        'register could duplicate it. Retry after it resolves, or pass --force (see docs/receipts.md).',
    );
  }
}

/** Saves the register's address and makes every failed document due. */
export function setFiscalRegister(
  services: Services,
  orgId: string,
  settings: RegisterSettings,
  { force = false } = {},
): Promise<void> {
  return runTenantWrite(services, orgId, async (context) => {
    if (!force) {
      await assertRegisterReplaceable(context, settings);
    }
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
    '--force': 'change the address although the outcome of a document is unknown',
  },
  optionsSchema: z.object({
    orgId: idSchema,
    url: registerSettingsSchema.shape.url,
    deviceId: registerSettingsSchema.shape.device_id,
    force: z.boolean().default(false),
  }),
  async run(services, { orgId, url, deviceId, force }) {
    await setFiscalRegister(services, orgId, { url, device_id: deviceId }, { force });
    return {
      org_id: orgId,
      ...(await getRegisterStatus(await loadTenantContext(services, orgId))),
    };
  },
});
