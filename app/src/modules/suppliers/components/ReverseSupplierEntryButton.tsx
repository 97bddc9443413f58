import type { SupplierEntry } from '@domkrat/core/suppliers/schemas';
import { isSupplierEntryReversible } from '@domkrat/core/suppliers/supplierRules';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { ReversalButton } from '../../../ui/ReversalButton';
import { useSupplierEntryReversalWrite } from '../hooks/useSupplierWrites';

function describeReversal({ type, payment_source }: SupplierEntry): string {
  if (type === 'goods_receipt') return 'Товары спишутся со склада, долг уменьшится.';
  if (type === 'return') return 'Товары вернутся на склад, долг увеличится.';
  if (type === 'opening_debt') return 'Долг уменьшится на эту сумму.';
  // The effect of a type from a newer server is unknown.
  if (type !== 'payment') return 'Запись останется в истории, но не войдёт в расчёты.';

  return payment_source === 'till'
    ? 'Долг увеличится. Верните наличные в кассу: сумма добавится в открытую смену.'
    : 'Долг увеличится на сумму оплаты.';
}

export function ReverseSupplierEntryButton({ entry }: { entry: SupplierEntry }): ReactNode {
  const moneyWrite = useSupplierEntryReversalWrite(entry);
  const isPermitted = useHasPermission('balances.adjust') || entry.type !== 'opening_debt';

  return (
    <ReversalButton
      label="Отменить запись"
      confirmationMessage={describeReversal(entry)}
      moneyWrite={moneyWrite}
      isReversible={isPermitted && isSupplierEntryReversible(entry)}
    />
  );
}
