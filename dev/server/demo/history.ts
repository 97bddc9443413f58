import { countDaysBetween, type LocalDate } from '@domkrat/core/common/localTime';
import { getPatternHours } from '@domkrat/core/schedule/workingHours';
import { createCampaign } from '@domkrat/server/modules/marketing/createCampaign';
import { cancelOrder } from '@domkrat/server/modules/orders/cancelOrder';
import type { SimpleFaker } from '@faker-js/faker';
import { range, uniq } from 'es-toolkit';
import { getVisitEnd, pickRepair, scheduleArrivedBooking, type Visit } from './bookings';
import { generateClient, type ClientPool, type DemoClient } from './ClientPool';
import { CREDIT_ORDERS, LAPSED_ORDERS, REFUNDED_ORDERS } from './data/pastOrders';
import { REPAIRS, type Repair } from './data/repairs';
import { isRecent, MECHANIC_KEYS, scheduleWrite, type DemoShop } from './demoShop';
import { addMinutes, getLastSalesDate, getPastTime, getTime } from './demoTime';
import {
  calculateDurationHours,
  scheduleColumnMove,
  scheduleOrder,
  type DemoOrder,
} from './orders';
import {
  scheduleCreditHandover,
  scheduleHandover,
  scheduleRefund,
  type DemoPaymentMethod,
} from './payments';
import { getWorkingPatterns } from './staff';

const INVITED_CLIENT_COUNT = 3;

interface WorkingDay {
  visitCount: number;
  minRepairCount: number;
  maxVisitHours: number;
}

const DETAILED_DAY_COUNT = 14;
const DETAILED_DAY: WorkingDay = { visitCount: 2, minRepairCount: 2, maxVisitHours: 4.5 };
/** An earlier day has slightly less work in half as many orders, which are faster to seed. */
const EARLIER_DAY: WorkingDay = { visitCount: 1, minRepairCount: 3, maxVisitHours: 8 };

const PAYMENT_METHOD_WEIGHTS: { weight: number; value: DemoPaymentMethod }[] = [
  { weight: 45, value: 'card' },
  { weight: 27, value: 'cash' },
  { weight: 21, value: 'fps' },
  { weight: 7, value: 'mixed' },
];

function pickRepairs(faker: SimpleFaker, day: WorkingDay): Repair[] {
  const candidateCount = day.minRepairCount + faker.number.int(1);
  let repairs: Repair[] = [];

  for (const repair of range(candidateCount).map(() => pickRepair(faker))) {
    const candidates = [...repairs, repair];
    const services = candidates.flatMap((candidate) => candidate.services);
    if (
      calculateDurationHours(candidates) <= day.maxVisitHours &&
      uniq(services).length === services.length
    ) {
      repairs = candidates;
    }
  }
  return repairs;
}

function planPastVisits({ today, faker }: DemoShop, date: LocalDate): Visit[] {
  const daysAgo = countDaysBetween(date, today);
  const day = daysAgo <= DETAILED_DAY_COUNT ? DETAILED_DAY : EARLIER_DAY;
  // Seeding by the day's offset gives the recent days the same sales on any date of seeding.
  faker.seed(daysAgo);

  return MECHANIC_KEYS.flatMap((mechanic) => {
    const hours = getPatternHours(getWorkingPatterns(today)[mechanic], date);
    if (!hours) {
      return [];
    }

    return range(day.visitCount).map((index) => ({
      mechanic,
      repairs: pickRepairs(faker, day),
      start: getTime(date, hours.start / 60 + index * day.maxVisitHours),
    }));
  });
}

function scheduleCompletedVisit(shop: DemoShop, visit: Visit, client: DemoClient): DemoOrder {
  const { number, datatype, helpers } = shop.faker;
  const readyAt = addMinutes(getVisitEnd(visit), -number.int(20));
  const order = scheduleOrder(shop, {
    client,
    repairs: visit.repairs,
    mechanic: visit.mechanic,
    createdAt: addMinutes(visit.start, -number.int(12)),
    discountPercent: datatype.boolean(0.12) ? helpers.arrayElement([5, 7, 10]) : 0,
  });

  if (isRecent(shop, visit.start)) {
    scheduleArrivedBooking(shop, visit, order);
    scheduleColumnMove(shop, addMinutes(visit.start, 5), order, 'in_progress');
    scheduleColumnMove(shop, readyAt, order, 'ready');
  }
  scheduleHandover(
    shop,
    addMinutes(readyAt, 12),
    order,
    helpers.weightedArrayElement(PAYMENT_METHOD_WEIGHTS),
  );
  return order;
}

/** Returns the orders of `historyDates`, oldest day first. */
export function scheduleDailyOrders(shop: DemoShop, clientPool: ClientPool): DemoOrder[] {
  return shop.historyDates
    .filter((date) => date < getLastSalesDate(shop))
    .flatMap((date) => planPastVisits(shop, date))
    .map((visit) => scheduleCompletedVisit(shop, visit, clientPool.pickClient(visit.start)));
}

/** Schedules the lapsed, credit, refunded and cancelled orders, whatever the history's length. */
export function scheduleSpecialOrders(shop: DemoShop): DemoOrder[] {
  const orders: DemoOrder[] = [];

  function addOrder(daysAgo: number, repairs: Repair[]): DemoOrder {
    const client = { ...generateClient(shop.faker), hasConsent: orders.length % 5 !== 4 };
    const createdAt = getPastTime(shop, daysAgo, shop.faker.number.float({ min: 9, max: 12 }));
    const order = scheduleOrder(shop, {
      client,
      repairs,
      createdAt,
      mechanic: shop.faker.helpers.arrayElement(MECHANIC_KEYS),
    });
    orders.push(order);
    return order;
  }

  for (const { daysAgo, repairs } of LAPSED_ORDERS) {
    const order = addOrder(daysAgo, repairs);
    scheduleHandover(shop, addMinutes(order.createdAt, 150), order, 'card');
  }

  const invitedClientIds = orders.slice(0, INVITED_CLIENT_COUNT).map(({ client }) => client.id);
  scheduleWrite(shop, getPastTime(shop, 2, 11), 'director', (context) =>
    createCampaign(context, invitedClientIds),
  );

  for (const { daysAgo, repairs, paidCount } of CREDIT_ORDERS) {
    scheduleCreditHandover(
      shop,
      getPastTime(shop, daysAgo, 18.3),
      addOrder(daysAgo, repairs),
      paidCount,
    );
  }

  for (const { daysAgo, repairs, reason } of REFUNDED_ORDERS) {
    const order = addOrder(daysAgo, repairs);
    scheduleHandover(shop, addMinutes(order.createdAt, 100), order, 'card');
    scheduleRefund(shop, getPastTime(shop, daysAgo, 17.7), order, reason);
  }

  const cancelledOrder = addOrder(4, [REPAIRS.inspection]);
  scheduleWrite(shop, addMinutes(cancelledOrder.createdAt, 25), 'admin', (context) =>
    cancelOrder(context, cancelledOrder.id, 'Продавец отказался от осмотра'),
  );

  return orders;
}
