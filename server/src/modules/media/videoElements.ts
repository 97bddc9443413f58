/** The longest header of an MP4 box or a WebM element. */
export const HEADER_BYTE_COUNT = 16;

interface VideoElement {
  /** The distance to the next element, which for a parent of metadata is its first child. */
  byteCount: number;
  /** Set for metadata: the header of a padding element of the same length. */
  paddingHeader?: Buffer;
  /** Set for the MP4 box that describes the tracks: its whole length. */
  movieByteCount?: number;
}

export type ElementParser = (header: Buffer) => VideoElement;

const LAST_ELEMENT: VideoElement = { byteCount: Infinity };

// Android writes the location to `udta`, iOS to `meta`, and editors to XMP in `uuid`.
const MP4_METADATA_TYPES = ['udta', 'meta', 'uuid'];

/** ISO/IEC 14496-12, 4.2. Size 1 means that a 64-bit size follows, and 0 the end of the file. */
export function parseMp4Box(header: Buffer): VideoElement {
  const size = header.readUInt32BE(0);
  const type = header.toString('latin1', 4, 8);
  const headerLength = size === 1 ? 16 : 8;
  const byteCount = size === 1 ? Number(header.readBigUInt64BE(8)) : size || Infinity;

  if (byteCount < headerLength) return LAST_ELEMENT;
  if (type === 'moov') return { byteCount: headerLength, movieByteCount: byteCount };
  if (type === 'trak') return { byteCount: headerLength };
  if (!MP4_METADATA_TYPES.includes(type)) return { byteCount };

  const paddingHeader = Buffer.from(header.subarray(0, headerLength));
  paddingHeader.write('free', 4);
  return { byteCount, paddingHeader };
}

const WEBM_SEGMENT_ID = '18538067';
const WEBM_TAGS_ID = '1254c367';
const WEBM_VOID_ID = 0xec;
const WEBM_VOID_HEADER_LENGTH = 9;

/** The leading zero bits of a variable-length integer count its additional bytes. */
function getIntegerLength(firstByte: number): number {
  return Math.clz32(firstByte) - 23;
}

/** RFC 8794. The id and the size are variable-length integers, and a size of all ones is unknown. */
export function parseWebmElement(header: Buffer): VideoElement {
  const idLength = getIntegerLength(header.readUInt8(0));
  const sizeLength = getIntegerLength(header.readUInt8(idLength));
  if (idLength > 4 || sizeLength > 8) return LAST_ELEMENT;

  const id = header.toString('hex', 0, idLength);
  const headerLength = idLength + sizeLength;
  const sizeMask = (1n << BigInt(7 * sizeLength)) - 1n;
  const size = BigInt(`0x${header.toString('hex', idLength, headerLength)}`) & sizeMask;
  if (id === WEBM_SEGMENT_ID || size === sizeMask) return { byteCount: headerLength };

  const byteCount = headerLength + Number(size);
  if (id !== WEBM_TAGS_ID || byteCount < WEBM_VOID_HEADER_LENGTH) return { byteCount };

  const paddingHeader = Buffer.alloc(Math.max(WEBM_VOID_HEADER_LENGTH, headerLength));
  paddingHeader.writeUInt8(WEBM_VOID_ID);
  paddingHeader.writeBigUInt64BE((1n << 56n) + BigInt(byteCount - WEBM_VOID_HEADER_LENGTH), 1);
  return { byteCount, paddingHeader };
}
