import { z } from 'zod';
import { amountSchema } from '../common/fieldSchemas';
import { convertToKopecks, convertToRoubles } from '../common/money';
import { parseDecimal } from '../common/numberFormat';

/** FFD tag 1054. */
export const OPERATION_TYPES = { sale: 1, saleReturn: 2 } as const;

/** What the QR code of a receipt holds. The same values are printed beside it. */
export const receiptQrFieldsSchema = z.object({
  /** The register's wall-clock time, as `2027-01-15T14:30`. */
  issued_at: z.iso.datetime({ local: true, precision: -1 }),
  amount: amountSchema,
  fn_number: z
    .string()
    .trim()
    .regex(/^\d{16}$/, 'В номере ФН 16 цифр'),
  document_number: z
    .string()
    .trim()
    .overwrite((digits) => digits.replace(/^0+/, ''))
    .regex(/^\d{1,10}$/, 'От 1 до 10 цифр'),
  fiscal_sign: z
    .string()
    .trim()
    .regex(/^\d{1,10}$/, 'От 1 до 10 цифр'),
  operation_type: z.int().min(1).max(4),
});
export type ReceiptQrFields = z.output<typeof receiptQrFieldsSchema>;

export function formatReceiptQr(fields: ReceiptQrFields): string {
  return [
    `t=${fields.issued_at.replace(/[-:]/g, '')}`,
    `s=${convertToRoubles(fields.amount).toFixed(2)}`,
    `fn=${fields.fn_number}`,
    `i=${fields.document_number}`,
    `fp=${fields.fiscal_sign}`,
    `n=${fields.operation_type}`,
  ].join('&');
}

/** Parses `t=20270115T1430&s=2000.00&fn=…&i=…&fp=…&n=1`. Returns null for any other text. */
export function parseReceiptQr(text: string): ReceiptQrFields | null {
  function getParameter(name: string): string {
    return new RegExp(`(?:^|&)${name}=([^&]*)`).exec(text)?.[1] ?? '';
  }

  const roubles = parseDecimal(getParameter('s'));
  const result = receiptQrFieldsSchema.safeParse({
    issued_at: getParameter('t').replace(
      /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)?$/,
      '$1-$2-$3T$4:$5',
    ),
    amount: roubles === null ? null : convertToKopecks(roubles),
    fn_number: getParameter('fn'),
    document_number: getParameter('i'),
    fiscal_sign: getParameter('fp'),
    operation_type: Number(getParameter('n')),
  });

  return result.data ?? null;
}

export function isSameReceipt(first: ReceiptQrFields, second: ReceiptQrFields): boolean {
  return first.fn_number === second.fn_number && first.document_number === second.document_number;
}
