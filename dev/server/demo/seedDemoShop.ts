import {
  addDays,
  countDaysBetween,
  getLocalDate,
  type LocalDate,
} from '@domkrat/core/common/localTime';
import { getLastCompleteRange } from '@domkrat/core/finance/dateRanges';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import type { WriteContext } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { notifications } from '@domkrat/server/database/schema/notifications';
import { updateOrganisation } from '@domkrat/server/modules/organisations/updateOrganisation';
import { faker } from '@faker-js/faker/locale/ru';
import { and, lt } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { createDevOrganisation, type DevOrganisation } from '../createDevOrganisation';
import type { DevServer } from '../startDevServer';
import { getDemoShopLogins } from '../testLogins';
import { scheduleAwaitedParts } from './awaitedParts';
import { scheduleFutureBookings } from './bookings';
import { scheduleCalls } from './calls';
import { createCatalogue, schedulePriceChange } from './catalogue';
import { ClientPool } from './ClientPool';
import { scheduleConversations } from './conversations';
import { SHOP_NAME, SHOP_SETTINGS } from './data/settings';
import { scheduleWrite, type DemoShop } from './demoShop';
import { addWorkingHours, getPastTime, OPENING_HOUR, TIME_ZONE } from './demoTime';
import { createDuplicateClient } from './duplicateClient';
import { scheduleExpenses } from './expenses';
import { createFleet } from './fleet';
import { scheduleFleetBilling } from './fleetBilling';
import { scheduleDailyOrders, scheduleSpecialOrders } from './history';
import { scheduleInspections } from './inspections';
import { scheduleDocs } from './knowledge';
import { scheduleMarkedSale } from './markedGoods';
import { scheduleAutomaticMessages, setAutomaticMessages } from './messages';
import { scheduleOnlineBooking } from './onlineBooking';
import { createOpeningHistory } from './openingHistory';
import { scheduleOrderVariants } from './orderVariants';
import { schedulePayroll, setPayRates } from './payroll';
import { scheduleReturnVisits } from './returnVisits';
import { scheduleReviews } from './reviews';
import { seedSecondSite } from './secondSite';
import { scheduleSharedJobs } from './sharedJobs';
import { scheduleClosedShifts } from './shifts';
import { createStaff, createWorkCalendar } from './staff';
import { createSuppliers, scheduleDeliveries, scheduleStocktake } from './supplies';
import { planSupplies } from './supplyPlan';
import { Timeline } from './Timeline';
import { scheduleToday } from './today';
import { scheduleUnknownCost } from './unknownCosts';
import { scheduleWorkshopDay } from './workshopDay';

const RANDOM_SEED = 34;
const SHOP_AGE_DAYS = 270;

export interface DemoShopOptions {
  /** The number of days of daily orders before today. The default is one to two months. */
  historyDayCount?: number;
}

/** Starts the history with the previous month, which reports compare with the current one. */
function getDefaultHistoryDayCount(today: LocalDate): number {
  return countDaysBetween(getLastCompleteRange('month', today).start_date, today);
}

function listPrecedingDates(today: LocalDate, dayCount: number): LocalDate[] {
  return range(dayCount).map((index) => addDays(today, index - dayCount));
}

async function markNotificationsRead(context: WriteContext, createdBefore: Date): Promise<void> {
  await context.database
    .update(notifications)
    .set({ is_read: true })
    .where(
      and(
        matchTenant(context, notifications),
        lt(notifications.created_at, createdBefore.toISOString()),
      ),
    );
}

function scheduleEvents(shop: DemoShop, createdAt: Date): void {
  const clientPool = new ClientPool(shop.faker);
  const specialOrders = scheduleSpecialOrders(shop);
  const dailyOrders = scheduleDailyOrders(shop, clientPool);
  const todayOrders = scheduleToday(shop, clientPool);
  const supplyPlan = planSupplies(shop, createdAt, [
    ...specialOrders,
    ...dailyOrders,
    ...todayOrders,
  ]);

  scheduleWrite(shop, createdAt, 'director', async (context) => {
    await updateOrganisation(context, organisationSettingsSchema.partial().parse(SHOP_SETTINGS));
    await setPayRates(context, shop);
    await createWorkCalendar(context, shop);
    await createCatalogue(context, shop, supplyPlan.openingStock);
    await createSuppliers(context);
    await createFleet(context);
    await createOpeningHistory(context);
    await createDuplicateClient(context);
    await setAutomaticMessages(context, false);
  });

  scheduleFutureBookings(shop, clientPool);
  schedulePriceChange(shop);
  scheduleDeliveries(shop, supplyPlan.deliveries);
  scheduleStocktake(shop);
  scheduleUnknownCost(shop);
  schedulePayroll(shop, [...listPrecedingDates(shop.today, SHOP_AGE_DAYS), shop.today]);
  scheduleExpenses(shop);
  scheduleReviews(shop, dailyOrders);
  scheduleAutomaticMessages(shop);
  scheduleCalls(shop, todayOrders);
  scheduleConversations(shop, todayOrders);
  scheduleDocs(shop);
  scheduleReturnVisits(shop);
  scheduleFleetBilling(shop);
  scheduleAwaitedParts(shop, todayOrders);
  scheduleInspections(shop, todayOrders);
  scheduleOrderVariants(shop, dailyOrders, todayOrders);
  scheduleSharedJobs(shop, todayOrders);
  scheduleMarkedSale(shop, clientPool);
  scheduleClosedShifts(shop);
  scheduleWorkshopDay(shop);
  scheduleOnlineBooking(shop);
  shop.timeline.addEvent(addWorkingHours(shop.now, -0.5), () => seedSecondSite(shop));
  scheduleWrite(shop, shop.now, 'director', (context) =>
    markNotificationsRead(context, addWorkingHours(shop.now, -6)),
  );
}

/**
 * Creates the demo shop with a history that ends at the current time of the server's clock. The
 * clock is moved into the past meanwhile, so nothing else may use the server until this resolves.
 */
export async function seedDemoShop(
  server: DevServer,
  options: DemoShopOptions = {},
): Promise<DevOrganisation> {
  const { clock, services } = server;
  const now = clock.now();
  const clockOffsetMs = now.getTime() - Date.now();
  const today = getLocalDate(now, TIME_ZONE);
  const { historyDayCount = getDefaultHistoryDayCount(today) } = options;
  const createdAt = getPastTime({ today }, SHOP_AGE_DAYS, OPENING_HOUR);

  try {
    clock.setTime(createdAt);
    const organisation = await createDevOrganisation(server, {
      name: SHOP_NAME,
      time_zone: TIME_ZONE,
      getLogins: getDemoShopLogins,
    });
    const shop: DemoShop = {
      server,
      orgId: organisation.org_id,
      staff: await createStaff(services, organisation),
      faker,
      timeline: new Timeline(clock, now),
      now,
      today,
      historyDates: listPrecedingDates(today, historyDayCount),
      tillDates: new Set(),
    };

    faker.seed(RANDOM_SEED);
    scheduleEvents(shop, createdAt);
    await shop.timeline.runEvents();
    return organisation;
  } finally {
    await server.setTime(new Date(Date.now() + clockOffsetMs));
  }
}
