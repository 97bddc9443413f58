import { localDateSchema, shortTextSchema } from '@domkrat/core/common/fieldSchemas';
import type { GoodsReceiptInput } from '@domkrat/core/suppliers/schemas';
import { z } from 'zod';

/** The `supplier_id` of a supplier that the goods receipt will create. */
export const NEW_SUPPLIER = 'new';

export const receiptHeadingSchema = z
  .object({
    supplier_id: z.string().min(1, 'Выберите поставщика'),
    new_supplier_name: shortTextSchema,
    invoice_no: shortTextSchema,
    invoice_date: localDateSchema.nullable(),
  })
  .refine((heading) => heading.supplier_id !== NEW_SUPPLIER || heading.new_supplier_name !== '', {
    path: ['new_supplier_name'],
    error: 'Заполните поле',
  });
export type ReceiptHeading = z.output<typeof receiptHeadingSchema>;

export function buildHeadingInput(
  { supplier_id, new_supplier_name, invoice_no, invoice_date }: ReceiptHeading,
  newSupplierId: string,
): Omit<GoodsReceiptInput, 'lines'> {
  return supplier_id === NEW_SUPPLIER
    ? { supplier_id: newSupplierId, new_supplier_name, invoice_no, invoice_date }
    : { supplier_id, invoice_no, invoice_date };
}
