import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, getColumnId, getOrder } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, customColumn;
beforeEach(async () => {
  ({ director } = await createTestOrganisation(server));
  customColumn = await requireData(director.post('/board-columns', { title: 'Мойка' }));
});

async function listColumnTitles() {
  return (await director.get('/board-columns')).data.map((column) => column.title);
}

async function deleteColumn(columnId: string, targetSystemStatus: string) {
  const targetColumnId = await getColumnId(director, targetSystemStatus);
  return director.delete(`/board-columns/${columnId}`, { target_column_id: targetColumnId });
}

describe('POST /board-columns', () => {
  it('inserts the column before the ready column', async () => {
    expect(await listColumnTitles()).toEqual(['Приёмка', 'В работе', 'Мойка', 'Готов', 'Выдан']);
  });

  it('rejects a title that differs from another only by case', async () => {
    const { error } = await director.post('/board-columns', { title: 'МОЙКА' });

    expect(error.code).toBe('column_title_taken');
  });

  it('rejects a thirteenth column', async () => {
    for (let columnNumber = 6; columnNumber <= 12; columnNumber++) {
      await requireData(director.post('/board-columns', { title: `Этап ${columnNumber}` }));
    }

    const { error } = await director.post('/board-columns', { title: 'Этап 13' });

    expect(error.code).toBe('column_limit_reached');
  });
});

describe('PATCH /board-columns/:id', () => {
  it('renames a system column', async () => {
    const intakeId = await getColumnId(director, 'intake');

    const { data } = await director.patch(`/board-columns/${intakeId}`, { title: 'Очередь' });

    expect(data).toMatchObject({ title: 'Очередь', system_status: 'intake' });
  });

  it('moves a column and shifts the others', async () => {
    await requireData(director.patch(`/board-columns/${customColumn.id}`, { position: 1 }));

    expect(await listColumnTitles()).toEqual(['Приёмка', 'Мойка', 'В работе', 'Готов', 'Выдан']);
  });

  it.each([0, 4, 99])('rejects position %i for a custom column', async (position) => {
    const { error } = await director.patch(`/board-columns/${customColumn.id}`, { position });

    expect(error.code).toBe('column_position_fixed');
  });

  it.each(['intake', 'handed_over'])('rejects moving the %s column', async (systemStatus) => {
    const columnId = await getColumnId(director, systemStatus);

    const { error } = await director.patch(`/board-columns/${columnId}`, { position: 2 });

    expect(error.code).toBe('column_position_fixed');
  });
});

describe('DELETE /board-columns/:id', () => {
  it('gives the orders the target column and its status', async () => {
    const order = await createTestOrder(director);
    await requireData(director.patch(`/orders/${order.id}`, { column_id: customColumn.id }));

    await requireData(deleteColumn(customColumn.id, 'ready'));

    expect(await getOrder(director, order)).toMatchObject({
      column_id: await getColumnId(director, 'ready'),
      status: 'ready',
    });
  });

  it('leaves no gap in the positions', async () => {
    const { data } = await deleteColumn(customColumn.id, 'intake');

    expect(data.map((column) => column.position)).toEqual([0, 1, 2, 3]);
  });

  it('rejects a system column', async () => {
    const { error } = await deleteColumn(await getColumnId(director, 'ready'), 'intake');

    expect(error.code).toBe('system_column_required');
  });

  it.each(['handed_over', 'custom'])(
    'rejects the %s column as the target',
    async (systemStatus) => {
      const { error } = await deleteColumn(customColumn.id, systemStatus);

      expect(error.code).toBe('invalid_target_column');
    },
  );
});
