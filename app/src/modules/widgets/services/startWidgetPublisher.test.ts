import { createEmptyCache, createSyncStore } from '../../../sync/syncState';
import { createEmptyTables } from '../../../sync/tables';
import { startWidgetPublisher } from './startWidgetPublisher';

function createTable(...rows) {
  return new Map(rows.map((row) => [row.id, row]));
}

function startTestPublisher({
  role = 'director',
  tillMode = 'mechanic',
  completedCycleCount = 1,
  isActivityEnabled = false,
} = {}) {
  const orders = ['draft', 'open', 'ready', 'closed', 'cancelled'].map((status, index) => ({
    id: status,
    number: index,
    status,
  }));
  const tables = {
    ...createEmptyTables(),
    organisations: createTable({
      id: 'organisation',
      time_zone: 'Europe/Moscow',
      till_mode: tillMode,
    }),
    employees: createTable({ id: 'employee', role, permissions: {} }),
    cash_shifts: createTable({ id: 'shift', status: 'open', number: 7, expected_cash: 30_000 }),
    work_orders: createTable(...orders),
  };
  const cache = { ...createEmptyCache(), revenueByDate: { '2027-01-15': 50_000 } };
  const store = createSyncStore();
  store.setState({ tables, cache, completedCycleCount });

  const widgets = { setSnapshot: jest.fn(), setActivity: jest.fn() };
  const { stopPublisher } = startWidgetPublisher({
    store,
    employeeId: 'employee',
    widgets,
    isActivityEnabled: () => isActivityEnabled,
  });

  function finishCycleAfterOneHour(syncError = null) {
    jest.advanceTimersByTime(3_600_000);
    store.setState({ syncError, completedCycleCount: completedCycleCount + 1 });
    jest.runAllTimers();
  }

  const getEntry = () => widgets.setSnapshot.mock.lastCall[0].beforeExpiry;
  return { widgets, getEntry, finishCycleAfterOneHour, stopPublisher };
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-15T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('startWidgetPublisher', () => {
  it.each([
    ['director', 'cashier'],
    ['admin', 'cashier'],
    ['cashier', 'cashier'],
    ['mechanic', 'mechanic'],
  ])('publishes amounts for role %s with till_mode %s', (role, tillMode) => {
    expect(startTestPublisher({ role, tillMode }).getEntry()).toMatchObject({
      revenue: { value: '500\u00A0₽' },
      till: { detail: 'В кассе 300\u00A0₽' },
    });
  });

  it('publishes no amounts for a mechanic with till_mode cashier', () => {
    const { widgets } = startTestPublisher({ role: 'mechanic', tillMode: 'cashier' });

    expect(JSON.stringify(widgets.setSnapshot.mock.lastCall[0])).not.toContain('₽');
  });

  it('counts only orders with status open or ready', () => {
    expect(startTestPublisher().getEntry().orders.value).toBe('2');
  });

  it('publishes nothing before the first successful sync', () => {
    const { widgets, finishCycleAfterOneHour } = startTestPublisher({ completedCycleCount: 0 });

    finishCycleAfterOneHour(new Error('Network failure'));

    expect(widgets.setSnapshot).not.toHaveBeenCalled();
  });

  it('advances the update time after a successful sync', () => {
    const { getEntry, finishCycleAfterOneHour } = startTestPublisher();

    finishCycleAfterOneHour();

    expect(getEntry().updateLabel).toBe('Обновлено в 13:00');
  });

  it('keeps the published snapshot after a failed sync', () => {
    const { widgets, finishCycleAfterOneHour } = startTestPublisher();

    finishCycleAfterOneHour(new Error('Network failure'));

    expect(widgets.setSnapshot).toHaveBeenCalledTimes(1);
  });

  it('publishes nothing after it stops', () => {
    const { widgets, finishCycleAfterOneHour, stopPublisher } = startTestPublisher();

    stopPublisher();
    finishCycleAfterOneHour();

    expect(widgets.setSnapshot).toHaveBeenCalledTimes(1);
  });

  it('shows no activity without the opt-in', () => {
    expect(startTestPublisher().widgets.setActivity).toHaveBeenLastCalledWith(null);
  });

  it('shows the activity with the opt-in', () => {
    const { widgets } = startTestPublisher({ isActivityEnabled: true });

    expect(widgets.setActivity.mock.lastCall[0].title).toBe('2 открытых заказа');
  });
});
