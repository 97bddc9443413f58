import { buildSearchParameters } from './orderList';
import { filterMechanicOrders, searchOrders } from './orderSearch';

const order = { id: 'order', number: 1042, client_id: 'client', vehicle_id: 'vehicle', lines: [] };
const tables = {
  clients: new Map([['client', { id: 'client', name: 'Фёдоров', phone: '+79001234567' }]]),
  vehicles: new Map([['vehicle', { id: 'vehicle', client_id: 'client', plate: 'Н845ВС77' }]]),
};

describe('searchOrders', () => {
  it.each(['№ 1042', 'H845BC77', 'федоров', '89001234567'])('finds the order by %s', (query) => {
    expect(searchOrders([order], query, tables)).toEqual([order]);
  });

  it('puts the order with the exact number first', () => {
    const orders = [
      { ...order, number: 1250 },
      { ...order, number: 25 },
    ];

    expect(searchOrders(orders, '№ 25', tables)).toMatchObject([{ number: 25 }, { number: 1250 }]);
  });
});

describe('buildSearchParameters', () => {
  it('converts digits to an order number and the matching vehicles', () => {
    expect(buildSearchParameters('845', tables)).toEqual({
      search_number: '845',
      search_vehicle_ids: 'vehicle',
    });
  });

  it('converts a name to the matching clients', () => {
    expect(buildSearchParameters('федоров', tables)).toEqual({ search_client_ids: 'client' });
  });

  it('includes an archived vehicle', () => {
    const vehicles = new Map([['vehicle', { ...tables.vehicles.get('vehicle'), archived: true }]]);

    expect(buildSearchParameters('Н845', { ...tables, vehicles })).toEqual({
      search_vehicle_ids: 'vehicle',
    });
  });

  it('reports text that matches no client or vehicle', () => {
    expect(buildSearchParameters('Орлова', tables)).toBe('no_match');
  });
});

describe('filterMechanicOrders', () => {
  it.each([
    ['keeps an unassigned order', [], [], 1],
    ['keeps an order with an own line', ['self', 'other'], [], 1],
    ['keeps an order with an own booking', ['other'], ['self'], 1],
    ["omits an order with only another mechanic's line", ['other', null], [], 0],
    ['omits an order booked for another mechanic', [], ['other'], 0],
  ])('%s', (_title, lineMechanicIds, bookingMechanicIds, expectedCount) => {
    const lines = lineMechanicIds.map((mechanic_id) => ({ mechanic_id }));
    const bookings = bookingMechanicIds.map((mechanic_id) => ({
      order_id: 'order',
      mechanic_id,
      status: 'booked',
    }));

    expect(filterMechanicOrders([{ ...order, lines }], 'self', bookings)).toHaveLength(
      expectedCount,
    );
  });
});
