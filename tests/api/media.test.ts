import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createMediaClient, createTestImage, createTestVideo } from '../support/mediaFixtures';
import { createTestClient, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const photoBytes = await createTestImage().jpeg().toBuffer();

let organisation, mediaClient;
beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  mediaClient = createMediaClient(server, organisation.director);
});

async function readImageMetadata(mediaPath) {
  const response = await mediaClient.downloadFile(mediaPath);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('PUT /media/photos/:id', () => {
  it('stores a large PNG as a JPEG of at most 1,600 pixels', async () => {
    const { data } = await mediaClient.uploadPhoto(
      await createTestImage(3200, 2400).png().toBuffer(),
    );

    expect(await readImageMetadata(`/media/${data.id}`)).toMatchObject({
      format: 'jpeg',
      width: 1600,
      height: 1200,
    });
  });

  it('creates a square thumbnail', async () => {
    const { data } = await mediaClient.uploadPhoto(photoBytes);

    expect(await readImageMetadata(`/media/${data.id}/thumbnail`)).toMatchObject({
      width: 320,
      height: 320,
    });
  });

  it('applies the EXIF orientation', async () => {
    const bytes = await createTestImage().withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { data } = await mediaClient.uploadPhoto(bytes);

    expect(await readImageMetadata(`/media/${data.id}`)).toMatchObject({ width: 600, height: 800 });
  });

  it('keeps the first file when an id is repeated', async () => {
    const { data } = await mediaClient.uploadPhoto(photoBytes);

    await requireData(
      mediaClient.uploadPhoto(await createTestImage(100, 100).jpeg().toBuffer(), data.id),
    );

    expect((await readImageMetadata(`/media/${data.id}`)).width).toBe(800);
  });

  it('accepts concurrent uploads of one id', async () => {
    const id = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => mediaClient.uploadPhoto(photoBytes, id)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', photoBytes.subarray(0, 1000)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('rejects %s', async (_description, bytes) => {
    expect((await mediaClient.uploadPhoto(bytes)).error.code).toBe('unsupported_photo');
  });

  it('answers 413 for a file over 10 MB', async () => {
    expect(await mediaClient.uploadPhoto(Buffer.alloc(10 * 1024 * 1024 + 1))).toMatchObject({
      status: 413,
      error: { code: 'media_too_large', details: { max_megabytes: 10 } },
    });
  });

  it('leaves no temporary file after a rejection', async () => {
    expect((await mediaClient.uploadPhoto(Buffer.from('not an image'))).status).toBe(422);

    expect(await readdir(path.join(server.services.settings.mediaDirectory, 'uploads'))).toEqual(
      [],
    );
  });

  it('answers 400 without a multipart body', async () => {
    expect((await organisation.admin.put(`/media/photos/${randomUUID()}`)).status).toBe(400);
  });

  it('answers 401 without an access token', async () => {
    const response = await createTestClient(server.apiUrl).put(`/media/photos/${randomUUID()}`);

    expect(response.status).toBe(401);
  });
});

describe('PUT /media/videos/:id', () => {
  it('stores a video that exceeds the photo limit', async () => {
    const { data } = await mediaClient.uploadVideo(createTestVideo(12_000_000));

    expect(data).toMatchObject({ content_type: 'video/mp4', byte_count: 12_000_000 });
  });

  it('rejects a file that is not a video', async () => {
    expect((await mediaClient.uploadVideo(photoBytes)).error.code).toBe('unsupported_video');
  });

  it('answers 403 without knowledge.edit', async () => {
    const mechanicClient = createMediaClient(server, organisation.mechanic);

    expect((await mechanicClient.uploadVideo(createTestVideo())).status).toBe(403);
  });
});

describe('media downloads', () => {
  let video, link;
  beforeEach(async () => {
    video = await requireData(mediaClient.uploadVideo(createTestVideo()));
    link = await requireData(organisation.director.get(`/media/${video.id}/playback-link`));
  });

  it('answers 401 without an access token', async () => {
    expect((await fetch(`${server.apiUrl}/media/${video.id}`)).status).toBe(401);
  });

  it.each(['', '/playback-link'])(
    'answers 404 to another organisation at /media/:id%s',
    async (suffix) => {
      const { director } = await createTestOrganisation(server);

      expect((await director.get(`/media/${video.id}${suffix}`)).status).toBe(404);
    },
  );

  it('serves a byte range through a playback link', async () => {
    const response = await fetch(server.apiUrl + link.path, { headers: { Range: 'bytes=4-7' } });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  it('rejects a playback token of another file', async () => {
    const otherVideo = await requireData(mediaClient.uploadVideo(createTestVideo()));

    const response = await fetch(server.apiUrl + link.path.replace(video.id, otherVideo.id));

    expect(response.status).toBe(401);
  });

  it('rejects a malformed playback token', async () => {
    expect((await fetch(`${server.apiUrl}/media/${video.id}/stream?token=abc`)).status).toBe(401);
  });

  it('rejects a playback link after sign-out', async () => {
    await requireData(organisation.director.post('/auth/sign-out'));

    expect((await fetch(server.apiUrl + link.path)).status).toBe(401);
  });

  it('rejects an expired playback link', async () => {
    server.clock.setTime(link.expires_at);

    expect((await fetch(server.apiUrl + link.path)).status).toBe(401);
  });
});
