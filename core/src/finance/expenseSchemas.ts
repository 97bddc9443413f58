import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  positiveAmountSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { PAYMENT_SOURCES, paymentSourceSchema } from '../shifts/schemas';
import { dateRangeSchema } from './dateRanges';

const MAX_CATEGORY_LENGTH = 60;

export const DEFAULT_EXPENSE_CATEGORIES = [
  'Аренда',
  'Коммунальные услуги',
  'Расходники',
  'Инструмент',
  'Реклама',
  'Налоги',
  'Прочее',
];

export const expenseSchema = z
  .object({
    id: z.string(),
    category: z.string(),
    /** Negative in a reversal. */
    amount: z.number(),
    date: z.string(),
    comment: z.string(),
    payment_source: z.enum(PAYMENT_SOURCES),
    /** Set on a reversal. */
    reversed_expense_id: z.string().nullable(),
    /** Set on an expense that has a reversal. */
    reversed_at: z.string().nullable(),
    created_by: z.string(),
    created_at: z.string(),
  })
  .meta({ id: 'Expense' });
export type Expense = z.output<typeof expenseSchema>;

export const createExpenseSchema = z.object({
  id: idSchema.optional(),
  category: createTextSchema(MAX_CATEGORY_LENGTH).min(1, 'Выберите статью или введите свою'),
  amount: positiveAmountSchema,
  /** The default is today. */
  date: localDateSchema.optional(),
  comment: shortTextSchema.default(''),
  payment_source: paymentSourceSchema.default('external'),
});
export type CreateExpenseInput = z.output<typeof createExpenseSchema>;

export const expenseListQuerySchema = dateRangeSchema.safeExtend(pageQuerySchema.shape);
export type ExpenseListQuery = z.output<typeof expenseListQuerySchema>;

export const categoryTotalSchema = z
  .object({ category: z.string(), amount: z.number() })
  .meta({ id: 'ExpenseCategoryTotal' });
export type CategoryTotal = z.output<typeof categoryTotalSchema>;

export function isExpenseReversible(expense: Expense): boolean {
  return expense.reversed_at === null && expense.reversed_expense_id === null;
}
