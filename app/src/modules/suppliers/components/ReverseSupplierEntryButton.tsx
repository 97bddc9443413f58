import type { SupplierEntry } from '@domkrat/core/suppliers/schemas';
import { isSupplierEntryReversible } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { ReversalButton } from '../../../ui/ReversalButton';
import { useSupplierEntryReversalWrite } from '../hooks/useSupplierWrites';

function describeReversal({ type, payment_source }: SupplierEntry): string {
  if (type === 'goods_receipt') return 'Товары спишутся со склада, долг уменьшится.';
  if (type === 'return') return 'Товары вернутся на склад, долг увеличится.';
  // The effect of a type from a newer server is unknown.
  if (type !== 'payment') return 'Запись останется в истории, но не войдёт в расчёты.';

  return payment_source === 'till'
    ? 'Долг увеличится. Верните наличные в кассу: сумма добавится в открытую смену.'
    : 'Долг увеличится на сумму оплаты.';
}

export function ReverseSupplierEntryButton({ entry }: { entry: SupplierEntry }): ReactNode {
  const moneyWrite = useSupplierEntryReversalWrite(entry);

  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={describeReversal(entry)}
      moneyWrite={moneyWrite}
      isReversible={isSupplierEntryReversible(entry)}
    />
  );
}
