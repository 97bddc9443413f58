import { idSchema } from '@domkrat/core/common/fieldSchemas';
import { BYTES_PER_MEGABYTE } from '@domkrat/core/media/schemas';
import { z } from 'zod';
import { defineCliCommand } from '../../cliCommand';
import type { TenantContext } from '../../context';
import { matchTenant } from '../../database/conditions';
import { loadTenantContext } from '../../database/organisationQueries';
import { mediaQuotas } from '../../database/schema/media';
import { addInsertedValue, type TotalsContext } from '../../database/storedTotals';
import { LimitError } from '../../limits/LimitError';
import type { Services } from '../../services';

const MEGABYTES_PER_GIGABYTE = 1024;
const MAX_QUOTA_GIGABYTES = 1_000_000;

/** The space that the directory and the thumbnail of a file take. */
export const FILE_OVERHEAD_BYTE_COUNT = 32 * 1024;

interface MediaQuota {
  quota_megabytes: number;
  used_byte_count: number;
}

async function getMediaQuota(context: TenantContext): Promise<MediaQuota> {
  const [row] = await context.database
    .select()
    .from(mediaQuotas)
    .where(matchTenant(context, mediaQuotas));

  return {
    quota_megabytes: row?.quota_megabytes ?? context.services.settings.limits.media_quota_megabytes,
    used_byte_count: row?.used_byte_count ?? 0,
  };
}

export async function assertWithinQuota(context: TenantContext, byteCount: number): Promise<void> {
  const { quota_megabytes, used_byte_count } = await getMediaQuota(context);

  if (used_byte_count + byteCount > quota_megabytes * BYTES_PER_MEGABYTE) {
    throw new LimitError(
      { ...context.services.settings.limits, media_quota_megabytes: quota_megabytes },
      { status: 413, code: 'media_quota_exceeded', limit: 'media_quota_megabytes' },
    );
  }
}

/** `byteCount` is negative for a deleted file. */
export async function addMediaUsage(context: TotalsContext, byteCount: number): Promise<void> {
  await context.database
    .insert(mediaQuotas)
    .values({ org_id: context.organisation.id, used_byte_count: byteCount })
    .onConflictDoUpdate({
      target: mediaQuotas.org_id,
      set: { used_byte_count: addInsertedValue(mediaQuotas.used_byte_count) },
    });
}

async function setMediaQuota(
  services: Services,
  orgId: string,
  gigabytes: number,
): Promise<object> {
  const context = await loadTenantContext(services, orgId);
  const quota_megabytes = Math.round(gigabytes * MEGABYTES_PER_GIGABYTE);

  await context.database
    .insert(mediaQuotas)
    .values({ org_id: orgId, quota_megabytes })
    .onConflictDoUpdate({ target: mediaQuotas.org_id, set: { quota_megabytes } });
  return { org_id: orgId, ...(await getMediaQuota(context)) };
}

export const setMediaQuotaCommand = defineCliCommand({
  name: 'set-media-quota',
  description: "Set the space for an organisation's photos and videos, and print the space in use",
  flags: { '--org-id <id>': 'id of the organisation', '--gigabytes <number>': 'the quota' },
  optionsSchema: z.object({
    orgId: idSchema,
    gigabytes: z.coerce.number().min(0).max(MAX_QUOTA_GIGABYTES),
  }),
  run: (services, { orgId, gigabytes }) => setMediaQuota(services, orgId, gigabytes),
});
