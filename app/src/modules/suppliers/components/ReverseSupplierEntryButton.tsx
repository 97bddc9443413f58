import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry } from '@domkrat/core/suppliers/schemas';
import { isSupplierEntryReversible } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../api/legacy/ReversalButton';
import { getSupplierEntryTitle } from '../model/supplierLabels';
import { buildReverseSupplierEntryRequest } from '../services/supplierRequests';

function describeReversal({ type, payment_source }: SupplierEntry): string {
  if (type === 'goods_receipt') return 'Товары спишутся со склада, долг уменьшится.';
  if (type === 'return') return 'Товары вернутся на склад, долг увеличится.';
  return payment_source === 'till'
    ? 'Долг увеличится. Верните наличные в кассу: сумма добавится в открытую смену.'
    : 'Долг увеличится на сумму оплаты.';
}

export function ReverseSupplierEntryButton({ entry }: { entry: SupplierEntry }): ReactNode {
  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={describeReversal(entry)}
      scope={`supplier-reversal:${entry.id}`}
      request={buildReverseSupplierEntryRequest(entry.id)}
      description={`Отмена записи «${getSupplierEntryTitle(entry)} ${formatMoney(entry.amount)}»`}
      isReversible={isSupplierEntryReversible(entry)}
    />
  );
}
