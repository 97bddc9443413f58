import {
  filterBoardOrders,
  groupOrdersByColumn,
} from '@domkrat/app/modules/board/model/boardColumns';
import { findDefaultTargetColumn } from '@domkrat/app/modules/board/model/findDefaultTargetColumn';
import { afterAll, describe, expect, it } from 'vitest';
import { createTestOrder } from '../support/orderFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin } = await createTestOrganisation(server);
const order = await createTestOrder(admin);
const columns = await requireData(admin.get('/board-columns'));

describe('filterBoardOrders', () => {
  it.each([
    [{ status: 'ready' }, 1],
    [{ status: 'draft' }, 0],
    [{ status: 'cancelled', closed_at: '2027-01-15T09:00:00.000Z' }, 0],
    [{ status: 'closed', closed_at: '2027-01-13T21:00:00.000Z' }, 1],
    [{ status: 'closed', closed_at: '2027-01-13T20:59:00.000Z' }, 0],
  ])('on 15 January in Moscow, maps %o to %i cards', (fields, expectedCount) => {
    const orders = filterBoardOrders([{ ...order, ...fields }], '2027-01-15', 'Europe/Moscow');

    expect(orders).toHaveLength(expectedCount);
  });
});

describe('groupOrdersByColumn', () => {
  it('sorts by the earliest promised time, then by the latest creation time', () => {
    const orders = [
      { ...order, number: 1, created_at: '2027-01-15T06:00:00.000Z' },
      { ...order, number: 2, promised_at: '2027-01-15T15:00:00.000Z' },
      { ...order, number: 3, created_at: '2027-01-15T08:00:00.000Z' },
      { ...order, number: 4, promised_at: '2027-01-15T12:00:00.000Z' },
    ];

    const [intake] = groupOrdersByColumn(orders, columns);

    expect(intake.orders.map(({ number }) => number)).toEqual([4, 2, 3, 1]);
  });
});

describe('findDefaultTargetColumn', () => {
  it('skips the ready column that precedes the deleted one', () => {
    const deletedColumn = { ...columns[0], id: 'washing', system_status: 'custom', position: 3 };

    expect(findDefaultTargetColumn(columns, deletedColumn).system_status).toBe('in_progress');
  });
});
