// Each function checks an uploaded file, writes its variants and returns their content type.
import { createReadStream } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTO_SIDE } from '@domkrat/core/media/schemas';
import sharp from 'sharp';
import { ValidationError } from '../../errors';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIDE = 320;

const VIDEO_SIGNATURE_LENGTH = 12;
const VIDEO_SIGNATURES = [
  { contentType: 'video/quicktime', offset: 4, signature: 'ftypqt' },
  { contentType: 'video/mp4', offset: 4, signature: 'ftyp' },
  { contentType: 'video/webm', offset: 0, signature: '\x1a\x45\xdf\xa3' },
];

// Each photo is processed once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** Re-encoding applies the EXIF orientation and drops the metadata, the location included. */
async function convertToJpeg(inputPath: string): Promise<Buffer> {
  const image = sharp(inputPath, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
  const { format } = await image.metadata();
  if (!PHOTO_FORMATS.includes(format)) {
    throw new Error(`Image format ${format} is not supported`);
  }

  return image
    .resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

export async function preparePhoto(inputPath: string, outputDirectory: string): Promise<string> {
  const photo = await convertToJpeg(inputPath).catch(() => {
    throw new ValidationError(
      'unsupported_photo',
      `The file is not a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
    );
  });

  await writeFile(path.join(outputDirectory, 'content'), photo, { flush: true });
  await sharp(photo)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .jpeg()
    .toFile(path.join(outputDirectory, 'thumbnail'));
  return 'image/jpeg';
}

export async function prepareVideo(inputPath: string, outputDirectory: string): Promise<string> {
  const header = await buffer(createReadStream(inputPath, { end: VIDEO_SIGNATURE_LENGTH - 1 }));
  const format = VIDEO_SIGNATURES.find(({ offset, signature }) =>
    header.toString('latin1').startsWith(signature, offset),
  );
  if (!format) {
    throw new ValidationError('unsupported_video', 'The file is not an MP4, MOV or WebM video');
  }

  await rename(inputPath, path.join(outputDirectory, 'content'));
  return format.contentType;
}
