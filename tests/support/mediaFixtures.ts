import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { readEnvelope } from './readEnvelope';
import type { TestEmployee } from './testClient';
import type { TestServer } from './testServer';

export function createTestImage(width = 800, height = 600, background = 'teal') {
  return sharp({ create: { width, height, background, channels: 3 } });
}

/** Has the signature of an MP4 file but no playable content. */
export function createTestVideo(byteCount = 1000) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write('ftypisom', 4);
  return bytes;
}

export function createMediaClient(server: TestServer, employee: TestEmployee) {
  const authorization = { Authorization: `Bearer ${employee.tokens.access_token}` };

  async function uploadFile(path: string, bytes: Buffer) {
    const body = new FormData();
    body.append('file', new Blob([bytes]), 'upload');
    const response = await fetch(server.apiUrl + path, {
      method: 'PUT',
      headers: authorization,
      body,
    });

    return readEnvelope(response);
  }

  return {
    uploadPhoto: (bytes: Buffer, id = randomUUID()) => uploadFile(`/media/photos/${id}`, bytes),
    uploadVideo: (bytes: Buffer, id = randomUUID()) => uploadFile(`/media/videos/${id}`, bytes),
    downloadFile: (path: string, headers = {}) =>
      fetch(server.apiUrl + path, { headers: { ...authorization, ...headers } }),
  };
}
