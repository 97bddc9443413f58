import { statfs } from 'node:fs/promises';
import { BYTES_PER_MEGABYTE } from '@domkrat/core/media/schemas';
import type { ServerSettings } from '../services';
import { LimitError } from './LimitError';

const NO_SPACE_CODES: unknown[] = ['ENOSPC', 'EDQUOT'];

export async function readFreeByteCount({ mediaDirectory }: ServerSettings): Promise<number> {
  const { bavail, bsize } = await statfs(mediaDirectory);
  return bavail * bsize;
}

function createVolumeFullError({ limits }: ServerSettings): LimitError {
  return new LimitError(limits, {
    status: 507,
    code: 'media_storage_full',
    limit: 'media_reserve_megabytes',
  });
}

export async function assertFreeSpace(settings: ServerSettings): Promise<void> {
  const reserveByteCount = settings.limits.media_reserve_megabytes * BYTES_PER_MEGABYTE;
  if ((await readFreeByteCount(settings)) < reserveByteCount) {
    throw createVolumeFullError(settings);
  }
}

/** Concurrent uploads can fill the volume after each has passed `assertFreeSpace`. */
export function convertNoSpaceError(settings: ServerSettings, error: unknown): unknown {
  const isNoSpace =
    error instanceof Error && 'code' in error && NO_SPACE_CODES.includes(error.code);
  return isNoSpace ? createVolumeFullError(settings) : error;
}
