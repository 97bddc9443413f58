import { randomUUID } from 'node:crypto';
import { addDays, getWeekdayIndex, type LocalDate } from '@domkrat/core/common/localTime';
import type { WorkingPattern } from '@domkrat/core/schedule/schemas';
import type { WriteContext } from '@domkrat/server/context';
import type { EmployeeRow } from '@domkrat/server/database/schema/employees';
import { insertEmployee } from '@domkrat/server/modules/employees/insertEmployee';
import { getEmployeeRow } from '@domkrat/server/modules/employees/queries';
import { createBay } from '@domkrat/server/modules/schedule/bayWrites';
import { setAbsence, setWorkingHours } from '@domkrat/server/modules/schedule/workCalendarWrites';
import type { Services } from '@domkrat/server/services';
import { runTenantWrite } from '@domkrat/server/writes/runTenantWrite';
import { range } from 'es-toolkit';
import type { DevOrganisation } from '../createDevOrganisation';
import { MECHANIC_KEYS, type DemoShop, type MechanicKey } from './demoShop';

/** Each mechanic works in one bay. */
export const BAYS: Record<MechanicKey, { id: string; name: string }> = {
  sergey: { id: randomUUID(), name: 'Подъёмник 1' },
  artem: { id: randomUUID(), name: 'Подъёмник 2' },
  denis: { id: randomUUID(), name: 'Пост с ямой' },
};

export function createStaff(
  services: Services,
  { org_id, employees }: DevOrganisation,
): Promise<DemoShop['staff']> {
  return runTenantWrite(services, org_id, async (context) => {
    async function createMechanic(name: string, phone: string): Promise<EmployeeRow> {
      const id = await insertEmployee(context, { role: 'mechanic', name, phone });
      return getEmployeeRow(context, id);
    }

    return {
      director: await getEmployeeRow(context, employees.director.id),
      admin: await getEmployeeRow(context, employees.admin.id),
      cashier: await getEmployeeRow(context, employees.cashier.id),
      sergey: await getEmployeeRow(context, employees.mechanic.id),
      artem: await createMechanic('Артём Морозов', '+79000000005'),
      denis: await createMechanic('Денис Новиков', '+79000000006'),
    };
  });
}

export function buildWeeklyPattern(today: LocalDate, dayOffOffsets: number[]): WorkingPattern {
  const dayOffIndexes = dayOffOffsets.map((offset) => getWeekdayIndex(addDays(today, offset)));
  const hours = { start: 9 * 60, end: 19 * 60 };
  return {
    kind: 'weekly',
    days: range(7).map((index) => (dayOffIndexes.includes(index) ? null : hours)),
  };
}

/** Days off are relative to `today`, so all three mechanics work on the day of seeding. */
export function getWorkingPatterns(today: LocalDate): Record<MechanicKey, WorkingPattern> {
  return {
    sergey: buildWeeklyPattern(today, [4, 5]),
    artem: buildWeeklyPattern(today, [1, 2]),
    denis: {
      kind: 'rotation',
      start_date: today,
      work_day_count: 2,
      rest_day_count: 2,
      hours: { start: 11 * 60, end: 20 * 60 },
    },
  };
}

export async function createWorkCalendar(
  context: WriteContext,
  { staff, today }: DemoShop,
): Promise<void> {
  for (const mechanic of MECHANIC_KEYS) {
    await createBay(context, BAYS[mechanic]);
    await setWorkingHours(context, staff[mechanic].id, {
      pattern: getWorkingPatterns(today)[mechanic],
    });
  }

  await setAbsence(context, randomUUID(), {
    employee_id: staff.artem.id,
    start_date: addDays(today, 17),
    end_date: addDays(today, 30),
    reason: 'vacation',
  });
}
