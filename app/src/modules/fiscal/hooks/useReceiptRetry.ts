import { getFailureText } from '@domkrat/core/fiscal/failureReasons';
import type { FiscalDocument } from '@domkrat/core/fiscal/schemas';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { showToast } from '../../../stores/toastStore';
import { buildRetryRequest } from '../services/receiptRequests';

interface ReceiptRetry {
  retryReceipt: () => Promise<void>;
  isRetrying: boolean;
}

export function useReceiptRetry(documentId: string): ReceiptRetry {
  const { sendWrite, isSending } = useOnlineWrite<FiscalDocument>();

  async function retryReceipt(): Promise<void> {
    const document = (await sendWrite(buildRetryRequest(documentId)))?.data;

    if (document?.status === 'fiscalised') {
      showToast('success', 'Чек пробит');
    } else if (document?.status === 'failed') {
      showToast('error', 'Снова не получилось', getFailureText(document.failure_reason).cause);
    }
  }

  return { retryReceipt, isRetrying: isSending };
}
