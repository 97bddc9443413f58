import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { MoneyFormSheet } from '../../../ui/MoneyFormSheet';
import { PaymentSourceField } from '../../shifts/components/PaymentSourceField';
import { reportTillError } from '../../shifts/components/reportTillError';
import { SupplierChips } from '../../suppliers/components/SupplierChips';
import { useCashPurchaseWrite } from '../hooks/usePurchaseWrites';
import type { SupplierGroup } from '../model/awaitedParts';
import {
  buildPurchaseValues,
  formatPurchaseTotal,
  paidPurchaseFormSchema,
  type PurchaseValues,
} from '../model/purchaseForm';
import { PurchaseLineFields } from './PurchaseLineFields';

interface Props {
  group: SupplierGroup;
  onClose: () => void;
}

export function CashPurchaseSheet({ group, onClose }: Props): ReactNode {
  const { control, handleSubmit, formState, setError } = useForm<PurchaseValues>({
    resolver: zodResolver(paidPurchaseFormSchema),
    defaultValues: buildPurchaseValues(group),
  });
  const lines = useWatch({ control, name: 'lines' });
  const moneyWrite = useCashPurchaseWrite({
    onError: (error) =>
      reportTillError(error, (message) => setError('payment_source', { message })),
  });

  const submitForm = useFormSubmit(handleSubmit, moneyWrite.sendWrite, () => {
    showToast('success', 'Запчасти приняты и оплачены');
    onClose();
  });

  return (
    <MoneyFormSheet
      title="Купили сами"
      submitLabel={`Принять и оплатить ${formatPurchaseTotal(lines)}`}
      moneyWrite={moneyWrite}
      hasUnsavedInput={formState.isDirty}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SupplierChips control={control} name="supplier_id" />
      <PaymentSourceField control={control} name="payment_source" />
      <PurchaseLineFields control={control} />
    </MoneyFormSheet>
  );
}
