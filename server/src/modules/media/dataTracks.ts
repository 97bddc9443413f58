// Action cameras and dashcams record their position as an MP4 track of its own. ISO/IEC 14496-12, 8.7.

/** Timed metadata (GoPro, DJI), camera motion (360° cameras) and text (dashcams, drones). */
const DATA_HANDLER_TYPES = ['meta', 'camm', 'text', 'sbtl', 'subt'];

const BOX_HEADER_LENGTH = 8;
/** The header, the version with the flags, and the entry count. */
const TABLE_HEADER_LENGTH = 16;

export interface ByteRange {
  offset: number;
  byteCount: number;
}

export interface DataTrack {
  /** The offset of the `trak` box within its `moov` box. */
  boxOffset: number;
  /** Where the file holds the track's samples. */
  chunks: ByteRange[];
}

function* iterateBoxes(parent: Buffer, type: string): Generator<Buffer> {
  for (let offset = BOX_HEADER_LENGTH; offset + BOX_HEADER_LENGTH <= parent.length;) {
    const box = parent.subarray(offset, offset + parent.readUInt32BE(offset));
    if (box.length < BOX_HEADER_LENGTH) return;

    if (box.toString('latin1', 4, 8) === type) yield box;
    offset += box.length;
  }
}

function findBox(parent: Buffer, [type, ...childTypes]: string[]): Buffer | undefined {
  if (!type) return parent;

  const [box] = iterateBoxes(parent, type);
  return box && findBox(box, childTypes);
}

function readChunkOffsets(sampleTable: Buffer): number[] {
  const longOffsets = findBox(sampleTable, ['co64']);
  const box = longOffsets ?? findBox(sampleTable, ['stco']);
  const offsets: number[] = [];

  for (let index = 0; box && index < box.readUInt32BE(12); index++) {
    offsets.push(
      longOffsets
        ? Number(box.readBigUInt64BE(TABLE_HEADER_LENGTH + index * 8))
        : box.readUInt32BE(TABLE_HEADER_LENGTH + index * 4),
    );
  }
  return offsets;
}

/** `stsz` holds either one size for all samples, or 0 and the size of each. */
function sumSampleSizes(sizes: Buffer, firstIndex: number, sampleCount: number): number {
  const commonSize = sizes.readUInt32BE(12);
  if (commonSize > 0) return commonSize * sampleCount;

  let byteCount = 0;
  for (let index = firstIndex; index < firstIndex + sampleCount; index++) {
    byteCount += sizes.readUInt32BE(20 + index * 4);
  }
  return byteCount;
}

/** Each 12-byte entry of `stsc` gives the sample count of the chunks from its one-based number on. */
function listChunks(track: Buffer): ByteRange[] {
  const sampleTable = findBox(track, ['mdia', 'minf', 'stbl']);
  const sampleCounts = sampleTable && findBox(sampleTable, ['stsc']);
  const sizes = sampleTable && findBox(sampleTable, ['stsz']);
  if (!sampleTable || !sampleCounts || !sizes) return [];

  let entryOffset = TABLE_HEADER_LENGTH;
  let sampleCount = 0;
  let sampleIndex = 0;

  return readChunkOffsets(sampleTable).map((offset, index) => {
    if (entryOffset < sampleCounts.length && sampleCounts.readUInt32BE(entryOffset) === index + 1) {
      sampleCount = sampleCounts.readUInt32BE(entryOffset + 4);
      entryOffset += 12;
    }

    const byteCount = sumSampleSizes(sizes, sampleIndex, sampleCount);
    sampleIndex += sampleCount;
    return { offset, byteCount };
  });
}

function isDataTrack(track: Buffer): boolean {
  const handlerType = findBox(track, ['mdia', 'hdlr'])?.toString('latin1', 16, 20);
  return DATA_HANDLER_TYPES.some((type) => type === handlerType);
}

/** `movie` is a whole `moov` box. Throws a `RangeError` for a truncated sample table. */
export function listDataTracks(movie: Buffer): DataTrack[] {
  const tracks: DataTrack[] = [];

  for (const track of iterateBoxes(movie, 'trak')) {
    if (isDataTrack(track)) {
      tracks.push({ boxOffset: track.byteOffset - movie.byteOffset, chunks: listChunks(track) });
    }
  }
  return tracks;
}
