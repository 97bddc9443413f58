import { DrizzleQueryError } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { serializeError } from './logger';

describe('serializeError', () => {
  it('omits the parameters of a failed query', () => {
    const error = new DrizzleQueryError('select $1', ['Орлова'], new Error('Орлова'));

    expect(JSON.stringify(serializeError(error))).not.toContain('Орлова');
  });

  it.each([
    ['550 <anna@domkrat.test>: no such user', '550 <[email]>: no such user'],
    ['Recipient +79161234567 is unknown', 'Recipient [phone] is unknown'],
    ['Request to https://domkrat.test/bot1:token/getMe failed', 'Request to [url] failed'],
  ])('redacts "%s"', (message, expectedMessage) => {
    expect(serializeError(new Error(message)).message).toBe(expectedMessage);
  });

  it('keeps a UUID whose last group has only digits', () => {
    const message = 'Order 7c9e6679-7425-40de-944b-123456789012 does not exist';

    expect(serializeError(new Error(message)).message).toBe(message);
  });
});
