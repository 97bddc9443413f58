import Big from 'big.js';
import { z } from 'zod';
import { positiveAmountSchema } from '../common/fieldSchemas';
import { KOPECKS_PER_ROUBLE, MAX_AMOUNT } from '../common/money';

export const MAX_MARKUP_TIER_COUNT = 10;
const PRICE_STEP = 10 * KOPECKS_PER_ROUBLE;

export const markupTierSchema = z.object({
  /** The tier applies to a lower cost than this. Null in the last tier. */
  cost_below: positiveAmountSchema.nullable(),
  markup_pct: z.number('Введите процент').min(0, 'От 0 до 1000').max(1000, 'От 0 до 1000'),
});
export type MarkupTier = z.output<typeof markupTierSchema>;

function findBoundError(tiers: readonly MarkupTier[], index: number): string | undefined {
  const bound = tiers[index]?.cost_below ?? null;

  if (index === tiers.length - 1) {
    return bound === null ? undefined : 'У последней ступени нет границы';
  }
  if (bound === null) return 'Введите сумму';
  return bound > (tiers[index - 1]?.cost_below ?? 0) ? undefined : 'Нужна сумма больше предыдущей';
}

export const markupTiersSchema = z
  .array(markupTierSchema)
  .min(1, 'Добавьте хотя бы одну ступень')
  .max(MAX_MARKUP_TIER_COUNT)
  .superRefine((tiers, context) => {
    for (const index of tiers.keys()) {
      const message = findBoundError(tiers, index);
      if (message) context.addIssue({ code: 'custom', path: [index, 'cost_below'], message });
    }
  });

export const DEFAULT_MARKUP_TIERS: MarkupTier[] = [
  { cost_below: 100_000, markup_pct: 50 },
  { cost_below: 500_000, markup_pct: 35 },
  { cost_below: null, markup_pct: 25 },
];

export function getMarkupPercent(cost: number, tiers: readonly MarkupTier[]): number {
  return tiers.find(({ cost_below }) => cost_below === null || cost < cost_below)?.markup_pct ?? 0;
}

/** Adds the markup of the tier that `cost` falls in, and rounds up to 10 roubles. */
export function calculateSalePrice(cost: number, tiers: readonly MarkupTier[]): number {
  const price = new Big(getMarkupPercent(cost, tiers)).plus(100).times(cost).div(100);
  const stepCount = price.div(PRICE_STEP).round(0, Big.roundUp).toNumber();

  return Math.min(stepCount * PRICE_STEP, MAX_AMOUNT);
}
