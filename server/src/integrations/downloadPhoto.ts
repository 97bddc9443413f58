import { BYTES_PER_MEGABYTE, MAX_MEDIA_MEGABYTES } from '@domkrat/core/media/schemas';
import { SEND_TIMEOUT_MS } from './messageSender';

/** No error names `url`, which can hold a token. */
export async function downloadPhoto(
  url: string,
  headers?: Record<string, string>,
): Promise<Buffer> {
  const { ok, status, body } = await fetch(url, {
    headers,
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  if (!ok || !body) {
    throw new Error(`The download of a photo answered with status ${status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_MEDIA_MEGABYTES.photo * BYTES_PER_MEGABYTE) {
      throw new Error(`The photo exceeds ${MAX_MEDIA_MEGABYTES.photo} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
