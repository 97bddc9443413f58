import { randomUUID } from 'node:crypto';
import { addDays, type LocalDate } from '@domkrat/core/common/localTime';
import type { WriteContext } from '@domkrat/server/context';
import { recordArrival } from '@domkrat/server/modules/arrival/recordArrival';
import { getSystemColumnId } from '@domkrat/server/modules/board/queries';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { updateOrder } from '@domkrat/server/modules/orders/updateOrder';
import { createBay } from '@domkrat/server/modules/schedule/bayWrites';
import { createBooking } from '@domkrat/server/modules/schedule/createBooking';
import { getBooking } from '@domkrat/server/modules/schedule/queries';
import { setAbsence, setWorkingHours } from '@domkrat/server/modules/schedule/workCalendarWrites';
import { ensureClientSaved, generateClient } from './ClientPool';
import { REPAIRS, type Repair } from './data/repairs';
import { scheduleWrite, type DemoShop } from './demoShop';
import { getPastTime, getTime } from './demoTime';
import { buildWeeklyPattern } from './staff';

/** The start and end hours of each part, on consecutive days. */
type Job = [Repair, ...[number, number][]];

interface NewMechanic {
  name: string;
  bayName: string;
  isSick?: boolean;
  jobs: Job[];
  nextDayJobs?: Job[];
}

const NEW_MECHANICS: NewMechanic[] = [
  {
    name: 'Иван Лебедев',
    bayName: 'Подъёмник 3',
    jobs: [
      [REPAIRS.thermostat, [10, 12]],
      [REPAIRS.frontPads, [17.5, 19]],
    ],
    nextDayJobs: [[REPAIRS.radiator, [13, 16]]],
  },
  {
    name: 'Никита Егоров',
    bayName: 'Подъёмник 4',
    jobs: [
      [REPAIRS.timingBelt, [9.5, 13.5]],
      [REPAIRS.brakeDiscs, [16, 18.5]],
    ],
  },
  {
    name: 'Олег Тарасов',
    bayName: 'Диагностика',
    isSick: true,
    jobs: [[REPAIRS.starter, [17, 18.5]]],
    nextDayJobs: [[REPAIRS.diagnostics, [14, 15.5]]],
  },
  { name: 'Павел Крылов', bayName: 'Шиномонтаж', jobs: [[REPAIRS.tyres, [14.5, 16]]] },
  { name: 'Руслан Сафин', bayName: 'Агрегатный', jobs: [[REPAIRS.clutch, [11, 19], [9, 13]]] },
];

interface Resources {
  mechanic_id: string;
  bay_id: string;
}

async function markReady(context: WriteContext, bookingId: string): Promise<void> {
  const { order_id } = await getBooking(context, bookingId);
  const column_id = await getSystemColumnId(context, 'ready');

  await updateOrder(context, order_id ?? '', { changed_fields: { column_id } });
}

function scheduleJob(
  shop: DemoShop,
  resources: Resources,
  startDate: LocalDate,
  [repair, ...parts]: Job,
  isSick: boolean,
): void {
  const id = randomUUID();
  const client = generateClient(shop.faker);
  const [slot, ...additional_slots] = parts.map(([startHour, endHour], dayIndex) => ({
    ...resources,
    start: getTime(addDays(startDate, dayIndex), startHour).toISOString(),
    end: getTime(addDays(startDate, dayIndex), endHour).toISOString(),
  }));
  if (!slot) return;

  scheduleWrite(shop, getPastTime(shop, 1, 12), 'admin', async (context) => {
    await ensureClientSaved(context, client);
    await createBooking(context, {
      ...slot,
      additional_slots,
      id,
      vehicle_id: client.vehicle.id,
      service_ids: repair.services.map((service) => service.id),
      notes: repair.complaint,
    });
  });

  const start = new Date(slot.start);
  const end = new Date((additional_slots.at(-1) ?? slot).end);
  if (!isSick && start <= shop.now) {
    scheduleWrite(shop, start, 'admin', (context) => recordArrival(context, id, {}));
  }
  if (!isSick && end <= shop.now) {
    scheduleWrite(shop, end, 'admin', (context) => markReady(context, id));
  }
}

/** Fills the overview with five mechanics hired yesterday, a two-day job and a sick leave. */
export function scheduleWorkshopDay(shop: DemoShop): void {
  for (const [index, mechanic] of NEW_MECHANICS.entries()) {
    const { name, bayName, isSick = false, jobs, nextDayJobs = [] } = mechanic;
    const resources = { mechanic_id: randomUUID(), bay_id: randomUUID() };

    scheduleWrite(shop, getPastTime(shop, 1, 10), 'director', async (context) => {
      await insertEmployee(context, {
        id: resources.mechanic_id,
        role: 'mechanic',
        name,
        phone: `+7900000002${index}`,
        service_rate_pct: 35,
      });
      await createBay(context, { id: resources.bay_id, name: bayName });
      await setWorkingHours(context, resources.mechanic_id, {
        pattern: buildWeeklyPattern(shop.today, index % 2 === 0 ? [3, 4] : [5, 6]),
      });
      if (isSick) {
        await setAbsence(context, randomUUID(), {
          employee_id: resources.mechanic_id,
          start_date: shop.today,
          end_date: addDays(shop.today, 2),
          reason: 'sick_leave',
        });
      }
    });
    for (const job of jobs) {
      scheduleJob(shop, resources, shop.today, job, isSick);
    }
    for (const job of nextDayJobs) {
      scheduleJob(shop, resources, addDays(shop.today, 1), job, isSick);
    }
  }
}
