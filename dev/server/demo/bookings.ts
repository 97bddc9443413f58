import { randomUUID } from 'node:crypto';
import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import type { CreateBookingInput } from '@domkrat/core/schedule/schemas';
import { getPatternHours } from '@domkrat/core/schedule/workingHours';
import { recordArrival } from '@domkrat/server/modules/arrival/recordArrival';
import { createBooking } from '@domkrat/server/modules/schedule/createBooking';
import { updateBooking } from '@domkrat/server/modules/schedule/updateBooking';
import type { SimpleFaker } from '@faker-js/faker';
import { range } from 'es-toolkit';
import { ensureClientSaved, generateClient, type ClientPool, type DemoClient } from './ClientPool';
import { REPAIRS, type Repair } from './data/repairs';
import { MECHANIC_KEYS, scheduleWrite, type DemoShop, type MechanicKey } from './demoShop';
import { addMinutes, addWorkingHours, getEarlierTime, getTime } from './demoTime';
import { calculateDurationHours, formatComplaint, type DemoOrder } from './orders';
import { BAYS, getWorkingPatterns } from './staff';

/** Reaches the end of next week from any weekday. */
const BOOKED_DAY_COUNT = 13;
const MAX_BOOKED_SERVICE_COUNT = 2;

export interface Visit {
  mechanic: MechanicKey;
  repairs: Repair[];
  start: Date;
}

export function pickRepair({ helpers }: SimpleFaker): Repair {
  return helpers.weightedArrayElement(
    Object.values(REPAIRS).map((repair) => ({ weight: repair.weight, value: repair })),
  );
}

export function getVisitEnd({ start, repairs }: Visit): Date {
  return addMinutes(start, calculateDurationHours(repairs) * 60);
}

function buildBooking(shop: DemoShop, visit: Visit): CreateBookingInput {
  const services = visit.repairs.flatMap((repair) => repair.services);

  return {
    mechanic_id: shop.staff[visit.mechanic].id,
    bay_id: BAYS[visit.mechanic].id,
    start: visit.start.toISOString(),
    end: getVisitEnd(visit).toISOString(),
    service_ids: services.slice(0, MAX_BOOKED_SERVICE_COUNT).map((service) => service.id),
    notes: formatComplaint(visit.repairs),
  };
}

function pickCreationTime({ now, faker }: DemoShop, { start }: Visit): Date {
  return addWorkingHours(getEarlierTime(start, now), -faker.number.float({ min: 1, max: 40 }));
}

/** Returns the booking's id. */
export function scheduleBooking(shop: DemoShop, visit: Visit, client: DemoClient): string {
  const id = randomUUID();

  scheduleWrite(shop, pickCreationTime(shop, visit), 'admin', async (context) => {
    await ensureClientSaved(context, client);
    await createBooking(context, {
      ...buildBooking(shop, visit),
      id,
      client_id: client.id,
      vehicle_id: client.vehicle.id,
    });
  });

  return id;
}

export function scheduleArrivedBooking(shop: DemoShop, visit: Visit, order: DemoOrder): void {
  const id = scheduleBooking(shop, visit, order.client);

  scheduleWrite(shop, visit.start, 'admin', async (context) => {
    await updateBooking(context, id, { order_id: order.id });
    await recordArrival(context, id, {});
  });
}

/** Books a caller who has no client record. */
function scheduleCallerBooking(shop: DemoShop, visit: Visit): void {
  const { name, phone, vehicle } = generateClient(shop.faker);

  scheduleWrite(shop, pickCreationTime(shop, visit), 'admin', (context) =>
    createBooking(context, {
      ...buildBooking(shop, visit),
      contact_name: name,
      contact_phone: phone,
      vehicle_name: `${vehicle.make} ${vehicle.model}`,
    }),
  );
}

/** `occupancy` is the probability that a slot is booked. */
function planVisits(
  { faker, today }: DemoShop,
  mechanic: MechanicKey,
  date: LocalDate,
  occupancy: number,
): Visit[] {
  const hours = getPatternHours(getWorkingPatterns(today)[mechanic], date);
  if (!hours) {
    return [];
  }

  const visits: Visit[] = [];
  let startMinutes = hours.start;
  while (startMinutes < hours.end) {
    const repairs = [pickRepair(faker)];
    const endMinutes = startMinutes + calculateDurationHours(repairs) * 60;
    if (endMinutes <= hours.end && faker.datatype.boolean(occupancy)) {
      visits.push({ mechanic, repairs, start: getTime(date, startMinutes / 60) });
    }
    startMinutes = endMinutes + 30;
  }
  return visits;
}

export function scheduleFutureBookings(shop: DemoShop, clientPool: ClientPool): void {
  for (const dayOffset of range(1, BOOKED_DAY_COUNT + 1)) {
    const date = addDays(shop.today, dayOffset);
    const occupancy = Math.max(0.25, 1 - dayOffset * 0.09);

    for (const visit of MECHANIC_KEYS.flatMap((mechanic) =>
      planVisits(shop, mechanic, date, occupancy),
    )) {
      if (shop.faker.datatype.boolean(0.2)) {
        scheduleCallerBooking(shop, visit);
      } else {
        scheduleBooking(shop, visit, clientPool.pickClient(visit.start));
      }
    }
  }
}
