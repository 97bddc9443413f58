// Each function checks an uploaded file, writes its variants and returns their content type.
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_SIDE } from '@domkrat/core/media/schemas';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import type { TenantContext } from '../../context';
import { ValidationError } from '../../errors';
import { LimitError } from '../../limits/LimitError';
import { eraseVideoMetadata } from './eraseVideoMetadata';
import type { MediaVariant } from './mediaStorage';

const PHOTO_EXTENSIONS = ['jpg', 'png', 'apng', 'webp'];
const PIXELS_PER_MEGAPIXEL = 1_000_000;
const THUMBNAIL_SIDE = 320;

/** By the extension of the detected file type. M4V and 3GP are MP4 containers. */
const VIDEO_CONTENT_TYPES: Partial<Record<string, string>> = {
  mp4: 'video/mp4',
  m4v: 'video/mp4',
  '3gp': 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
};

// Each photo is processed once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** Re-encoding applies the EXIF orientation and drops the metadata, the location included. */
async function encodePhotoVariants(inputPath: string): Promise<Record<MediaVariant, Buffer>> {
  // Some cameras write JPEG files that decode correctly with a warning.
  const content = await sharp(inputPath, { failOn: 'error', autoOrient: true })
    .flatten({ background: 'white' })
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    // Optimised Huffman tables would double the conversion time to save about 4% of the size.
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  const thumbnail = await sharp(content).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).toBuffer();

  return { content, thumbnail };
}

function rejectPhoto(): never {
  throw new ValidationError('unsupported_photo', 'The file is not a valid JPEG, PNG or WebP image');
}

/** Reads only the header of the image. */
async function assertSupportedPhoto({ services }: TenantContext, inputPath: string): Promise<void> {
  const extension = (await fileTypeFromFile(inputPath).catch(rejectPhoto))?.ext ?? '';
  if (!PHOTO_EXTENSIONS.includes(extension)) rejectPhoto();

  const { limits } = services.settings;
  const limit = extension === 'jpg' ? 'jpeg_megapixels' : 'image_megapixels';
  const image = sharp(inputPath, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(rejectPhoto);
  if (width * height > limits[limit] * PIXELS_PER_MEGAPIXEL) {
    throw new LimitError(limits, { status: 422, code: 'unsupported_photo', limit });
  }
}

export async function preparePhoto(
  context: TenantContext,
  inputPath: string,
  outputDirectory: string,
): Promise<string> {
  await assertSupportedPhoto(context, inputPath);
  const { content, thumbnail } = await context.services.imageQueue.runTask(
    context.organisation.id,
    () => encodePhotoVariants(inputPath).catch(rejectPhoto),
  );

  await writeFile(path.join(outputDirectory, 'content'), content, { flush: true });
  await writeFile(path.join(outputDirectory, 'thumbnail'), thumbnail);
  return 'image/jpeg';
}

export async function prepareVideo(inputPath: string, outputDirectory: string): Promise<string> {
  const fileType = await fileTypeFromFile(inputPath);
  const contentType = fileType && VIDEO_CONTENT_TYPES[fileType.ext];
  if (!contentType) {
    throw new ValidationError('unsupported_video', 'The file is not an MP4, MOV or WebM video');
  }

  await eraseVideoMetadata(inputPath, contentType);
  await rename(inputPath, path.join(outputDirectory, 'content'));
  return contentType;
}
