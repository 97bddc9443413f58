import { randomUUID } from 'node:crypto';
import { mkdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { WriteContext } from '@domkrat/server/context';
import { getUploadRootDirectory } from '@domkrat/server/modules/media/mediaStorage';
import { preparePhoto } from '@domkrat/server/modules/media/prepareMedia';
import { commitMediaFile } from '@domkrat/server/modules/media/storeMedia';
import sharp from 'sharp';

/** Renders `svg` and stores it like an uploaded photo. Returns the photo's id. */
export async function storePhoto(context: WriteContext, svg: string): Promise<string> {
  const id = randomUUID();
  const outputDirectory = path.join(getUploadRootDirectory(context.services), id);
  const inputPath = path.join(outputDirectory, 'input.png');

  await mkdir(outputDirectory, { recursive: true });
  await sharp(Buffer.from(svg)).toFile(inputPath);
  const content_type = await preparePhoto(context, inputPath, outputDirectory);
  await rm(inputPath);

  const { size: byte_count } = await stat(path.join(outputDirectory, 'content'));
  await commitMediaFile(
    context,
    { id, kind: 'photo', content_type, byte_count, created_by: context.employee.id },
    outputDirectory,
  );
  return id;
}
