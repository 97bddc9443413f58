import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@domkrat/core/common/localTime';
import { deleteAbandonedUploads } from '@domkrat/server/modules/media/deleteAbandonedUploads';
import { describe, expect, it, onTestFinished } from 'vitest';

async function createPartialUpload(uploadDirectory: string, ageMinutes: number) {
  const modificationTime = new Date(Date.now() - ageMinutes * MINUTE_MS);
  await mkdir(uploadDirectory, { recursive: true });
  await writeFile(path.join(uploadDirectory, 'part'), 'bytes');
  await utimes(uploadDirectory, modificationTime, modificationTime);
}

describe('deleteAbandonedUploads', () => {
  it('deletes only the uploads that started over two hours ago', async () => {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'domkrat-media-'));
    onTestFinished(() => rm(mediaDirectory, { recursive: true }));
    const rootDirectory = path.join(mediaDirectory, 'uploads');
    await createPartialUpload(path.join(rootDirectory, 'abandoned'), 125);
    await createPartialUpload(path.join(rootDirectory, 'running'), 29);

    await deleteAbandonedUploads({ settings: { mediaDirectory } });

    expect(await readdir(rootDirectory)).toEqual(['running']);
  });
});
