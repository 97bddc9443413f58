import { addDays, addMonths, type LocalDate } from '@domkrat/core/common/localTime';
import { convertToKopecks } from '@domkrat/core/common/money';
import type { ManualPayEntryType } from '@domkrat/core/payroll/schemas';
import type { WriteContext } from '@domkrat/server/context';
import { updateEmployee } from '@domkrat/server/modules/employees/updateEmployee';
import { accrueBasePay } from '@domkrat/server/modules/payroll/accrueBasePay';
import { confirmPayout } from '@domkrat/server/modules/payroll/confirmPayout';
import { createPayEntry } from '@domkrat/server/modules/payroll/createPayEntry';
import { getPayBalance } from '@domkrat/server/modules/payroll/queries';
import {
  MECHANIC_KEYS,
  runWrite,
  scheduleWrite,
  type DemoShop,
  type EmployeeKey,
} from './demoShop';
import { getDayOfMonth, getPastTime, getTime } from './demoTime';

const SERVICE_RATES = { sergey: 40, artem: 38, denis: 35 };
const ADVISOR_TURNOVER_RATE = 1;
const BASE_PAY_ROUBLES = { admin: 38_000, cashier: 30_000 };
const SALARIED_KEYS = ['admin', 'cashier'] as const;
const ADVANCE_AMOUNT = convertToKopecks(18_000);
const ADVANCE_DAY = 20;
const SALARY_DAY = 5;

interface PayEntryPlan {
  recipient: EmployeeKey;
  type: ManualPayEntryType;
  amount: number;
  period: string;
  comment?: string;
}

/** The advance stays unconfirmed. */
const SINGLE_ENTRIES = [
  {
    daysAgo: 33,
    recipient: 'denis',
    type: 'fine',
    roubles: 1000,
    comment: 'Не надел чехол на сиденье',
  },
  { daysAgo: 3, recipient: 'sergey', type: 'bonus', roubles: 5000, comment: 'За отзывы клиентов' },
  { daysAgo: 1, recipient: 'sergey', type: 'advance', roubles: 10_000, comment: 'По заявлению' },
] as const;

function getPeriod(date: LocalDate): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function recordPayEntry(
  shop: DemoShop,
  { recipient, comment = '', ...entry }: PayEntryPlan,
): Promise<string> {
  return runWrite(shop, 'director', (context) =>
    createPayEntry(context, {
      ...entry,
      comment,
      employee_id: shop.staff[recipient].id,
      payment_source: 'external',
    }),
  );
}

/** An advance is a fixed amount, and a salary is the balance of `period`. */
async function payStaff(shop: DemoShop, type: 'advance' | 'salary', period: string): Promise<void> {
  for (const recipient of [...MECHANIC_KEYS, ...SALARIED_KEYS]) {
    const { balance } = await runWrite(shop, 'director', (context) =>
      getPayBalance(context, shop.staff[recipient].id, period),
    );
    const amount = type === 'advance' ? ADVANCE_AMOUNT : balance;

    if (amount > 0 && amount <= balance) {
      const entryId = await recordPayEntry(shop, { recipient, type, amount, period });
      await runWrite(shop, recipient, (context) => confirmPayout(context, entryId));
    }
  }
}

export async function setPayRates(context: WriteContext, { staff }: DemoShop): Promise<void> {
  for (const mechanic of MECHANIC_KEYS) {
    await updateEmployee(context, staff[mechanic].id, {
      service_rate_pct: SERVICE_RATES[mechanic],
    });
  }
  await updateEmployee(context, staff.admin.id, { turnover_rate_pct: ADVISOR_TURNOVER_RATE });
}

function scheduleBasePay(shop: DemoShop): void {
  const { historyDates, staff, timeline, server } = shop;

  scheduleWrite(shop, getPastTime(shop, historyDates.length, 0), 'director', async (context) => {
    for (const key of SALARIED_KEYS) {
      await updateEmployee(context, staff[key].id, {
        monthly_base_pay: convertToKopecks(BASE_PAY_ROUBLES[key]),
      });
    }
  });

  for (const date of [...historyDates, shop.today]) {
    timeline.addEvent(getTime(date, 0), () => accrueBasePay(server.services));
  }
}

/** `dates` are all the days since the shop was created. */
export function schedulePayroll(shop: DemoShop, dates: LocalDate[]): void {
  const { timeline } = shop;
  scheduleBasePay(shop);

  for (const date of dates) {
    if (getDayOfMonth(date) === ADVANCE_DAY) {
      timeline.addEvent(getTime(date, 17), () => payStaff(shop, 'advance', getPeriod(date)));
    }
    if (getDayOfMonth(date) === SALARY_DAY) {
      timeline.addEvent(getTime(date, 17), () =>
        payStaff(shop, 'salary', getPeriod(addMonths(date, -1))),
      );
    }
  }

  for (const { daysAgo, roubles, ...entry } of SINGLE_ENTRIES) {
    const date = addDays(shop.today, -daysAgo);
    timeline.addEvent(getTime(date, 18.2), () =>
      recordPayEntry(shop, {
        ...entry,
        amount: convertToKopecks(roubles),
        period: getPeriod(date),
      }),
    );
  }
}
