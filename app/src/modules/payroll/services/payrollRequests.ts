import type { CreatePayEntryInput } from '@domkrat/core/payroll/schemas';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

export function buildCreatePayEntryRequest(body: CreatePayEntryInput): OnlineWriteRequest {
  return { method: 'post', path: '/pay-entries', body };
}

export function buildConfirmPayoutRequest(entryId: string): OnlineWriteRequest {
  return { method: 'post', path: `/pay-entries/${entryId}/confirm` };
}

export function buildReversePayEntryRequest(entryId: string): OnlineWriteRequest {
  return { method: 'post', path: `/pay-entries/${entryId}/reverse` };
}
