import { randomUUID } from 'node:crypto';
import { listPendingProcedures } from '@domkrat/core/knowledge/acknowledgements';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  createTestProcedure,
  findAcknowledgement,
  PROCEDURE_FIELDS,
} from '../support/knowledgeFixtures';
import { createMediaClient, createTestVideo } from '../support/mediaFixtures';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let orgId, director, mechanic, procedure, path;
beforeEach(async () => {
  ({ orgId, director, mechanic } = await createTestOrganisation(server));
  procedure = await createTestProcedure(director);
  path = `/docs/${procedure.id}`;
});

async function readSyncedTables(employee) {
  return (await requireData(employee.get('/sync'))).changes;
}

async function countPendingProcedures(employee) {
  const { docs = [], acknowledgements = [] } = await readSyncedTables(employee);
  return listPendingProcedures(docs, acknowledgements, employee.id).length;
}

function sendAcknowledgement(fields = {}) {
  return mechanic.post(`${path}/acknowledgements`, { version: 1, ...fields });
}

function resetAcknowledgements() {
  return requireData(director.patch(path, { body: 'Новые правила' }, { require_ack_again: true }));
}

describe('POST /docs', () => {
  it('makes a required procedure pending for the team', async () => {
    expect(await countPendingProcedures(mechanic)).toBe(1);
  });

  it('makes it pending for an employee who is added later', async () => {
    expect(await countPendingProcedures(await createTestEmployee(server, orgId))).toBe(1);
  });

  it('does not make it pending for its author', async () => {
    expect(await countPendingProcedures(director)).toBe(0);
  });

  it('notifies the team about a procedure but not about an article', async () => {
    await requireData(director.post('/docs', { kind: 'article', title: 'ГРМ', body: 'Метки' }));

    expect((await readSyncedTables(mechanic)).notifications).toMatchObject([
      {
        kind: 'procedure_published',
        body: 'Приёмка автомобиля',
        screen_path: `doc/${procedure.id}`,
      },
    ]);
  });

  it('identifies the videos among the media', async () => {
    const video = await requireData(
      createMediaClient(server, director).uploadVideo(createTestVideo()),
    );

    const doc = await createTestProcedure(director, { media: [randomUUID(), video.id] });

    expect(doc.video_ids).toEqual([video.id]);
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a blank body', { body: '\n' }],
    ['a body of 30,001 characters', { body: 'а'.repeat(30_001) }],
    ['a required article', { kind: 'article' }],
  ])('rejects %s', async (_description, fields) => {
    expect((await director.post('/docs', { ...PROCEDURE_FIELDS, ...fields })).status).toBe(422);
  });

  it('needs knowledge.edit', async () => {
    expect((await mechanic.post('/docs', PROCEDURE_FIELDS)).status).toBe(403);
  });
});

describe('/docs/:id/acknowledgements', () => {
  it('ends the pending state', async () => {
    await requireData(sendAcknowledgement());

    expect(await countPendingProcedures(mechanic)).toBe(0);
  });

  it('keeps the device time of the first acknowledgement', async () => {
    await requireData(sendAcknowledgement({ edited_at: '2026-01-15T09:00:00Z' }));

    await requireData(sendAcknowledgement());

    expect(await findAcknowledgement(director, procedure, mechanic)).toMatchObject({
      at: '2026-01-15T09:00:00.000Z',
    });
  });

  it('does not count a late acknowledgement of a superseded version', async () => {
    await resetAcknowledgements();

    await requireData(sendAcknowledgement({ version: 1 }));

    expect(await countPendingProcedures(mechanic)).toBe(1);
  });

  it('accepts a late acknowledgement of a deleted procedure', async () => {
    await requireData(director.delete(path));

    expect((await sendAcknowledgement()).status).toBe(200);
  });

  it('rejects a version that does not exist yet', async () => {
    expect((await sendAcknowledgement({ version: 2 })).status).toBe(422);
  });

  it("does not sync another employee's acknowledgement", async () => {
    expect(await readSyncedTables(mechanic)).not.toHaveProperty('acknowledgements');
  });

  it('needs knowledge.edit for the list', async () => {
    expect((await mechanic.get(`${path}/acknowledgements`)).status).toBe(403);
  });
});

describe('PATCH /docs/:id', () => {
  beforeEach(() => requireData(sendAcknowledgement()));

  it('keeps the acknowledgements after an ordinary edit', async () => {
    await requireData(director.patch(path, { body: 'Исправлена опечатка' }));

    expect(await countPendingProcedures(mechanic)).toBe(0);
  });

  it('makes the procedure pending again with require_ack_again', async () => {
    await resetAcknowledgements();

    expect(await countPendingProcedures(mechanic)).toBe(1);
  });

  it('rejects an edit of an outdated base_revision', async () => {
    await requireData(director.patch(path, { body: 'Первая правка' }));

    const { error } = await director.patch(
      path,
      { body: 'Вторая правка' },
      { base_revision: procedure.revision },
    );

    expect(error.code).toBe('doc_changed');
  });

  it("returns 404 for another organisation's doc", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    expect((await otherOrganisation.director.patch(path, { title: 'Выдача' })).status).toBe(404);
  });
});

describe('DELETE /docs/:id', () => {
  it('removes the doc from the cache of other devices', async () => {
    const { cursor } = await requireData(mechanic.get('/sync'));

    await requireData(director.delete(path));

    expect((await mechanic.get('/sync', { since: cursor })).data.deletions.docs).toEqual([
      procedure.id,
    ]);
  });
});
