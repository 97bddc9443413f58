import { z } from 'zod';
import { pageQuerySchema } from '../api/envelope';
import { createTextSchema, idSchema } from '../common/fieldSchemas';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_LOW_RATING = 3;
export const MAX_REVIEW_LENGTH = 2000;

export const MANUAL_REVIEW_SOURCES = ['yandex', 'two_gis', 'google', 'in_person', 'other'] as const;
export const REVIEW_SOURCES = [
  'client_page',
  'telegram',
  'whatsapp',
  ...MANUAL_REVIEW_SOURCES,
] as const;
export type ReviewSource = (typeof REVIEW_SOURCES)[number];

export const REVIEW_SOURCE_LABELS: Record<ReviewSource, string> = {
  client_page: 'Страница заказа',
  telegram: 'Telegram',
  whatsapp: 'WhatsApp',
  yandex: 'Яндекс Карты',
  two_gis: '2ГИС',
  google: 'Google Карты',
  in_person: 'Устно',
  other: 'Другое',
};

export const ratingSchema = z.int('Поставьте оценку').min(1, 'От 1 до 5').max(5, 'От 1 до 5');
export const reviewTextSchema = createTextSchema(MAX_REVIEW_LENGTH);

export const reviewSchema = z
  .object({
    id: z.string(),
    /** Null for a review from another source whose order is unknown. */
    order_id: z.string().nullable(),
    order_number: z.number().nullable(),
    client_id: z.string().nullable(),
    /** The assignees of the order's service lines. */
    mechanic_ids: z.array(z.string()),
    rating: z.number(),
    text: z.string(),
    source: z.enum(REVIEW_SOURCES),
    /** True when an employee entered the review. Staff can edit it, and the client never sees it. */
    is_private: z.boolean(),
    /** The rating that the client replaced. */
    previous_rating: z.number().nullable(),
    created_at: z.string(),
    handled_at: z.string().nullable(),
    handled_by: z.string().nullable(),
    handling_note: z.string(),
    revision: z.number(),
  })
  .meta({ id: 'Review' });
export type Review = z.output<typeof reviewSchema>;

export function isUnhandledLowRating(review: Pick<Review, 'rating' | 'handled_at'>): boolean {
  return review.rating <= MAX_LOW_RATING && review.handled_at === null;
}

export const createReviewSchema = z.object({
  order_id: idSchema.nullish(),
  rating: ratingSchema,
  text: reviewTextSchema.optional(),
  source: z.enum(MANUAL_REVIEW_SOURCES, 'Выберите источник'),
});
export type CreateReviewInput = z.output<typeof createReviewSchema>;

export const deletedReviewSchema = z.object({ id: z.string() });

export const handleReviewSchema = z.object({
  note: reviewTextSchema.min(1, 'Напишите, чем всё закончилось'),
});

export const reviewFilterSchema = z.object({ mechanic_id: idSchema.optional() });
export type ReviewFilter = z.output<typeof reviewFilterSchema>;

export const reviewListQuerySchema = pageQuerySchema.extend(reviewFilterSchema.shape);

export const reviewSummarySchema = z
  .object({
    review_count: z.number(),
    /** Rounded to one decimal. Null without reviews. */
    average_rating: z.number().nullable(),
    /** One entry for each rating, ascending. */
    distribution: z.array(z.object({ rating: z.number(), review_count: z.number() })),
  })
  .meta({ id: 'ReviewSummary' });
export type ReviewSummary = z.output<typeof reviewSummarySchema>;

export const MAP_SERVICES = ['yandex', 'two_gis', 'google'] as const;

const httpsUrlSchema = z.url({ protocol: /^https$/, hostname: z.regexes.domain });
const mapLinkSchema = createTextSchema(500).refine(
  (text) => text === '' || httpsUrlSchema.safeParse(text).success,
  'Вставьте ссылку, которая начинается с https://',
);

/** An empty link is not offered. */
export const mapLinksSchema = z.object({
  yandex: mapLinkSchema,
  two_gis: mapLinkSchema,
  google: mapLinkSchema,
});
export type MapLinks = z.output<typeof mapLinksSchema>;
