import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  localDateSchema,
  positiveAmountSchema,
  positiveQtySchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { normalizePhone } from '../common/phone';
import { markingCodesSchema } from '../marking/schemas';
import { TENDER_METHODS } from './schemas';

export const MAX_TENDER_COUNT = 5;
const MAX_INSTALMENT_COUNT = 60;
/** The length of FFD tag 1008. */
export const MAX_CONTACT_LENGTH = 64;

export const tenderMethodSchema = z.enum(TENDER_METHODS, 'Выберите способ оплаты');

export const tenderSchema = z.object({ method: tenderMethodSchema, amount: positiveAmountSchema });
export type Tender = z.output<typeof tenderSchema>;

export const tendersSchema = z.array(tenderSchema).max(MAX_TENDER_COUNT).default([]);

export const pointsSchema = z
  .int('Введите целое число баллов')
  .min(0, 'Число баллов не может быть отрицательным');

/** Outputs a phone in E.164 or an email in lower case. */
export const receiptContactSchema = createTextSchema(MAX_CONTACT_LENGTH)
  .transform((text) => normalizePhone(text) ?? emailSchema.safeParse(text).data)
  .pipe(z.string('Введите телефон или почту'));

export const planTermsSchema = z.object({
  instalment_count: z
    .int('Введите число платежей')
    .min(1, 'Не меньше одного')
    .max(MAX_INSTALMENT_COUNT, `Не больше ${MAX_INSTALMENT_COUNT}`),
  first_due_date: localDateSchema,
});
export type PlanTerms = z.output<typeof planTermsSchema>;

export const createPaymentSchema = z
  .object({
    /** Becomes the id of the first payment that the request creates. */
    id: idSchema.optional(),
    order_id: idSchema,
    /** The order's `amount_due` that the employee saw, before the points of this request. */
    expected_amount_due: z.int(),
    tenders: tendersSchema,
    points_spent: pointsSchema.default(0),
    instalment_plan: planTermsSchema.nullish(),
    hand_over: z.boolean().default(false),
    receipt_contact: receiptContactSchema.nullish(),
  })
  .refine(
    ({ tenders, points_spent, instalment_plan, hand_over }) =>
      tenders.length > 0 || points_spent > 0 || Boolean(instalment_plan) || hand_over,
    { path: ['tenders'], error: 'Выберите способ оплаты' },
  );
export type CreatePaymentInput = z.output<typeof createPaymentSchema>;

/** What a payment or a handover does to its order. */
export type PaymentTerms = Omit<CreatePaymentInput, 'order_id' | 'expected_amount_due'>;

export const handOverOrderSchema = z.object({ receipt_contact: receiptContactSchema.nullish() });
export type HandOverOrderInput = z.output<typeof handOverOrderSchema>;

export const returnedLineSchema = z.object({
  line_id: idSchema,
  qty: positiveQtySchema,
  restock: z.boolean().default(false),
  /** The returned units of marked goods. */
  marking_codes: markingCodesSchema.optional(),
});
export type ReturnedLine = z.output<typeof returnedLineSchema>;

export const refundReasonSchema = shortTextSchema.min(1, 'Укажите причину возврата');

export const createRefundSchema = z
  .object({
    reason: refundReasonSchema,
    tenders: tendersSchema,
    lines: z
      .array(returnedLineSchema)
      .refine(
        (lines) => uniqBy(lines, (line) => line.line_id).length === lines.length,
        'Позиция указана дважды',
      )
      .default([]),
  })
  .refine(({ tenders, lines }) => tenders.length > 0 || lines.length > 0, {
    path: ['tenders'],
    error: 'Укажите, что вернуть',
  });
export type CreateRefundInput = z.output<typeof createRefundSchema>;

export const correctPaymentSchema = z.object({ method: tenderMethodSchema });
export type CorrectPaymentInput = z.output<typeof correctPaymentSchema>;
