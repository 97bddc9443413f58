import { describe, expect, it } from 'vitest';
import { calculateDurationMinutes } from './bookings';

describe('calculateDurationMinutes', () => {
  it('rounds up to 15 minutes', () => {
    expect(calculateDurationMinutes([0.5, 0.6])).toBe(75);
  });

  it('adds labour hours without floating-point error', () => {
    expect(calculateDurationMinutes([0.1, 1.1, 0.3])).toBe(90);
  });
});
