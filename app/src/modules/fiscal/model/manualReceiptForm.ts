import { formatTimeOfDay } from '@domkrat/core/common/dateFormat';
import { localDateSchema } from '@domkrat/core/common/fieldSchemas';
import {
  formatReceiptQr,
  receiptQrFieldsSchema,
  type ReceiptQrFields,
} from '@domkrat/core/fiscal/receiptQr';
import { z } from 'zod';

/** Outputs the QR text that the typed values stand for. */
export const manualReceiptFormSchema = receiptQrFieldsSchema
  .omit({ issued_at: true })
  .extend({ date: localDateSchema, minutes: z.number('Укажите время') })
  .transform(({ date, minutes, ...fields }) => ({
    qr: formatReceiptQr({ ...fields, issued_at: `${date}T${formatTimeOfDay(minutes)}` }),
  }));

export function convertQrToFormValues({
  issued_at,
  ...fields
}: ReceiptQrFields): z.input<typeof manualReceiptFormSchema> {
  const [date = '', hours, minutes] = issued_at.split(/[T:]/);
  return { ...fields, date, minutes: Number(hours) * 60 + Number(minutes) };
}
