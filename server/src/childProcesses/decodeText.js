import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding.js';

/** Decodes UTF-8, UTF-16 with a byte order mark, or Windows-1251. */
export function decodeText(bytes) {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1251');
}
