import { omitOldAmounts } from '@domkrat/app/modules/shifts/model/omitOldAmounts';
import { addDays } from '@domkrat/core/common/localTime';
import { RECENT_REVENUE_DAY_COUNT } from '@domkrat/core/dashboard/schemas';
import { resolvePermissions, ROLES, type Role } from '@domkrat/core/employees/permissions';
import { keyBy, mapValues, omitBy, range } from 'es-toolkit';
import { expect } from 'vitest';
import { createMemoryStorage } from '../../support/testDevice';
import { startPhone, type Checks, type Shop } from '../shop';

/** A pull also delivers a changed row that the first sync omits for its age, until it expires. */
const TABLES_WITH_OLD_ROWS = ['cash_shifts', 'pay_entries', 'work_orders'];

/** Starts the app on a copy of `storageEntries`. A start evicts the rows that have expired. */
async function readTablesAfterStart(
  { server, actors, getToday }: Shop,
  role: Role,
  storageEntries?: Map<string, string>,
) {
  const storage = createMemoryStorage(new Map(storageEntries));
  const phone = await startPhone(server, actors[role].login, { storage });
  await phone.stop();

  const tables = mapValues(phone.getState().tables, (table) => Object.fromEntries(table));

  // The app shows the amounts of a cached shift only through omitOldAmounts.
  const [organisation] = Object.values(tables.organisations);
  const employee = tables.employees[actors[role].id];
  const shifts = omitOldAmounts(Object.values(tables.cash_shifts), {
    permissions: resolvePermissions(employee, organisation.till_mode),
    timeZone: organisation.time_zone,
    today: getToday(),
  });
  return { ...tables, cash_shifts: keyBy(shifts, (shift) => shift.id) };
}

async function assertEqualToFreshPhone(shop: Shop, role: Role) {
  const tables = await readTablesAfterStart(shop, role, shop.actors[role].phone.storage.entries);
  const freshTables = await readTablesAfterStart(shop, role);

  for (const name of TABLES_WITH_OLD_ROWS) {
    tables[name] = omitBy(
      tables[name],
      ({ id, cached_until }) => cached_until && !freshTables[name][id],
    );
  }
  expect(tables).toEqual(freshTables);
}

export const phoneChecks: Checks = {
  ...Object.fromEntries(
    ROLES.map((role) => [
      `the ${role}'s phone has the rows of a fresh one`,
      (shop: Shop) => assertEqualToFreshPhone(shop, role),
    ]),
  ),

  "a phone has the model's revenue of each recent day": ({ actors, model, getToday }) => {
    const { revenueByDate } = actors.director.phone.getState().cache;
    const dates = range(RECENT_REVENUE_DAY_COUNT).map((dayCount) => addDays(getToday(), -dayCount));

    expect(dates.map((date) => revenueByDate[date] ?? 0)).toEqual(
      dates.map((date) => model.sumEntries({ revenue: 1 }, { date })),
    );
  },
};
