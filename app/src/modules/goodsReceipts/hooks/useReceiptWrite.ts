import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { GoodsReceiptInput } from '@domkrat/core/suppliers/schemas';
import { calculateSupplyTotal } from '@domkrat/core/suppliers/supplyTotal';
import { useMoneyWrite, type MoneyWriteState } from '../../../api/useMoneyWrite';
import { showToast } from '../../../stores/toastStore';
import { useSyncState } from '../../../sync/useCache';
import { buildGoodsReceiptRequest } from '../../suppliers/services/supplierRequests';
import { useInvoiceCheck } from './useInvoiceCheck';

const SCOPE = 'supplier-goods_receipt';

interface ReceiptWrite extends MoneyWriteState {
  /** Resolves to true once the goods receipt is posted. */
  postReceipt: (input: GoodsReceiptInput) => Promise<boolean>;
}

function describeReceipt({ lines }: GoodsReceiptInput): string {
  return `Приход на ${formatMoney(calculateSupplyTotal(lines))}`;
}

export function useReceiptWrite(): ReceiptWrite {
  const { confirmInvoice, isChecking } = useInvoiceCheck();
  const { sendWrite, isSending } = useMoneyWrite({
    scope: SCOPE,
    buildRequest: buildGoodsReceiptRequest,
    describeWrite: describeReceipt,
  });
  // A scope stored by version 1.0.0 ends with the supplier's id.
  const unconfirmedWrite = useSyncState((state) =>
    state.unconfirmedWrites.find(({ scope }) => scope.startsWith(SCOPE)),
  );

  async function postReceipt(input: GoodsReceiptInput): Promise<boolean> {
    const isPosted = (await confirmInvoice(input)) && (await sendWrite(input)) !== null;
    if (isPosted) showToast('success', `${describeReceipt(input)} проведён`);
    return isPosted;
  }

  return { postReceipt, isSending: isChecking || isSending, unconfirmedWrite };
}
