import { describe, expect, it } from 'vitest';
import { getDefaultServiceQty } from './serviceQuantity';

describe('getDefaultServiceQty', () => {
  it.each([
    { unit: 'hour', labour_hours: 1.5, expectedQty: 1.5 },
    { unit: 'hour', labour_hours: 0, expectedQty: 1 },
    { unit: 'piece', labour_hours: 1.5, expectedQty: 1 },
  ] as const)(
    'returns $expectedQty for unit $unit and labour_hours $labour_hours',
    ({ expectedQty, ...service }) => {
      expect(getDefaultServiceQty(service)).toBe(expectedQty);
    },
  );
});
