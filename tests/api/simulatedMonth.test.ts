import { sumBy } from 'es-toolkit';
import { afterAll, describe, expect, it } from 'vitest';
import { downloadSheets, getReport } from '../support/financeFixtures';
import { simulateMonth } from '../support/simulatedMonth';
import { requireData } from '../support/testClient';
import { createTestEmployee, createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const { orgId, director, mechanic, days } = await simulateMonth(server);
const accountant = await createTestEmployee(server, orgId, {
  role: 'cashier',
  permissions: { 'finance.view': true },
});

// Every expected value is worked out from the comments in simulatedMonth.ts.
const EXPECTED_DAYS = [
  { date: '2026-12-20', revenue: 200_000, profit: 120_000, cash_flow: 200_000 },
  { date: '2027-01-05', revenue: 200_000, profit: -300_000, cash_flow: -100_000 },
  { date: '2027-01-06', revenue: 744_000, profit: 991_800, cash_flow: 644_000 },
  { date: '2027-01-12', revenue: -100_000, profit: -205_000, cash_flow: -450_000 },
  { date: '2027-01-20', revenue: 580_000, profit: 30_000, cash_flow: 580_000 },
  { date: '2027-01-31', revenue: 150_000, profit: -40_000, cash_flow: -150_000 },
];
const EXPECTED_REVENUES = EXPECTED_DAYS.map(({ revenue }) => revenue);

const EXPECTED_TOTALS = {
  revenue: 1_574_000,
  sales: 644_000 + 1_200_000 + 180_000,
  returns: 100_000,
  cost_of_goods: 215_000 + 120_000,
  stock_losses: 25_000 + 40_000,
  bad_debts: 0,
  pay: 80_000 + 17_200 + 400_000 + 80_000 + 100_000 - 30_000,
  expenses: 300_000 + 85_000,
  cash_difference: -15_000,
  supplier_payments: 200_000,
  payouts: 150_000 + 300_000,
  profit: 476_800,
  cash_flow: 524_000,
};

describe('Home, shifts and payroll', () => {
  it("shows each day's revenue on Home", () => {
    expect(days.map(({ dashboard }) => dashboard.revenue_today)).toEqual(EXPECTED_REVENUES);
  });

  it("shows each day's revenue in its shift", () => {
    const takings = days.map(({ shift }) => shift.totals.takings);

    expect(takings.map(({ cash, card, fps }) => cash + card + fps)).toEqual(EXPECTED_REVENUES);
  });

  it('subtracts till expenses, supplier payments and payouts from expected cash', () => {
    expect(days.map(({ shift }) => shift.expected_cash)).toEqual([
      700_000, 700_000, 715_000, 150_000, 300_000, 650_000,
    ]);
  });

  it("shows the month's pay and payouts in the payslip", async () => {
    const payslip = await requireData(
      director.get(`/payroll/${mechanic.id}`, { period: '2027-01' }),
    );

    expect(payslip).toMatchObject({
      totals: { accrual: 577_200, bonus: 100_000, fine: 30_000, advance: 150_000, salary: 300_000 },
      balance: 197_200,
    });
  });
});

describe('GET /reports/finance', () => {
  it('returns the totals of the month', async () => {
    expect(await getReport(director, 'finance')).toMatchObject(EXPECTED_TOTALS);
  });

  it('returns the totals of each working day', async () => {
    const { daily_totals } = await getReport(director, 'finance', { start_date: '2026-12-01' });

    expect(daily_totals.filter(({ revenue }) => revenue !== 0)).toMatchObject(EXPECTED_DAYS);
  });

  it('returns zeros for the 26 days without entries', async () => {
    const { daily_totals } = await getReport(director, 'finance');

    expect(daily_totals.filter((day) => day.revenue === 0 && day.profit === 0)).toHaveLength(26);
  });

  it.each(Object.entries(EXPECTED_TOTALS))('sums daily %s to the period', async (field, total) => {
    const { daily_totals } = await getReport(director, 'finance');

    expect(sumBy(daily_totals, (day) => day[field])).toBe(total);
  });

  it('returns the totals of the previous month', async () => {
    expect((await getReport(director, 'finance')).previous_period).toMatchObject({
      start_date: '2026-12-01',
      end_date: '2026-12-31',
      revenue: 200_000,
      profit: 120_000,
    });
  });

  it("excludes another organisation's entries", async () => {
    const otherOrganisation = await createTestOrganisation(server);

    expect((await getReport(otherOrganisation.director, 'finance')).revenue).toBe(0);
  });
});

describe('GET /reports/cash-flow-entries', () => {
  it.each(EXPECTED_DAYS)('sums to the cash flow of $date', async ({ date, cash_flow }) => {
    const entries = await getReport(director, 'cash-flow-entries', { date });

    expect(sumBy(entries, ({ amount }) => amount)).toBe(cash_flow);
  });

  it('names the source of each entry, newest first', async () => {
    expect(await getReport(director, 'cash-flow-entries', { date: '2027-01-12' })).toMatchObject([
      { source: 'payout', amount: -150_000, recipient: { id: mechanic.id } },
      { source: 'supplier', amount: -200_000, supplier_name: 'Автодеталь' },
      { source: 'order', amount: -100_000, kind: 'refund', order_number: 2 },
    ]);
  });

  it('omits the recipient of a payout without payroll.manage', async () => {
    const [payout] = await getReport(accountant, 'cash-flow-entries', { date: '2027-01-12' });

    expect(payout).toEqual({
      id: expect.any(String),
      created_at: expect.any(String),
      source: 'payout',
      type: 'advance',
      period: '2027-01',
      payment_source: 'till',
      amount: -150_000,
    });
  });
});

describe('analytics', () => {
  it('summarises orders, payment methods and clients', async () => {
    expect(await getReport(director, 'sales')).toEqual({
      order_count: 3,
      average_order: 674_667,
      sales_by_kind: { service: 1_380_000, goods: 544_000 },
      revenue_by_method: { cash: 650_000, card: 524_000, fps: 400_000, bank_transfer: 0 },
      new_client_count: 1,
      returning_client_count: 1,
    });
  });

  it('groups free-text services by name', async () => {
    expect(await getReport(director, 'top-sales', { kind: 'service' })).toMatchObject([
      { name: 'Замена ремня ГРМ', qty: 1, margin: 1_000_000 },
      { name: 'Замена масла', qty: 2, margin: 380_000 },
    ]);
  });

  it('ranks goods by margin and omits a fully returned item', async () => {
    expect(await getReport(director, 'top-sales', { kind: 'goods' })).toMatchObject([
      { name: 'Масло', qty: 4.3, amount: 344_000, margin: 129_000 },
      { name: 'Ремень ГРМ', qty: 1, amount: 200_000, margin: 80_000 },
    ]);
  });

  it('ranks goods by amount, with no margin, without cost.view', async () => {
    const sales = await getReport(accountant, 'top-sales', { kind: 'goods' });

    expect(sales.map(({ name, margin }) => [name, margin])).toEqual([
      ['Масло', undefined],
      ['Ремень ГРМ', undefined],
    ]);
  });

  it("returns each mechanic's output and workload", async () => {
    expect(await getReport(director, 'mechanics')).toMatchObject([
      { service_sales: 1_380_000, service_count: 3, booked_minutes: 300, working_minutes: 18_600 },
      { service_sales: 0, service_count: 0, booked_minutes: 0, working_minutes: 18_600 },
    ]);
  });

  it('returns client debt, supplier debt and stock value', async () => {
    expect(await getReport(director, 'balances')).toEqual({
      client_debt: 500_000,
      supplier_debt: 273_300 + 120_000 - 200_000,
      stock_value: 3 * 40_000 + 6 * 45_550 + 760_000,
    });
  });
});

describe('GET /reports/export', () => {
  it('lists payments that sum to the revenue', async () => {
    const sheets = await downloadSheets(server, director);

    expect(sumBy(sheets['Оплаты'], (row) => row[6])).toBe(15_740);
  });

  it('lists the summary, expenses, supplier payments and payroll in roubles', async () => {
    expect(await downloadSheets(server, director)).toMatchObject({
      Сводка: expect.arrayContaining([['Итого прибыль', 4768]]),
      Расходы: [
        [new Date('2027-01-05'), 'Аренда', 3000, 'Не из кассы'],
        [new Date('2027-01-06'), 'Расходники', 850, 'Из кассы'],
      ],
      Поставщики: [[new Date('2027-01-12'), 'Автодеталь', 2000, 'Из кассы']],
      Зарплата: [['Январь 2027', 'Артём Морозов', 5772, 1000, 300, 1500, 3000]],
      Выплаты: [
        [new Date('2027-01-12'), 'Артём Морозов: аванс за январь 2027', 1500, 'Из кассы'],
        [new Date('2027-01-31'), 'Артём Морозов: зарплата за январь 2027', 3000, 'Не из кассы'],
      ],
    });
  });

  it('omits the payroll sheets without payroll.manage', async () => {
    const sheets = await downloadSheets(server, accountant);

    expect(Object.keys(sheets)).toEqual([
      'Сводка',
      'Оплаты',
      'Расходы',
      'Поставщики',
      'Продажи',
      'Переводы',
      'Должники',
    ]);
  });
});
