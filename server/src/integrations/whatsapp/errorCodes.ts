import type { MessageFailureReason } from '@domkrat/core/messages/schemas';
import { range } from 'es-toolkit';

const PERMISSION_ERROR_CODES = [3, 10, 131005, ...range(200, 300)];

const ERROR_CODES_BY_REASON: [MessageFailureReason, number[]][] = [
  ['unreachable', [1, 2, 131000, 131016, 131057]],
  ['rate_limited', [4, 80007, 130429, 131056]],
  ['undeliverable', [131026, 131021, 131030, 130472]],
  ['opted_out', [131050]],
  ['marketing_limit', [131049]],
  ['invalid_credentials', [0, 190, ...PERMISSION_ERROR_CODES]],
  ['account_restricted', [368, 131031, 130497, 131037, 131042, 131045, 131048, 131064, 133010]],
  ['reply_window_closed', [131047]],
];

/** Any other code, such as the template errors from 132000, is a permanent rejection. */
export function classifyWhatsAppError(code: number): MessageFailureReason {
  const [reason] = ERROR_CODES_BY_REASON.find(([, codes]) => codes.includes(code)) ?? [];
  return reason ?? 'message_rejected';
}
