// Written from the protocol, apart from the server's types, so that it detects their errors.
import { convertToKopecks, MAX_AMOUNT, multiplyAmount } from '@domkrat/core/common/money';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { DeviceError } from './DeviceError';

export const TAXATION_TYPES = ['osn', 'usnIncome', 'usnIncomeOutcome', 'esn', 'patent'];
export const PAYMENT_TYPES = ['cash', 'electronically', 'prepaid', 'credit', 'other'] as const;
export type PaymentType = (typeof PAYMENT_TYPES)[number];

const CP866_TEXT = /^[ -~А-яЁёЄєЇїЎў№°·¤]*$/;

function createEnumSchema(values: string): z.ZodType<string> {
  return z.enum(values.split(' '));
}

/** Roubles with at most 2 decimals, converted to kopecks. */
const sumSchema = z.number().transform(convertToKopecks).pipe(z.int().min(0).max(MAX_AMOUNT));
const operatorSchema = z.object({ name: z.string().min(1).max(64).regex(CP866_TEXT) }).optional();

const markingParamsSchema = z.object({
  imcType: z.string(),
  imc: z.base64(),
  itemEstimatedStatus: createEnumSchema(
    'itemPieceSold itemDryForSale itemPieceReturn itemDryReturn itemStatusUnchanged',
  ),
  imcModeProcessing: z.int(),
  itemInfoCheckResult: z.record(z.string(), z.boolean()).optional(),
});

const validationParamsSchema = markingParamsSchema
  .extend({ itemQuantity: z.number().optional(), itemUnits: z.string().optional() })
  .refine(
    ({ itemEstimatedStatus, itemQuantity, itemUnits }) =>
      !itemEstimatedStatus.startsWith('itemDry') || (itemQuantity && itemUnits),
  );

const positionSchema = z.object({
  type: z.literal('position'),
  name: z.string().min(1).max(128),
  price: sumSchema,
  quantity: z.number().min(0.001),
  amount: sumSchema,
  measurementUnit: createEnumSchema(
    'piece gram kilogram meter milliliter liter day hour minute otherUnits',
  ),
  paymentMethod: createEnumSchema(
    'fullPrepayment prepayment advance fullPayment partialPayment credit creditPayment',
  ).optional(),
  paymentObject: createEnumSchema(
    'commodity excise job service payment another commodityWithMarking commodityWithoutMarking exciseWithMarking exciseWithoutMarking',
  ).optional(),
  imcParams: markingParamsSchema.optional(),
  countryCode: z.string().length(3).optional(),
  customsDeclaration: z.string().min(1).max(32).optional(),
  tax: z.object({
    type: createEnumSchema(
      'none vat0 vat5 vat7 vat10 vat20 vat22 vat105 vat107 vat110 vat120 vat122',
    ),
  }),
});
export type Position = z.output<typeof positionSchema>;

const additionalAttributeSchema = z.object({
  type: z.literal('additionalAttribute'),
  value: z.string().min(1).max(16),
});

const userAttributeSchema = z.object({
  type: z.literal('userAttribute'),
  name: z.string().max(64),
  value: z.string().max(256),
});

const receiptSchema = z.object({
  type: z.enum(['sell', 'sellReturn']),
  taxationType: z.string(),
  operator: operatorSchema,
  clientInfo: z
    .object({
      emailOrPhone: z
        .string()
        .max(64)
        .regex(/^(\+\d+|\S+@\S+)$/)
        .optional(),
      name: z.string().max(256).regex(CP866_TEXT).optional(),
      vatin: z
        .string()
        .regex(/^(\d{10}|\d{12})$/)
        .optional(),
    })
    .optional(),
  items: z.array(
    z.discriminatedUnion('type', [positionSchema, userAttributeSchema, additionalAttributeSchema]),
  ),
  payments: z.array(z.object({ type: z.enum(PAYMENT_TYPES), sum: sumSchema })).min(1),
  total: sumSchema.optional(),
});

const correctionSchema = receiptSchema.extend({
  type: z.enum(['sellCorrection', 'sellReturnCorrection']),
  correctionType: z.enum(['self', 'instruction']),
  correctionBaseDate: z.string().regex(/^\d{4}\.\d\d\.\d\d$/),
});

export type Receipt = z.output<typeof receiptSchema | typeof correctionSchema>;

const taskSchema = z.discriminatedUnion('type', [
  receiptSchema,
  correctionSchema,
  z.object({ type: z.enum(['openShift', 'closeShift', 'reportX']), operator: operatorSchema }),
  z.object({
    type: z.enum(['cashIn', 'cashOut']),
    operator: operatorSchema,
    cashSum: sumSchema.refine((amount) => amount > 0),
  }),
  z.object({ type: z.literal('validateMarks'), params: z.array(validationParamsSchema).min(1) }),
  z.object({ type: z.literal('getFnDocument'), fiscalDocumentNumber: z.int() }),
  z.object({
    type: z.enum([
      'clearMarkingCodeValidationResult',
      'continuePrint',
      'getShiftStatus',
      'getShiftTotals',
      'getFnStatus',
      'getDeviceStatus',
    ]),
  }),
]);

export type Task = z.output<typeof taskSchema>;

/** Returns the task with its sums in kopecks. */
export function parseTask(taskJson: unknown): Task {
  const result = taskSchema.safeParse(taskJson);
  if (!result.success) {
    throw new DeviceError(501);
  }
  return result.data;
}

export function calculateReceiptTotal(receipt: Receipt): number {
  return sumBy(receipt.items, (item) => (item.type === 'position' ? item.amount : 0));
}

/** Cash counts without change. */
export function calculatePaidAmount(receipt: Receipt, type: PaymentType): number {
  if (type === 'cash') {
    const nonCashPayments = receipt.payments.filter((payment) => payment.type !== 'cash');
    return calculateReceiptTotal(receipt) - sumBy(nonCashPayments, (payment) => payment.sum);
  }
  return sumBy(receipt.payments, (payment) => (payment.type === type ? payment.sum : 0));
}

export function validateReceipt(receipt: Receipt, taxationTypes: string[]): void {
  const positions = receipt.items.filter((item) => item.type === 'position');
  const total = calculateReceiptTotal(receipt);

  if (positions.length === 0) throw new DeviceError(501);
  if (!taxationTypes.includes(receipt.taxationType)) throw new DeviceError(143);

  for (const { name, price, quantity, amount } of positions) {
    if (!CP866_TEXT.test(name)) throw new DeviceError(271);
    if (multiplyAmount(price, quantity) !== amount) throw new DeviceError(16);
  }

  if ((receipt.total ?? total) !== total) throw new DeviceError(16);
  if (calculatePaidAmount(receipt, 'cash') < 0) throw new DeviceError(52);
  if (sumBy(receipt.payments, (payment) => payment.sum) < total) throw new DeviceError(66);
}
