import { idSchema } from '@domkrat/core/common/fieldSchemas';
import type { InlineKeyboardMarkup } from 'grammy/types';
import { z } from 'zod';

const RATINGS = ['1', '2', '3', '4', '5'];

const callbackDataSchema = z.tuple([z.literal('r'), idSchema, z.enum(RATINGS)]);

export function buildRatingKeyboard(orderId: string): InlineKeyboardMarkup {
  const buttons = RATINGS.map((rating) => ({
    text: `${rating} ★`,
    callback_data: `r:${orderId}:${rating}`,
  }));
  return { inline_keyboard: [buttons] };
}

/** Returns null for `callbackData` that `buildRatingKeyboard` cannot have produced. */
export function parseRatingData(callbackData = ''): { order_id: string; rating: number } | null {
  const { data } = callbackDataSchema.safeParse(callbackData.split(':'));
  return data ? { order_id: data[1], rating: Number(data[2]) } : null;
}
