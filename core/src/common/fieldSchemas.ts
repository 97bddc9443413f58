// Field rules shared by requests and forms. Messages are Russian because forms show them.
import Big from 'big.js';
import { z } from 'zod';
import { MAX_AMOUNT } from './money';
import { normalizePhone } from './phone';
import { UNITS } from './quantity';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_QTY = 999_999;

function hasMaxDecimals(value: number, decimalCount: number): boolean {
  return new Big(value).round(decimalCount).eq(value);
}

function isSupportedYear(isoText: string): boolean {
  return isoText >= '1970' && isoText < '2200';
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Заполните поле')
    .trim()
    .max(maxLength, `Не больше ${maxLength} символов`)
    .refine((text) => !/[\0\uD800-\uDFFF]/u.test(text), 'Удалите недопустимые символы');
}

export const idSchema = z.uuid('Выберите значение').toLowerCase();

/** Up to 200 characters; may be empty. */
export const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1, 'Заполните поле');
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);

/** Integer kopecks, zero or more. */
export const amountSchema = z
  .number('Введите сумму')
  .min(0, 'Сумма не может быть отрицательной')
  .max(MAX_AMOUNT, 'Не больше 99 999 999,99 ₽')
  .int('Не больше двух знаков после запятой');
export const positiveAmountSchema = amountSchema.positive('Сумма должна быть больше нуля');

export const signedQtySchema = z
  .number('Введите количество')
  .min(-MAX_QTY, 'Не меньше −999 999')
  .max(MAX_QTY, 'Не больше 999 999')
  .refine((qty) => hasMaxDecimals(qty, 3), 'Не больше трёх знаков после запятой');
export const qtySchema = signedQtySchema.min(0, 'Количество не может быть отрицательным');
export const positiveQtySchema = signedQtySchema.positive('Количество должно быть больше нуля');

export const percentSchema = z
  .number('Введите процент')
  .min(0, 'От 0 до 100')
  .max(100, 'От 0 до 100')
  .refine((percent) => hasMaxDecimals(percent, 2), 'Не больше двух знаков после запятой');

export const unitSchema = z.enum(UNITS, 'Выберите единицу');

/** Normalised to UTC with milliseconds, so that instants compare correctly as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Укажите дату и время' })
  .refine(isSupportedYear, 'Проверьте год')
  .transform((text) => new Date(text).toISOString());

export const localDateSchema = z.iso.date('Укажите дату').refine(isSupportedYear, 'Проверьте год');

export const monthSchema = z
  .string('Укажите месяц')
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Укажите месяц')
  .refine(isSupportedYear, 'Проверьте год');

/** Accepts any usual spelling and outputs E.164. */
export const phoneSchema = shortTextSchema
  .transform(normalizePhone)
  .pipe(z.string('Проверьте номер, например +7 900 123-45-67'));

export const emailSchema = shortTextSchema
  .toLowerCase()
  .pipe(z.email('Проверьте адрес, например name@example.ru'));

/** The body of an audited decision. */
export const reasonBodySchema = z.object({ reason: shortTextSchema.min(1, 'Укажите причину') });
