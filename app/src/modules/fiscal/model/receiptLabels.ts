import { SECOND_MS } from '@domkrat/core/common/localTime';
import type { PluralForms } from '@domkrat/core/common/numberFormat';
import { describeFailure, isContentFailure } from '@domkrat/core/fiscal/failureReasons';
import {
  FISCAL_DOCUMENT_KIND_LABELS,
  type FiscalDocumentKind,
  type FiscalDocumentStatus,
  type FiscalDocumentSummary,
} from '@domkrat/core/fiscal/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme/colors';

export const RECEIPT_FORMS: PluralForms = ['чек', 'чека', 'чеков'];

const RECEIPT_STATUS_LABELS: Record<FiscalDocumentStatus, string> = {
  pending: 'Чек пробивается',
  fiscalised: 'Чек пробит',
  failed: 'Чек не пробит',
  skipped: 'Без кассы',
};

const RECEIPT_STATUS_TONES: Record<FiscalDocumentStatus, Tone> = {
  pending: 'warning',
  fiscalised: 'success',
  failed: 'error',
  skipped: 'neutral',
};

export function getReceiptStatusLabel(status: FiscalDocumentStatus): string {
  return getEnumEntry(RECEIPT_STATUS_LABELS, status, 'Другой статус');
}

export function getReceiptStatusTone(status: FiscalDocumentStatus): Tone {
  return getEnumEntry(RECEIPT_STATUS_TONES, status, 'neutral');
}

export function getDocumentKindLabel(kind: FiscalDocumentKind): string {
  return getEnumEntry(FISCAL_DOCUMENT_KIND_LABELS, kind, 'Кассовый документ');
}

/** Returns the cause and the remedy for an unregistered receipt. */
export function describeUnresolvedReceipt(receipt: FiscalDocumentSummary): string {
  const savedNote = receipt.kind === 'return' ? 'Возврат сохранён' : 'Оплата сохранена';
  if (receipt.status === 'pending') {
    return `Ждём ответа кассы. ${savedNote}.`;
  }

  const retryNote = isContentFailure(receipt.failure_reason) ? '' : ', чек пробьётся сам';
  return `${describeFailure(receipt.failure_reason)} ${savedNote}${retryNote}.`;
}

export function formatRetryCountdown(nextAttemptAt: string, now: number): string {
  const secondCount = Math.ceil((Date.parse(nextAttemptAt) - now) / SECOND_MS);
  return secondCount > 0 ? `повтор через ${secondCount} с` : 'повторяем';
}
