import { formatReceiptSubject } from '@domkrat/core/fiscal/schemas';
import type { ReceiptCandidate, UnmatchedReceipt } from '@domkrat/core/fiscal/unmatchedReceipts';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import {
  buildAttachRequest,
  buildConfirmNewRequest,
  buildDismissRequest,
  buildReopenRequest,
} from '../services/unmatchedReceiptRequests';
import { showRetryOutcome } from './useReceiptRetry';

interface UnmatchedReceiptActions {
  attachReceipt: (candidate: ReceiptCandidate) => Promise<void>;
  sendNewReceipt: (candidate: ReceiptCandidate) => Promise<void>;
  /** Resolves to false after reporting a failure. */
  dismissReceipt: (reason: string) => Promise<boolean>;
  reopenReceipt: () => Promise<void>;
}

export function useUnmatchedReceiptActions(receipt: UnmatchedReceipt): UnmatchedReceiptActions {
  const attachment = useOnlineWrite((documentId: string) =>
    buildAttachRequest(receipt.id, documentId),
  );
  const confirmation = useOnlineWrite(buildConfirmNewRequest);
  const dismissal = useOnlineWrite((reason: string) => buildDismissRequest(receipt.id, reason));
  const reopening = useOnlineWrite(buildReopenRequest);

  return {
    async attachReceipt({ fiscal_document_id, order_number }) {
      const isConfirmed = await requestConfirmation({
        title: `Привязать чек к ${formatReceiptSubject(order_number)}?`,
        message: `Чеком этой оплаты станет ФД № ${receipt.document_number}. Второй чек касса не пробьёт.`,
        confirmLabel: 'Привязать',
      });

      if (isConfirmed && (await attachment.sendWrite(fiscal_document_id))) {
        showToast('success', 'Чек привязан');
      }
    },

    async sendNewReceipt({ fiscal_document_id, order_number }) {
      const isConfirmed = await requestConfirmation({
        title: `Пробить новый чек по ${formatReceiptSubject(order_number)}?`,
        message: 'Только если это другая оплата и суммы просто совпали. Иначе чек задвоится.',
        confirmLabel: 'Пробить чек',
      });
      const response = isConfirmed && (await confirmation.sendWrite(fiscal_document_id));

      if (response) {
        showRetryOutcome(response.data);
      }
    },

    async dismissReceipt(reason) {
      const response = await dismissal.sendWrite(reason);
      if (response) {
        showToast('success', 'Чек скрыт');
      }
      return !!response;
    },

    async reopenReceipt() {
      if (await reopening.sendWrite(receipt.id)) {
        showToast('success', 'Чек возвращён в список');
      }
    },
  };
}
