import { convertToKopecks } from '@domkrat/core/common/money';
import { createExpense } from '@domkrat/server/modules/finance/expenses/createExpense';
import { roundAmountDown } from './catalogue';
import { scheduleTillWrite, type DemoShop } from './demoShop';
import { getDayOfMonth, getTime } from './demoTime';

const MAX_TILL_AMOUNT = convertToKopecks(2000);

const MONTHLY_EXPENSES: [
  day: number,
  category: string,
  comment: string,
  minRoubles: number,
  maxRoubles: number,
][] = [
  [2, 'Прочее', 'Интернет и телефония', 4900, 4900],
  [3, 'Расходники', 'Перчатки и ветошь', 1200, 1900],
  [5, 'Прочее', 'Кофе и вода для клиентов', 900, 1600],
  [7, 'Реклама', 'Продвижение на картах', 18_000, 18_000],
  [10, 'Коммунальные услуги', 'Свет, вода и отопление', 22_000, 31_000],
  [13, 'Инструмент', 'Головки, съёмники, оснастка', 6000, 19_000],
  [16, 'Прочее', 'Бухгалтерское обслуживание', 15_000, 15_000],
  [18, 'Аренда', 'Ремонтный цех', 150_000, 150_000],
  [21, 'Расходники', 'Чехлы на сиденья и чековая лента', 1100, 1800],
  [24, 'Коммунальные услуги', 'Вывоз мусора и отработки', 5500, 5500],
  [27, 'Налоги', 'Единый налоговый платёж', 150_000, 175_000],
];

export function scheduleExpenses(shop: DemoShop): void {
  for (const date of [...shop.historyDates, shop.today]) {
    const expenses = MONTHLY_EXPENSES.filter(([day]) => day === getDayOfMonth(date));

    for (const [, category, comment, min, max] of expenses) {
      const amount = roundAmountDown(convertToKopecks(shop.faker.number.int({ min, max })), 10);
      const payment_source = amount <= MAX_TILL_AMOUNT ? 'till' : 'external';
      scheduleTillWrite(shop, getTime(date, 12.4), 'director', (context) =>
        createExpense(context, { category, comment, amount, payment_source }),
      );
    }
  }
}
