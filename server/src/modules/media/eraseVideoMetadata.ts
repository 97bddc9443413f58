// Metadata is replaced with padding of the same length, so every offset in the file stays valid.
import { open, type FileHandle } from 'node:fs/promises';
import { sumBy } from 'es-toolkit';
import { ValidationError } from '../../errors';
import { listDataTracks, type ByteRange } from './dataTracks';
import {
  HEADER_BYTE_COUNT,
  parseMp4Box,
  parseWebmElement,
  type ElementParser,
} from './videoElements';

const MAX_ELEMENT_COUNT = 100_000;
/** An hour of video has about 3 MB of sample tables. */
const MAX_MOVIE_BYTE_COUNT = 8 * 1024 * 1024;
const ZERO_BYTES = Buffer.alloc(64 * 1024);

function rejectVideo(reason: string): never {
  throw new ValidationError('unsupported_video', reason);
}

async function writeZeros(file: FileHandle, startOffset: number, endOffset: number): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += ZERO_BYTES.length) {
    await file.write(ZERO_BYTES, 0, Math.min(ZERO_BYTES.length, endOffset - offset), offset);
  }
}

/** Returns the range of an MP4 file's `moov` box. */
async function eraseElements(
  file: FileHandle,
  parseElement: ElementParser,
): Promise<ByteRange | undefined> {
  const { size } = await file.stat();
  let movieRange: ByteRange | undefined;

  for (let offset = 0, elementCount = 0; offset < size; elementCount++) {
    if (elementCount === MAX_ELEMENT_COUNT) {
      rejectVideo(`The container has over ${MAX_ELEMENT_COUNT} elements`);
    }

    const header = Buffer.alloc(HEADER_BYTE_COUNT);
    await file.read(header, 0, header.length, offset);
    const { byteCount, paddingHeader, movieByteCount } = parseElement(header);
    const endOffset = Math.min(offset + byteCount, size);

    if (movieByteCount) {
      movieRange = { offset, byteCount: Math.min(movieByteCount, size - offset) };
    }
    if (paddingHeader) {
      // The header is written last, so an interrupted or a concurrent run leaves a valid file.
      await writeZeros(file, offset + paddingHeader.length, endOffset);
      await file.write(paddingHeader, 0, paddingHeader.length, offset);
    }
    offset = endOffset;
  }
  return movieRange;
}

async function eraseDataTracks(file: FileHandle, movieRange: ByteRange): Promise<void> {
  if (movieRange.byteCount > MAX_MOVIE_BYTE_COUNT) {
    rejectVideo(`The moov box exceeds ${MAX_MOVIE_BYTE_COUNT} bytes`);
  }
  const { size } = await file.stat();
  const movie = Buffer.alloc(movieRange.byteCount);
  await file.read(movie, 0, movie.length, movieRange.offset);

  const tracks = listDataTracks(movie);
  const chunks = tracks.flatMap((track) => track.chunks);
  if (chunks.length > MAX_ELEMENT_COUNT || sumBy(chunks, (chunk) => chunk.byteCount) > size) {
    rejectVideo(`The data tracks exceed the file's size or ${MAX_ELEMENT_COUNT} chunks`);
  }

  for (const { offset, byteCount } of chunks) {
    await writeZeros(file, offset, Math.min(offset + byteCount, size));
  }
  // The sample tables stay, because a concurrent run may be reading them.
  for (const { boxOffset } of tracks) {
    await file.write('free', movieRange.offset + boxOffset + 4);
  }
}

/** Erases the tags and the data tracks of the container, where a camera stores the location. */
export async function eraseVideoMetadata(filePath: string, contentType: string): Promise<void> {
  const file = await open(filePath, 'r+');

  try {
    const parseElement = contentType === 'video/webm' ? parseWebmElement : parseMp4Box;
    const movieRange = await eraseElements(file, parseElement);
    if (movieRange) {
      await eraseDataTracks(file, movieRange);
    }
    await file.sync();
  } catch (error) {
    if (error instanceof RangeError) rejectVideo('A data track has a truncated sample table');
    throw error;
  } finally {
    await file.close();
  }
}
