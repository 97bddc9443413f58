import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { GoodsReceiptInput } from '@domkrat/core/suppliers/schemas';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { buildListSupplierEntriesRequest } from '../../suppliers/services/supplierRequests';

interface InvoiceCheck {
  /** Resolves to true when the delivery note number is empty, new, or confirmed by the user. */
  confirmInvoice: (input: GoodsReceiptInput) => Promise<boolean>;
  isChecking: boolean;
}

export function useInvoiceCheck(): InvoiceCheck {
  const { api } = useSession();
  const formatDateTime = useDateTimeFormatter();
  const { runAction, isRunning } = useAsyncAction();

  async function confirmInvoice(input: GoodsReceiptInput): Promise<boolean> {
    const { supplier_id, invoice_no, replaced_entry_id } = input;
    if (!invoice_no || input.new_supplier_name) {
      return true;
    }

    const page = await runAction(() =>
      api.sendRequest(buildListSupplierEntriesRequest(supplier_id, { invoice_no, limit: 2 })),
    );
    const duplicate = page?.data.find(({ id }) => id !== replaced_entry_id);
    if (!duplicate) {
      return page !== null;
    }

    return requestConfirmation({
      title: 'Эту накладную уже принимали',
      message: `№ ${duplicate.invoice_no} на ${formatMoney(duplicate.amount)}, ${formatDateTime(duplicate.at)}. Остатки и долг вырастут ещё раз.`,
      confirmLabel: 'Всё равно принять',
      cancelLabel: 'Проверить',
    });
  }

  return { confirmInvoice, isChecking: isRunning };
}
