import { expect, it } from 'vitest';
import { classifyWhatsAppError } from './errorCodes';

it.each([
  [131016, 'unreachable'],
  [131056, 'rate_limited'],
  [131026, 'undeliverable'],
  [131050, 'opted_out'],
  [132001, 'message_rejected'],
  [0, 'invalid_credentials'],
  [299, 'invalid_credentials'],
  [131005, 'invalid_credentials'],
  [131037, 'account_restricted'],
  [131045, 'account_restricted'],
  [131064, 'account_restricted'],
  [131047, 'reply_window_closed'],
  [130497, 'account_restricted'],
])('classifies error code %i as %s', (code, expectedReason) => {
  expect(classifyWhatsAppError(code)).toBe(expectedReason);
});
