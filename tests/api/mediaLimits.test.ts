import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@domkrat/core/common/localTime';
import { createMetrics } from '@domkrat/server/metrics';
import { setMediaQuotaCommand } from '@domkrat/server/modules/media/mediaQuota';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { overrideLimits } from '../support/limitFixtures';
import { createMediaClient, createTestImage, createTestVideo } from '../support/mediaFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation, createTestSession } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const LOCATION = '+55.7558+037.6173/';

let orgId, director, mediaClient;
beforeEach(async () => {
  ({ orgId, director } = await createTestOrganisation(server));
  mediaClient = createMediaClient(server, director);
});

function buildBox(type: string, ...children: (Buffer | string)[]) {
  const box = Buffer.concat([Buffer.alloc(8), ...children.map((child) => Buffer.from(child))]);
  box.writeUInt32BE(box.length);
  box.write(type, 4, 'latin1');
  return box;
}

function buildMp4(metadataBox: Buffer) {
  return Buffer.concat([
    buildBox('ftyp', 'isom0000'),
    buildBox('mdat', 'frames'),
    buildBox('moov', buildBox('trak', buildBox('tkhd', 'track')), metadataBox),
  ]);
}

async function uploadAndDownloadVideo(bytes: Buffer) {
  return downloadVideo(await requireData(mediaClient.uploadVideo(bytes)));
}

async function downloadVideo({ id }: { id: string }) {
  return Buffer.from(await (await mediaClient.downloadFile(`/media/${id}`)).arrayBuffer());
}

describe('image limits', () => {
  it.each([
    ['jpeg', 'jpeg_megapixels'],
    ['png', 'image_megapixels'],
  ])('refuse a %s over %s', async (format, limit) => {
    overrideLimits(server, { [limit]: 1 });
    const bytes = await createTestImage(1001, 1000).toFormat(format).toBuffer();

    expect(await mediaClient.uploadPhoto(bytes)).toMatchObject({
      status: 422,
      error: { code: 'unsupported_photo', details: { limit, max_value: 1 } },
    });
  });

  it('accept a JPEG with extraneous bytes before a marker', async () => {
    const hex = (await createTestImage().jpeg().toBuffer()).toString('hex');
    const bytes = Buffer.from(hex.replace('ffda', '010203ffda'), 'hex');

    expect((await mediaClient.uploadPhoto(bytes)).status).toBe(200);
  });
});

describe('video metadata', () => {
  it.each([
    ['Android', buildBox('udta', buildBox('©xyz', LOCATION))],
    ['iOS', buildBox('meta', buildBox('ilst', LOCATION))],
  ])('of %s is replaced with padding', async (_platform, metadataBox) => {
    expect(await uploadAndDownloadVideo(buildMp4(metadataBox))).toEqual(
      buildMp4(buildBox('free', Buffer.alloc(26))),
    );
  });

  it('that 1.0.0 stored is erased before the first downloads', async () => {
    const { settings, pool } = server.services;
    const bytes = buildMp4(buildBox('udta', buildBox('©xyz', LOCATION)));
    const video = await requireData(mediaClient.uploadVideo(bytes));
    await writeFile(path.join(settings.mediaDirectory, orgId, video.id, 'content'), bytes);
    await pool.query('update media_files set has_metadata = true where id = $1', [video.id]);

    const downloads = await Promise.all([downloadVideo(video), downloadVideo(video)]);

    expect(downloads).toEqual(Array(2).fill(buildMp4(buildBox('free', Buffer.alloc(26)))));
  });

  it('of WebM is replaced with padding', async () => {
    const header = '1a45dfa3874282847765626d18538067ff';
    const tags = `1254c36792${Buffer.from(LOCATION).toString('hex')}`;
    const cluster = '1f43b67583e78100';

    const bytes = await uploadAndDownloadVideo(Buffer.from(header + tags + cluster, 'hex'));

    expect(bytes.toString('hex')).toBe(`${header}ec010000000000000e${'00'.repeat(14)}${cluster}`);
  });
});

describe('a GPS track', () => {
  function buildTable(type: string, ...values: number[]) {
    return buildBox(type, Buffer.from(Uint32Array.of(0, ...values).buffer).swap32());
  }

  /** The samples start at offset 24. The track has two samples in one chunk and one in another. */
  function buildVideo(samples: string, { boxType = 'trak', handler = 'meta', sizes = [3, 3, 4] }) {
    const sampleTable = buildBox(
      'stbl',
      buildTable('stsc', 2, 1, 2, 1, 2, 1, 1),
      buildTable('stsz', 0, 3, ...sizes),
      buildTable('stco', 2, 29, 40),
    );
    const media = buildBox(
      'mdia',
      buildBox('hdlr', Buffer.alloc(8), handler),
      buildBox('minf', sampleTable),
    );

    return Buffer.concat([
      buildBox('ftyp', 'isom0000'),
      buildBox('mdat', samples),
      buildBox('moov', buildBox(boxType, media)),
    ]);
  }

  const samples = 'frameN55E37frameN55Eframe';

  it('is erased between the frames', async () => {
    expect(await uploadAndDownloadVideo(buildVideo(samples, {}))).toEqual(
      buildVideo('frame\0\0\0\0\0\0frame\0\0\0\0frame', { boxType: 'free' }),
    );
  });

  it('is told from a video track by its handler', async () => {
    const bytes = buildVideo(samples, { handler: 'vide' });

    expect(await uploadAndDownloadVideo(bytes)).toEqual(bytes);
  });

  it.each([
    ['a truncated size table', [3]],
    ['samples larger than the file', [3, 3, 4_000_000_000]],
  ])('with %s is refused', async (_description, sizes) => {
    const { error } = await mediaClient.uploadVideo(buildVideo(samples, { sizes }));

    expect(error.code).toBe('unsupported_video');
  });
});

describe('media quota', () => {
  const videoBytes = createTestVideo(600_000);

  let video;
  beforeEach(async () => {
    await setMediaQuotaCommand.run(server.services, { orgId, gigabytes: '0.001' });
    video = await requireData(mediaClient.uploadVideo(videoBytes));
  });

  it('refuses a file that exceeds it', async () => {
    expect(await mediaClient.uploadVideo(videoBytes)).toMatchObject({
      status: 413,
      error: { code: 'media_quota_exceeded', details: { max_value: 1 } },
    });
  });

  it('accepts a repeated upload of a stored file', async () => {
    expect((await mediaClient.uploadVideo(videoBytes, video.id)).status).toBe(200);
  });

  it('does not apply to another organisation', async () => {
    const otherClient = createMediaClient(server, (await createTestOrganisation(server)).director);

    expect((await otherClient.uploadVideo(createTestVideo(2_000_000))).status).toBe(200);
  });

  it('is raised by the CLI', async () => {
    await setMediaQuotaCommand.run(server.services, { orgId, gigabytes: '1' });

    expect((await mediaClient.uploadVideo(videoBytes)).status).toBe(200);
  });

  it('regains the space of a deleted file', async () => {
    await server.advanceTime(DAY_MS);
    await server.advanceTime(91 * DAY_MS);
    const newClient = createMediaClient(server, await createTestSession(server, director.login));

    expect((await newClient.uploadVideo(videoBytes)).status).toBe(200);
  });
});

describe('full media volume', () => {
  it('answers 507 and counts the refusal', async () => {
    overrideLimits(server, { media_reserve_megabytes: Number.MAX_SAFE_INTEGER });

    expect(await mediaClient.uploadVideo(createTestVideo())).toMatchObject({
      status: 507,
      error: { code: 'media_storage_full' },
    });
    expect(await createMetrics(server.services).registry.metrics()).toContain(
      'domkrat_limit_refusals_total{limit="media_reserve_megabytes"} 1',
    );
  });
});
