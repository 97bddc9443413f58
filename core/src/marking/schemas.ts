import { z } from 'zod';
import { editTimeShape } from '../api/envelope';
import { shortTextSchema } from '../common/fieldSchemas';
import { parseMarkingCode } from './markingCode';

export const MAX_SCAN_LENGTH = 300;
const MAX_CODE_COUNT = 200;

/** Normalises scanner output. Other text stays, and gets the error `marking_code_malformed`. */
export const markingCodeSchema = z
  .string('Отсканируйте код')
  .max(MAX_SCAN_LENGTH, { error: 'Это не код маркировки', abort: true })
  .overwrite((text) => parseMarkingCode(text)?.code ?? text);

export const markingCodesSchema = z.array(markingCodeSchema).max(MAX_CODE_COUNT);

export const exemptionReasonSchema = shortTextSchema.min(1, 'Укажите причину');

export const lineCodeSchema = z.object({ marking_code: markingCodeSchema, ...editTimeShape });
export type LineCodeInput = z.output<typeof lineCodeSchema>;

/** A null `reason` withdraws the exemption. */
export const markingExemptionSchema = z.object({
  reason: exemptionReasonSchema.nullable(),
  ...editTimeShape,
});

/** A null `marking_code` records that the container is empty. */
export const openContainerSchema = z.object({
  marking_code: markingCodeSchema.nullable(),
  ...editTimeShape,
});
export type OpenContainerInput = z.output<typeof openContainerSchema>;

/** A null `new_marking_code` sends the position without a code, which needs a `reason`. */
export const replaceCodeSchema = z
  .object({
    marking_code: markingCodeSchema,
    new_marking_code: markingCodeSchema.nullable(),
    reason: exemptionReasonSchema.optional(),
  })
  .refine(({ new_marking_code, reason }) => new_marking_code !== null || reason, {
    path: ['reason'],
    error: 'Укажите причину',
  });
export type ReplaceCodeInput = z.output<typeof replaceCodeSchema>;
