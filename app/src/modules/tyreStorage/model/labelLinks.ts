import { idSchema } from '@domkrat/core/common/fieldSchemas';

const LINK_PREFIX = 'domkrat://tyre-set/';

/** Holds the id and not the number, so that a label printed offline works. */
export function buildLabelLink(tyreSetId: string): string {
  return LINK_PREFIX + tyreSetId;
}

/** Returns the set's id, or undefined for any other code. */
export function parseLabelLink(text: string): string | undefined {
  return text.startsWith(LINK_PREFIX)
    ? idSchema.safeParse(text.slice(LINK_PREFIX.length)).data
    : undefined;
}
