// Each function checks an uploaded file, writes its variants and returns their content type.
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_PHOTO_SIDE } from '@domkrat/core/media/schemas';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { ValidationError } from '../../errors';
import type { MediaVariant } from './mediaStorage';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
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
  const image = sharp(inputPath, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Error(`Image format ${format} is not supported`);
  }

  // Optimised Huffman tables would double the conversion time to save about 4% of the size.
  const jpeg = image.flatten({ background: 'white' }).jpeg({ optimiseCoding: false });
  const [content, thumbnail] = await Promise.all([
    jpeg
      .clone()
      .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
      .toBuffer(),
    jpeg.clone().resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE).toBuffer(),
  ]);
  return { content, thumbnail };
}

export async function preparePhoto(inputPath: string, outputDirectory: string): Promise<string> {
  const { content, thumbnail } = await encodePhotoVariants(inputPath).catch(() => {
    throw new ValidationError(
      'unsupported_photo',
      `The file is not a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
    );
  });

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

  await rename(inputPath, path.join(outputDirectory, 'content'));
  return contentType;
}
