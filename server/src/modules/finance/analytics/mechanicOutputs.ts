import type { MechanicOutput } from '@domkrat/core/finance/analyticsSchemas';
import { listRangeDates, type DateRange } from '@domkrat/core/finance/dateRanges';
import { calculateRangeWorkload, listWorkingIntervals } from '@domkrat/core/finance/rangeWorkload';
import type { Interval } from '@domkrat/core/schedule/intervals';
import { findStoredPattern } from '@domkrat/core/schedule/workingHours';
import { and, eq } from 'drizzle-orm';
import { orderBy } from 'es-toolkit';
import type { TenantContext } from '../../../context';
import { matchTenant, sumValues } from '../../../database/conditions';
import { employees, type EmployeeRow } from '../../../database/schema/employees';
import { saleDailyTotals } from '../../../database/schema/finance';
import { loadWorkCalendar } from '../../schedule/queries';
import { matchDateRange } from '../rangeConditions';
import { listBookedIntervalsByMechanic } from './bookedIntervals';
import { listRework } from './rework';

type ServiceTotals = Pick<MechanicOutput, 'service_sales' | 'service_count'>;

async function sumServicesByMechanic(
  context: TenantContext,
  range: DateRange,
): Promise<Map<string | null, ServiceTotals>> {
  const { mechanic_id, kind, amount, line_count } = saleDailyTotals;

  const rows = await context.database
    .select({
      id: mechanic_id,
      service_sales: sumValues(amount),
      service_count: sumValues(line_count),
    })
    .from(saleDailyTotals)
    .where(and(matchDateRange(context, saleDailyTotals, range), eq(kind, 'service')))
    .groupBy(mechanic_id);

  return new Map(rows.map(({ id, ...totals }) => [id, totals]));
}

/** Returns the sorted working intervals since the hire date of each employee in the schedule. */
async function listWorkingIntervalsByMechanic(
  context: TenantContext,
  range: DateRange,
  employeeRows: EmployeeRow[],
): Promise<Map<string, Interval[]>> {
  const calendar = await loadWorkCalendar(context, range.start_date, range.end_date);
  const mechanics = employeeRows.filter(
    ({ id, role, active }) =>
      active && (role === 'mechanic' || calendar.workingHours.some((hours) => hours.id === id)),
  );
  const dates = listRangeDates(range);

  return new Map(
    mechanics.map(({ id, role, hired_on }) => {
      const employedDates = dates.filter(
        (date) =>
          date >= hired_on && (role === 'mechanic' || findStoredPattern(calendar, id, date)),
      );
      return [id, listWorkingIntervals(calendar, id, employedDates)];
    }),
  );
}

/** Lists the employees who are in the schedule, sold a service or have rework, by descending sales. */
export async function listMechanicOutputs(
  context: TenantContext,
  range: DateRange,
): Promise<MechanicOutput[]> {
  const employeeRows = await context.database
    .select()
    .from(employees)
    .where(matchTenant(context, employees));
  // PostgreSQL takes longer to read the bookings than all the other steps take together.
  const [bookedIntervalsByMechanic, workingIntervalsByMechanic, totalsByMechanic, allRework] =
    await Promise.all([
      listBookedIntervalsByMechanic(context, range),
      listWorkingIntervalsByMechanic(context, range, employeeRows),
      sumServicesByMechanic(context, range),
      listRework(context, range),
    ]);

  const outputs = employeeRows.flatMap((employee): MechanicOutput[] => {
    const totals = totalsByMechanic.get(employee.id);
    const workingIntervals = workingIntervalsByMechanic.get(employee.id);
    const rework = allRework.filter((row) => row.originalMechanicIds.includes(employee.id));
    if (!totals && !workingIntervals && rework.length === 0) {
      return [];
    }

    const workload = calculateRangeWorkload(
      workingIntervals ?? [],
      bookedIntervalsByMechanic.get(employee.id) ?? [],
    );

    return [
      {
        employee_id: employee.id,
        name: employee.name,
        service_sales: totals?.service_sales ?? 0,
        service_count: totals?.service_count ?? 0,
        rework_count: rework.length,
        fault_rework_count: rework.filter((row) => row.isMechanicFault).length,
        booked_minutes: workload.bookedMinutes,
        working_minutes: workload.workingMinutes,
      },
    ];
  });
  return orderBy(outputs, ['service_sales', 'name'], ['desc', 'asc']);
}
