import { memoize, sumBy } from 'es-toolkit';
import { expect } from 'vitest';
import { downloadSheets } from '../../support/financeFixtures';
import { createTestSession } from '../../support/testOrganisation';
import type { Checks, Shop } from '../shop';
import { getFinanceReport } from './finance';

const loadSheets = memoize(async ({ server, actors, getPeriod }: Shop) =>
  downloadSheets(server, await createTestSession(server, actors.director.login), getPeriod()),
);

/** Returns kopecks. */
async function sumColumn(shop: Shop, sheetName: string, columnIndex: number) {
  const sheets = await loadSheets(shop);
  return sumBy(sheets[sheetName], (row) => Math.round(row[columnIndex] * 100));
}

const MODEL_COLUMNS = [
  { sheetName: 'Расходы', columnIndex: 2, signs: { expenses: 1 } },
  { sheetName: 'Поставщики', columnIndex: 2, signs: { supplier_payments: 1 } },
  { sheetName: 'Выплаты', columnIndex: 2, signs: { payouts: 1 } },
  { sheetName: 'Продажи', columnIndex: 8, signs: { sales: 1, returns: -1 } },
  { sheetName: 'Поставки', columnIndex: 6, signs: { purchases: 1 } },
] as const;

export const exportChecks: Checks = {
  ...Object.fromEntries(
    MODEL_COLUMNS.map(({ sheetName, columnIndex, signs }) => [
      `«${sheetName}» sums to the model`,
      async (shop: Shop) => {
        expect(await sumColumn(shop, sheetName, columnIndex)).toBe(shop.model.sumEntries(signs));
      },
    ]),
  ),

  '«Оплаты» and «Переводы» sum to the revenue of the model': async (shop) => {
    expect((await sumColumn(shop, 'Оплаты', 6)) + (await sumColumn(shop, 'Переводы', 5))).toBe(
      shop.model.sumEntries({ revenue: 1 }),
    );
  },

  '«Сводка» has the profit and the cash flow of the report': async (shop) => {
    const { profit, cash_flow } = await getFinanceReport(shop);

    expect(Object.fromEntries((await loadSheets(shop))['Сводка'])).toMatchObject({
      'Итого прибыль': profit / 100,
      'Итого движение денег': cash_flow / 100,
    });
  },

  'the costs of «Продажи» sum to cost_of_goods': async (shop) => {
    expect(await sumColumn(shop, 'Продажи', 11)).toBe((await getFinanceReport(shop)).cost_of_goods);
  },

  '«Зарплата» sums to pay': async (shop) => {
    const [accruals, bonuses, fines] = await Promise.all(
      [2, 3, 4].map((columnIndex) => sumColumn(shop, 'Зарплата', columnIndex)),
    );

    expect(accruals + bonuses - fines).toBe((await getFinanceReport(shop)).pay);
  },

  '«Должники» and «Склад» sum to the balances report': async (shop) => {
    expect(await shop.readData('/reports/balances')).toMatchObject({
      client_debt: await sumColumn(shop, 'Должники', 2),
      stock_value: await sumColumn(shop, 'Склад', 4),
    });
  },
};
