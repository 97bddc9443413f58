import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@domkrat/core/common/localTime';
import type { Services } from '../../services';
import { getUploadRootDirectory } from './mediaStorage';

// Longer than the request timeout, so no process is still writing to such an upload.
const MAX_UPLOAD_AGE_MS = 2 * HOUR_MS;

/** Deletes the temporary directories of uploads that a crash interrupted. */
export async function deleteAbandonedUploads(services: Services): Promise<void> {
  const rootDirectory = getUploadRootDirectory(services);
  await mkdir(rootDirectory, { recursive: true });

  for (const name of await readdir(rootDirectory)) {
    const uploadDirectory = path.join(rootDirectory, name);
    // An upload that finishes meanwhile deletes its own directory.
    const stats = await stat(uploadDirectory).catch(() => undefined);

    // File times follow the system clock, not the injected one.
    if (stats && Date.now() - stats.mtimeMs > MAX_UPLOAD_AGE_MS) {
      await rm(uploadDirectory, { recursive: true, force: true });
    }
  }
}
