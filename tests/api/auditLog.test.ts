import { describeAuditEntry } from '@domkrat/app/modules/audit/model/describeAuditEntry';
import { createEmptyTables } from '@domkrat/app/sync/tables';
import { AUDIT_KIND_ACTIONS } from '@domkrat/core/audit/auditKinds';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { payTestOrder, sendRefund } from '../support/paymentFixtures';
import { createTestPayEntry } from '../support/payrollFixtures';
import { openTestShift } from '../support/shiftFixtures';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

let director, admin, mechanic;
beforeEach(async () => {
  // 16 January, 01:00 in Moscow.
  server.clock.setTime('2027-01-15T22:00:00Z');
  ({ director, admin, mechanic } = await createTestOrganisation(server));
});

const actionDescriptions = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('../../app/src/modules/*/model/*ActionDescriptions.ts', { eager: true }),
  ).flatMap(Object.values),
);

function listEntries(query = {}, viewer = director) {
  return requireData(viewer.get('/audit-log', query));
}

/** Returns the title and the lines of each entry, with plain spaces. */
async function listEntryTexts(kind) {
  const entries = await listEntries({ kind });

  return entries
    .map((entry) => describeAuditEntry(entry, actionDescriptions, createEmptyTables()))
    .map(({ title, values }) => [title, ...values].map((text) => text.replace(/\s/g, ' ')));
}

function getLinePath(order) {
  return `/orders/${order.id}/lines/${order.lines[0].id}`;
}

describe('entries of GET /audit-log', () => {
  it('lists a discount on a new line', async () => {
    await createTestOrder(admin, { lines: [{ ...SERVICE_LINE, discount_pct: 15 }] });

    expect(await listEntryTexts('discount')).toEqual([['Дана скидка', 'Замена масла: 15%']]);
  });

  it('lists a discount on an existing line with the order number', async () => {
    await requireData(admin.patch(getLinePath(await createTestOrder(admin)), { discount_pct: 10 }));

    expect(await listEntries()).toMatchObject([
      { kind: 'discount', order_number: 1, details: { after: { discount_pct: 10 } } },
    ]);
  });

  it('omits a line edit that keeps the price', async () => {
    await requireData(admin.patch(getLinePath(await createTestOrder(admin)), { qty: 2 }));

    expect(await listEntries()).toEqual([]);
  });

  it('lists a deleted line', async () => {
    await requireData(admin.delete(getLinePath(await createTestOrder(admin))));

    expect(await listEntries()).toMatchObject([{ kind: 'deletion', details: { total: 200_000 } }]);
  });

  it('lists a refund', async () => {
    const tenders = [{ method: 'cash', amount: 200_000 }];
    await openTestShift(director);
    const order = await payTestOrder(director, await createTestOrder(director), { tenders });

    await requireData(sendRefund(director, order, { tenders }));

    expect(await listEntryTexts('refund')).toEqual([
      ['Оформлен возврат', 'Наличные: 2 000 ₽', 'Причина: Клиент отказался'],
    ]);
  });

  it('lists a write-off', async () => {
    const item = await createTestItem(admin);

    await requireData(
      admin.post(`/items/${item.id}/write-offs`, { qty: 2, comment: 'Заводской брак' }),
    );

    expect(await listEntryTexts('stock')).toEqual([
      ['Списан товар', 'Фильтр масляный: −2 шт', 'Причина: Заводской брак'],
    ]);
  });

  it('lists the permissions that a role change grants and revokes', async () => {
    await requireData(director.patch(`/employees/${mechanic.id}`, { role: 'cashier' }));

    expect(await listEntryTexts('team')).toEqual([
      [
        'Изменены права',
        expect.any(String),
        'Механик → Кассир',
        'Выдано: «Контакты клиентов», «Возвраты»',
        'Снято: «Заказы»',
      ],
    ]);
  });

  it('lists a change of the till mode', async () => {
    await requireData(director.patch('/organisation', { till_mode: 'cashier' }));

    expect(await listEntryTexts('settings')).toEqual([
      ['Изменены настройки', 'Режим кассы: Кассу ведёт механик → Отдельный кассир'],
    ]);
  });

  it('has a specific Russian title for every listed action', () => {
    const undescribedActions = Object.values(AUDIT_KIND_ACTIONS)
      .flat()
      .filter(
        (action) =>
          describeAuditEntry({ action, details: {} }, actionDescriptions, createEmptyTables())
            .title === 'Изменены данные',
      );

    expect(undescribedActions).toEqual([]);
  });
});

describe('filters of GET /audit-log', () => {
  beforeEach(async () => {
    await openTestShift(admin);
    await requireData(director.patch(`/employees/${mechanic.id}`, { name: 'Сергей' }));
  });

  it('filters by the author', async () => {
    expect(await listEntries({ employee_id: admin.id })).toMatchObject([
      { action: 'shift.opened' },
    ]);
  });

  it.each([
    ['2027-01-15', 0],
    ['2027-01-16', 2],
    ['2027-01-17', 0],
  ])('finds on the local date %s %i entries', async (date, entryCount) => {
    expect(await listEntries({ start_date: date, end_date: date })).toHaveLength(entryCount);
  });

  it('continues with older entries from next_cursor', async () => {
    const { next_cursor } = await director.get('/audit-log', { limit: 1 });

    expect(await listEntries({ cursor: next_cursor })).toMatchObject([{ action: 'shift.opened' }]);
  });
});

describe('access to GET /audit-log', () => {
  it('needs team.manage', async () => {
    expect((await admin.get('/audit-log')).status).toBe(403);
  });

  it.each([{}, { kind: 'payroll' }])(
    'omits pay entries from query %o without payroll.manage',
    async (query) => {
      await requireData(
        director.patch(`/employees/${admin.id}`, { permissions: { 'team.manage': true } }),
      );
      await createTestPayEntry(director, mechanic);

      const entries = await listEntries(query, admin);

      expect(entries.map(({ kind }) => kind)).not.toContain('payroll');
    },
  );

  it('stores no values of pay terms', async () => {
    await requireData(director.patch(`/employees/${mechanic.id}`, { monthly_base_pay: 3_000_000 }));

    expect((await listEntries()).map(({ details }) => Object.keys(details))).toEqual([['name']]);
  });

  it('stores no values of a corrected cost', async () => {
    const item = await createTestItem(admin);

    await requireData(admin.patch(`/items/${item.id}`, { cost: 41_000 }));

    expect((await listEntries()).map(({ details }) => details)).toEqual([
      { name: 'Фильтр масляный' },
    ]);
  });
});
