// Metadata is replaced with padding of the same length, so every offset in the file stays valid.
import { open, type FileHandle } from 'node:fs/promises';
import { ValidationError } from '../../errors';
import {
  HEADER_BYTE_COUNT,
  parseMp4Box,
  parseWebmElement,
  type ElementParser,
} from './videoElements';

const MAX_ELEMENT_COUNT = 100_000;
const ZERO_BYTES = Buffer.alloc(64 * 1024);

async function writeZeros(file: FileHandle, startOffset: number, endOffset: number): Promise<void> {
  for (let offset = startOffset; offset < endOffset; offset += ZERO_BYTES.length) {
    await file.write(ZERO_BYTES, 0, Math.min(ZERO_BYTES.length, endOffset - offset), offset);
  }
}

async function eraseElements(file: FileHandle, parseElement: ElementParser): Promise<void> {
  const { size } = await file.stat();

  for (let offset = 0, elementCount = 0; offset < size; elementCount++) {
    if (elementCount === MAX_ELEMENT_COUNT) {
      throw new ValidationError(
        'unsupported_video',
        `The container has over ${MAX_ELEMENT_COUNT} elements`,
      );
    }

    const header = Buffer.alloc(HEADER_BYTE_COUNT);
    await file.read(header, 0, header.length, offset);
    const { byteCount, paddingHeader } = parseElement(header);
    const endOffset = Math.min(offset + byteCount, size);

    if (paddingHeader) {
      // The header is written last, so an interrupted or a concurrent run leaves a valid file.
      await writeZeros(file, offset + paddingHeader.length, endOffset);
      await file.write(paddingHeader, 0, paddingHeader.length, offset);
    }
    offset = endOffset;
  }
}

/** Erases the tags of the container, where a camera stores the location. */
export async function eraseVideoMetadata(filePath: string, contentType: string): Promise<void> {
  const file = await open(filePath, 'r+');

  try {
    await eraseElements(file, contentType === 'video/webm' ? parseWebmElement : parseMp4Box);
    await file.sync();
  } finally {
    await file.close();
  }
}
