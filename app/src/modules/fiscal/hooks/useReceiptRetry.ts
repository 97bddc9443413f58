import { getFailureText } from '@domkrat/core/fiscal/failureReasons';
import type { FiscalDocumentSummary } from '@domkrat/core/fiscal/schemas';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { useRow } from '../../../sync/useCache';
import {
  buildRetryFiscalDocumentRequest,
  buildRetryPaymentReceiptRequest,
} from '../services/receiptRequests';

interface ReceiptRetry {
  retryReceipt: () => Promise<void>;
  isRetrying: boolean;
}

type RetryOutcome = Pick<FiscalDocumentSummary, 'status' | 'failure_reason'>;

export function showRetryOutcome({ status, failure_reason }: RetryOutcome): void {
  if (status === 'fiscalised') {
    showToast('success', 'Чек пробит');
  } else if (status === 'failed') {
    showToast('error', 'Снова не получилось', getFailureText(failure_reason).cause);
  }
}

/** Retries `receipt` through its payment, or by its own id when the cache holds no such payment. */
export function useReceiptRetry(receipt: FiscalDocumentSummary): ReceiptRetry {
  const paymentRetry = useOnlineWrite(buildRetryPaymentReceiptRequest);
  const documentRetry = useOnlineWrite(buildRetryFiscalDocumentRequest);
  const payment = useRow('work_orders', receipt.order_id)?.payments.find(
    ({ fiscal_document_id }) => fiscal_document_id === receipt.id,
  );

  async function sendRetry(): Promise<RetryOutcome | null> {
    if (!payment) {
      const response = await documentRetry.sendWrite(receipt.id);
      return response && response.data;
    }

    const response = await paymentRetry.sendWrite(payment.id);
    return (
      response && {
        status: response.data.receipt_status,
        failure_reason: response.data.receipt_error ?? null,
      }
    );
  }

  async function retryReceipt(): Promise<void> {
    const outcome = await sendRetry();

    if (outcome) {
      showRetryOutcome(outcome);
    }
  }

  return { retryReceipt, isRetrying: paymentRetry.isSending || documentRetry.isSending };
}
