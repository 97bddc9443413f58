import { addMilliseconds, MINUTE_MS } from '@domkrat/core/common/localTime';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { listSyncedRows, requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let admin, director;
beforeEach(async () => {
  ({ admin, director } = await createTestOrganisation(server));
});

describe('Idempotency-Key', () => {
  const headers = { 'Idempotency-Key': 'key-1' };

  it('writes once for 10 concurrent requests with one key', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => admin.post('/clients', { name: 'Орлова' }, headers)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(200));
    expect(await listSyncedRows(admin, 'clients')).toHaveLength(1);
  });

  it('answers 422 for the same key with another body', async () => {
    await requireData(admin.post('/clients', { name: 'Орлова' }, headers));

    const response = await admin.post('/clients', { name: 'Гусев' }, headers);

    expect(response).toMatchObject({ status: 422, error: { code: 'idempotency_key_reused' } });
  });

  it('is scoped to the employee', async () => {
    await requireData(admin.post('/clients', { name: 'Орлова' }, headers));

    expect((await director.post('/clients', { name: 'Гусев' }, headers)).data.name).toBe('Гусев');
  });
});

describe('last write wins per field', () => {
  let client;
  beforeEach(async () => {
    client = await requireData(admin.post('/clients', { name: 'Орлова' }));
  });

  function editClient(employee, changedFields, ageMinutes) {
    return employee.patch(`/clients/${client.id}`, changedFields, {
      edited_at: addMilliseconds(server.clock.now(), -ageMinutes * MINUTE_MS),
      base_revision: client.revision,
    });
  }

  it('keeps concurrent edits of different fields without a conflict', async () => {
    await requireData(editClient(admin, { name: 'Орлова Мария' }, 1));

    const response = await editClient(director, { notes: 'Звонить вечером' }, 2);

    expect(response).toMatchObject({
      data: { name: 'Орлова Мария', notes: 'Звонить вечером' },
      conflicts: [],
    });
  });

  it('keeps the later edit when the earlier one arrives last', async () => {
    await requireData(editClient(admin, { notes: 'later' }, 1));

    const { data, conflicts } = await editClient(director, { notes: 'earlier' }, 2);

    expect(data.notes).toBe('later');
    expect(conflicts).toMatchObject([
      { field: 'notes', losing_value: 'earlier', is_applied: false },
    ]);
  });

  it('reports a conflict when the request overwrites an unseen edit', async () => {
    await requireData(editClient(admin, { notes: 'earlier' }, 2));

    const { conflicts } = await editClient(director, { notes: 'later' }, 1);

    expect(conflicts).toMatchObject([
      { field: 'notes', losing_value: 'earlier', is_applied: true },
    ]);
  });

  it('reports no conflict for consecutive edits of one device', async () => {
    await requireData(editClient(admin, { notes: 'first' }, 2));

    expect((await editClient(admin, { notes: 'second' }, 1)).conflicts).toEqual([]);
  });

  it('caps edited_at at the server time', async () => {
    await requireData(editClient(admin, { notes: 'future' }, -600));

    const { data } = await director.patch(`/clients/${client.id}`, { notes: 'present' });

    expect(data.notes).toBe('present');
  });
});

describe('request validation', () => {
  it('answers 400 for malformed JSON', async () => {
    const response = await fetch(`${server.apiUrl}/auth/verify`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: '{',
    });

    expect(response.status).toBe(400);
  });

  it('answers 413 for a body over 1 MB', async () => {
    expect((await admin.post('/clients', { name: 'x'.repeat(2 ** 20) })).status).toBe(413);
  });

  it('answers 422 with the path of a field that holds a NUL character', async () => {
    const response = await admin.post('/clients', { name: 'a\0b' });

    expect(response).toMatchObject({
      status: 422,
      error: { details: { issues: [{ path: 'name' }] } },
    });
  });

  it('answers 404 for an id that is not a UUID', async () => {
    expect((await admin.get('/clients/42')).status).toBe(404);
  });
});
