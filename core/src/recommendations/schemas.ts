import { z } from 'zod';
import { editTimeShape, patchShape } from '../api/envelope';
import {
  createTextSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  shortTextSchema,
} from '../common/fieldSchemas';
import { MAX_AMOUNT } from '../common/money';
import { MAX_PHOTO_COUNT } from '../media/schemas';
import { lineFieldsSchema } from '../orders/inputSchemas';
import { LINE_KINDS } from '../orders/schemas';
import { calculateLineTotal } from '../orders/totals';

export const ANSWERS = ['approved', 'declined'] as const;
export type Answer = (typeof ANSWERS)[number];

/** A `removed` recommendation was deleted by staff or copied to a later order. */
export const RECOMMENDATION_STATUSES = ['pending', ...ANSWERS, 'removed'] as const;

export const MAX_ALTERNATIVE_COUNT = 3;

/** One brand of a recommended part. */
export const alternativeSchema = z.object({
  manufacturer: nameSchema,
  /** Not shown to the client. */
  sku: shortTextSchema.optional(),
  price: positiveAmountSchema,
  /** 0 means the same day. */
  delivery_days: z.int('Введите число дней').min(0, 'От 0 до 365').max(365, 'От 0 до 365'),
});
export type Alternative = z.output<typeof alternativeSchema>;

export const alternativeIndexSchema = z
  .int()
  .min(0)
  .max(MAX_ALTERNATIVE_COUNT - 1);

/** What the client agrees to. Approval turns it into an order line. */
export const offerSchema = lineFieldsSchema
  .pick({ name: true, unit: true, qty: true, price: true })
  .extend({
    kind: z.enum(LINE_KINDS),
    item_id: idSchema.nullable(),
    service_id: idSchema.nullable(),
    /** Approval creates an item for the part, as it does for an alternative. */
    is_made_to_order: z.boolean().optional(),
    /** The client chooses one, which alone stays. Until then `price` is the lowest of them. */
    alternatives: z.array(alternativeSchema).max(MAX_ALTERNATIVE_COUNT).optional(),
  })
  .refine((offer) => (offer.kind === 'goods' ? !offer.service_id : !offer.item_id), {
    path: ['kind'],
    error: 'Выберите работу или запчасть',
  })
  .refine((offer) => !offer.alternatives?.length || (offer.kind === 'goods' && !offer.item_id), {
    path: ['kind'],
    error: 'Варианты бывают только у запчасти под заказ. Уберите их',
  })
  .refine(
    (offer) =>
      [offer, ...(offer.alternatives ?? [])].every(({ price }) => offer.qty * price <= MAX_AMOUNT),
    {
      path: ['qty'],
      error: 'Слишком большая сумма',
    },
  );
export type Offer = z.output<typeof offerSchema>;

export function calculateOfferTotal({ qty, price }: Offer): number {
  return calculateLineTotal({ qty, price, discount_pct: 0 });
}

export const recommendationSchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    vehicle_id: z.string().nullable(),
    offer: offerSchema,
    /** The explanation that the client reads. */
    comment: z.string(),
    photos: z.array(z.string()),
    status: z.enum(RECOMMENDATION_STATUSES),
    created_by: z.string(),
    created_at: z.string(),
    answered_at: z.string().nullable(),
    answered_by_client_id: z.string().nullable(),
    /** The employee who entered the answer. Null when the client answered on the page. */
    answer_recorded_by: z.string().nullable(),
    revision: z.number(),
  })
  .meta({ id: 'Recommendation' });
export type Recommendation = z.output<typeof recommendationSchema>;

/** An open recommendation can still be approved. */
export function isRecommendationOpen({ status }: Pick<Recommendation, 'status'>): boolean {
  return status === 'pending' || status === 'declined';
}

export const recommendationFieldsSchema = z.object({
  offer: offerSchema,
  comment: createTextSchema(1000),
  photos: z.array(idSchema).max(MAX_PHOTO_COUNT),
});
export type RecommendationFields = z.output<typeof recommendationFieldsSchema>;

export const createRecommendationSchema = recommendationFieldsSchema
  .partial({ comment: true, photos: true })
  .extend({
    id: idSchema.optional(),
    order_id: idSchema,
    /** The open recommendation of an earlier order that this one replaces. */
    previous_id: idSchema.optional(),
    ...editTimeShape,
  });
export type CreateRecommendationInput = z.output<typeof createRecommendationSchema>;

export const updateRecommendationSchema = z.object({
  changed_fields: recommendationFieldsSchema.partial().strict(),
  ...patchShape,
});
export type UpdateRecommendationInput = z.output<typeof updateRecommendationSchema>;

export const answerRecommendationSchema = z.object({
  answer: z.enum(ANSWERS),
  /** The offer quoted to the client. The default is the current one. */
  offer: offerSchema.optional(),
  /** Required to approve an offer with several alternatives. */
  alternative_index: alternativeIndexSchema.optional(),
  ...editTimeShape,
});
export type AnswerRecommendationInput = z.output<typeof answerRecommendationSchema>;

export const orderLinkSchema = z.object({ url: z.string() }).meta({ id: 'OrderLink' });
export type OrderLink = z.output<typeof orderLinkSchema>;
