import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@domkrat/core/common/localTime';
import { deleteUnreferencedMedia } from '@domkrat/server/modules/media/deleteUnreferencedMedia';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestProcedure } from '../support/knowledgeFixtures';
import { createTestRecommendation } from '../support/marketingFixtures';
import { createMediaClient, createTestImage, createTestVideo } from '../support/mediaFixtures';
import { createTestOrder } from '../support/orderFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData, signIn } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const photoBytes = await createTestImage(8, 8).jpeg().toBuffer();

let orgId, director, photoId;
beforeEach(async () => {
  ({ orgId, director } = await createTestOrganisation(server));
  photoId = (await createMediaClient(server, director).uploadPhoto(photoBytes)).data.id;
});

/** Runs the cleanup before and after moving the clock. */
async function advanceDays(dayCount: number) {
  await deleteUnreferencedMedia(server.services);
  server.clock.advanceTime(dayCount * DAY_MS);
  await deleteUnreferencedMedia(server.services);
  director = await signIn(server, director.login);
}

function listStoredIds() {
  return readdir(path.join(server.services.settings.mediaDirectory, orgId));
}

function attachPhoto(recordPath: string) {
  return requireData(director.post(`${recordPath}/photos`, { photo_ids: [photoId] }));
}

/** The photo is attached to an item for 91 days. */
async function attachAndRemovePhoto() {
  const item = await createTestItem(director);
  await attachPhoto(`/items/${item.id}`);
  await advanceDays(91);
  await requireData(director.delete(`/items/${item.id}/photos/${photoId}`));
}

describe('deleteUnreferencedMedia', () => {
  it('deletes a photo 91 days after its removal', async () => {
    await attachAndRemovePhoto();

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([]);
  });

  it('deletes a photo that was attached and removed between two cleanups', async () => {
    const order = await createTestOrder(director);
    await attachPhoto(`/orders/${order.id}`);
    await requireData(director.delete(`/orders/${order.id}/photos/${photoId}`));

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([]);
  });

  it("keeps an unsent edit's photo when another photo is removed", async () => {
    const unsentPhoto = await requireData(
      createMediaClient(server, director).uploadPhoto(photoBytes),
    );
    await attachAndRemovePhoto();

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([unsentPhoto.id]);
  });

  it('makes the download of a deleted file a 404', async () => {
    await attachAndRemovePhoto();
    await advanceDays(91);

    const response = await createMediaClient(server, director).downloadFile(`/media/${photoId}`);

    expect(response.status).toBe(404);
  });

  it('keeps a photo whose edit is still unsent after 91 days', async () => {
    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it('deletes a video that was never attached', async () => {
    const video = await requireData(
      createMediaClient(server, director).uploadVideo(createTestVideo()),
    );

    await advanceDays(91);

    expect(await listStoredIds()).not.toContain(video.id);
  });

  it('keeps a photo that is attached again 89 days after its removal', async () => {
    await attachAndRemovePhoto();
    await advanceDays(89);
    await attachPhoto(`/items/${(await createTestItem(director)).id}`);

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it.each(['text', 'uuid'])('keeps a file that only a new %s[] column lists', async (type) => {
    const { pool } = server.services;
    await attachAndRemovePhoto();
    await pool.query(`create table inspections_${type} (org_id uuid, damage_photos ${type}[])`);
    await pool.query(`insert into inspections_${type} values ($1, $2)`, [orgId, [photoId]]);

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it('has no media column to miss: each one is an array of ids', async () => {
    const { rows } = await server.services.pool.query(`
      select table_name, column_name from information_schema.columns
      where table_schema = 'public' and udt_name not in ('_text', '_uuid', 'bool', 'int4', 'int8')
        and column_name ~ '(^|_)(photo|image|video|media|logo|avatar|attachment)s?(_ids?)?$'
    `);

    expect(rows).toEqual([]);
  });

  it('has the trigger mark_referenced_media on each table with photos', async () => {
    const { rows } = await server.services.pool.query(`
      select table_name::text from information_schema.columns
      where table_schema = 'public' and column_name in ('photos', 'media')
      except select tgrelid::regclass::text from pg_trigger where tgname = 'mark_referenced_media'
    `);

    expect(rows).toEqual([]);
  });

  it('counts the grace period from the removal of the last reference', async () => {
    await attachAndRemovePhoto();

    await advanceDays(89);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it("keeps an order's photo", async () => {
    await attachPhoto(`/orders/${(await createTestOrder(director)).id}`);

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it("keeps a recommendation's photo", async () => {
    const order = await createTestOrder(director);
    await createTestRecommendation(director, order, { photos: [photoId] });

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });

  it("keeps a doc's media", async () => {
    await createTestProcedure(director, { media: [photoId] });

    await advanceDays(91);

    expect(await listStoredIds()).toEqual([photoId]);
  });
});
