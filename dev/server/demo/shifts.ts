import type { LocalDate } from '@domkrat/core/common/localTime';
import { convertToKopecks } from '@domkrat/core/common/money';
import { calculateExpectedCash } from '@domkrat/core/shifts/shiftTotals';
import type { WriteContext } from '@domkrat/server/context';
import { matchTenant } from '@domkrat/server/database/conditions';
import { cashShifts } from '@domkrat/server/database/schema/shifts';
import { getShiftTotals } from '@domkrat/server/modules/shifts/cashBalance';
import { closeShift } from '@domkrat/server/modules/shifts/closeShift';
import { openShift } from '@domkrat/server/modules/shifts/openShift';
import { getOpenShift } from '@domkrat/server/modules/shifts/queries';
import { transferCash } from '@domkrat/server/modules/shifts/transferCash';
import { desc } from 'drizzle-orm';
import { roundAmountDown } from './catalogue';
import { scheduleTillWrite, scheduleWrite, waitForRegister, type DemoShop } from './demoShop';
import { addMinutes, CLOSING_HOUR, getTime, OPENING_HOUR } from './demoTime';

const MIN_FLOAT = convertToKopecks(5000);
const MIN_COLLECTION_AMOUNT = convertToKopecks(30_000);
const CASH_DIFFERENCES = [-200, -50, 100].map(convertToKopecks);

async function getTillState(
  context: WriteContext,
): Promise<{ shiftId: string; expectedCash: number }> {
  const { id, float } = await getOpenShift(context);
  return {
    shiftId: id,
    expectedCash: calculateExpectedCash(float, await getShiftTotals(context, id)),
  };
}

export async function collectCash(context: WriteContext, amount: number): Promise<void> {
  const { id } = await getOpenShift(context);
  await transferCash(context, id, { kind: 'collection', amount, comment: 'Сдано в банк' });
}

/** The float is the cash counted at the end of the previous shift. */
export function scheduleShiftOpening(shop: DemoShop, at: Date): void {
  scheduleTillWrite(shop, at, 'cashier', async (context) => {
    const [previousShift] = await context.database
      .select({ countedCash: cashShifts.counted_cash })
      .from(cashShifts)
      .where(matchTenant(context, cashShifts))
      .orderBy(desc(cashShifts.number))
      .limit(1);
    await openShift(context, { float: previousShift?.countedCash ?? MIN_FLOAT });
  });
}

function scheduleClosedShift(shop: DemoShop, date: LocalDate): void {
  const { number, datatype, helpers } = shop.faker;
  const openedAt = addMinutes(getTime(date, OPENING_HOUR), -number.int({ min: 3, max: 15 }));
  const closedAt = addMinutes(getTime(date, CLOSING_HOUR), number.int({ min: 15, max: 30 }));
  const cashDifference = datatype.boolean(0.08) ? helpers.arrayElement(CASH_DIFFERENCES) : 0;

  scheduleShiftOpening(shop, openedAt);

  shop.timeline.addEvent(closedAt, () => waitForRegister(shop));
  scheduleWrite(shop, closedAt, 'cashier', async (context) => {
    const { shiftId, expectedCash } = await getTillState(context);
    const surplus = roundAmountDown(expectedCash - MIN_FLOAT, 1000);
    const collectedAmount = surplus >= MIN_COLLECTION_AMOUNT ? surplus : 0;

    if (collectedAmount > 0) {
      await collectCash(context, collectedAmount);
    }
    await closeShift(context, shiftId, {
      counted_cash: expectedCash - collectedAmount + cashDifference,
    });
  });

  // The Z report must be sent before the clock moves on and the register's shift expires.
  shop.timeline.addEvent(closedAt, () => waitForRegister(shop));
}

/** Call this after every other till write is scheduled. */
export function scheduleClosedShifts(shop: DemoShop): void {
  const pastDates = [...shop.tillDates].filter((date) => date < shop.today);
  pastDates.forEach((date) => scheduleClosedShift(shop, date));
}
