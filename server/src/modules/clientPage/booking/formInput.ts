import {
  instantSchema,
  nameSchema,
  phoneSchema,
  shortTextSchema,
} from '@domkrat/core/common/fieldSchemas';
import { z } from 'zod';
import { generateToken } from '../../../encryption';

export const MISSING_WORK_MESSAGE = 'Отметьте, что нужно сделать';

const draftTextSchema = z
  .string()
  .transform((text) => text.replace(/\s+/g, ' '))
  .catch('');

/** Accepts any submission, so that a refused form is rendered with the visitor's input. */
export const draftSchema = z.object({
  submission_key: z.base64url().min(16).max(64).catch(generateToken),
  work: z.union([z.array(z.string()), z.string().transform((id) => [id])]).catch([]),
  start: draftTextSchema,
  name: draftTextSchema,
  phone: draftTextSchema,
  vehicle: draftTextSchema,
  consent: draftTextSchema,
  /** `refresh` asks for the free times of `work` and stores nothing. */
  intent: z.enum(['book', 'refresh']).catch('book'),
});
export type Draft = z.output<typeof draftSchema>;

export const submissionSchema = z.object({
  submission_key: z.string(),
  start: z.string().min(1, 'Выберите время').pipe(instantSchema),
  name: nameSchema,
  phone: phoneSchema,
  vehicle: shortTextSchema,
  consent: z.literal('given', 'Без согласия мы не сможем принять заявку'),
});

export type FieldErrors = Partial<Record<keyof Draft, string[]>>;

export interface FormState {
  draft: Draft;
  errors?: FieldErrors;
  refusal?: 'slot_taken' | 'limit_reached' | 'server_busy';
}
