import { buildOrderActivity, buildWidgetSnapshot } from './widgetSnapshot';
import type { WidgetSource } from './widgetSource';

// 14:30 on 15 January in Vladivostok.
const SYNCED_AT = Date.parse('2027-01-15T04:30:00Z');

function buildOrder(number: number, status: 'open' | 'ready') {
  return {
    id: `order-${number}`,
    number,
    status,
    created_at: `2027-01-0${number}T00:00:00Z`,
    getVehicleName: () => 'Lada Vesta',
    columnTitle: status === 'ready' ? 'Готов' : 'В работе',
  };
}

const source: WidgetSource = {
  timeZone: 'Asia/Vladivostok',
  clockOffsetMs: 0,
  revenueByDate: { '2027-01-14': 90_000, '2027-01-15': 50_000 },
  openOrders: [
    buildOrder(3, 'open'),
    buildOrder(2, 'open'),
    buildOrder(1, 'open'),
    buildOrder(4, 'ready'),
  ],
  openShift: { number: 7, expected_cash: 30_000 },
};

describe('buildWidgetSnapshot', () => {
  it("shows the revenue of the organisation's current date", () => {
    const { revenue } = buildWidgetSnapshot(source, SYNCED_AT).beforeExpiry;

    expect(revenue).toMatchObject({ value: '500\u00A0₽', detail: 'за 15 января' });
  });

  it('counts open and ready orders', () => {
    const { orders } = buildWidgetSnapshot(source, SYNCED_AT).beforeExpiry;

    expect(orders).toEqual({
      value: '4',
      detail: 'К выдаче: 1',
      speech: '4 открытых заказа. К выдаче: 1.',
    });
  });

  it('shows a closed till without an open shift', () => {
    const snapshot = buildWidgetSnapshot({ ...source, openShift: undefined }, SYNCED_AT);

    expect(snapshot.beforeExpiry.till.value).toBe('Закрыта');
  });

  it("expires at the organisation's midnight", () => {
    expect(buildWidgetSnapshot(source, SYNCED_AT).expiresAt).toBe(
      Date.parse('2027-01-15T14:00:00Z'),
    );
  });

  it("converts expiresAt to the device's clock", () => {
    const snapshot = buildWidgetSnapshot({ ...source, clockOffsetMs: 600_000 }, SYNCED_AT);

    expect(snapshot.expiresAt).toBe(Date.parse('2027-01-15T13:50:00Z'));
  });

  it('has no amounts after expiry', () => {
    expect(JSON.stringify(buildWidgetSnapshot(source, SYNCED_AT).afterExpiry)).not.toContain('₽');
  });

  it('adds the date to the update label after expiry', () => {
    expect(buildWidgetSnapshot(source, SYNCED_AT).afterExpiry.updateLabel).toBe(
      'На 15 января, 14:30',
    );
  });

  it('shows zero revenue after a sync at midnight', () => {
    const snapshot = buildWidgetSnapshot(source, Date.parse('2027-01-15T14:00:00Z'));

    expect(snapshot.beforeExpiry.revenue).toMatchObject({
      value: '0\u00A0₽',
      detail: 'за 16 января',
    });
  });
});

describe('buildOrderActivity', () => {
  it('lists three orders, ready ones first and then the oldest', () => {
    expect(buildOrderActivity(source, SYNCED_AT).orders).toEqual([
      { title: '№\u00A04 · Lada Vesta', status: 'Готов', link: 'domkrat://order/order-4' },
      { title: '№\u00A01 · Lada Vesta', status: 'В работе', link: 'domkrat://order/order-1' },
      { title: '№\u00A02 · Lada Vesta', status: 'В работе', link: 'domkrat://order/order-2' },
    ]);
  });

  it('returns null without open orders', () => {
    expect(buildOrderActivity({ ...source, openOrders: [] }, SYNCED_AT)).toBeNull();
  });
});
