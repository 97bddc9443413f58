import { createHash } from 'node:crypto';

/** Thrown when an operation has no record to act on. The sequence then draws another operation. */
export class NoCandidateError extends Error {}

export function createRandom(seed: number) {
  let drawCount = 0;

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    const hash = createHash('sha256').update(`${seed}:${drawCount++}`).digest();
    return min + (hash.readUInt32BE() % (max - min + 1));
  }

  function drawBoolean(truePercent = 50) {
    return drawInteger(1, 100) <= truePercent;
  }

  function pickElement<Element>(elements: readonly Element[]) {
    if (elements.length === 0) throw new NoCandidateError();
    return elements[drawInteger(0, elements.length - 1)];
  }

  return {
    drawInteger,
    drawBoolean,
    pickElement,

    /** Returns from 1 to `maxCount` distinct elements. */
    pickElements<Element>(elements: readonly Element[], maxCount: number) {
      const length = drawInteger(1, maxCount);
      return [...new Set(Array.from({ length }, () => pickElement(elements)))];
    },

    /** Returns from 1 to 5,000 roubles, in kopecks. */
    drawAmount: () => drawInteger(100, 500_000),

    /** Returns all of `amount` or a positive part of it. */
    drawPart: (amount: number) => (drawBoolean() ? amount : drawInteger(1, amount)),

    drawQty: (unit: string) =>
      unit === 'liter' ? drawInteger(100, 5000) / 1000 : drawInteger(1, 4),
  };
}

export type Random = ReturnType<typeof createRandom>;
