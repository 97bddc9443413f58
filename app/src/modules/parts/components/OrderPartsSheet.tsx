import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, Sheet } from '../../../ui';
import { DeadlineChips } from '../../../ui/fields/DeadlineChips';
import { SupplierChips } from '../../suppliers/components/SupplierChips';
import { useOrderPartsWrite } from '../hooks/usePurchaseWrites';
import type { SupplierGroup } from '../model/awaitedParts';
import {
  buildPurchaseValues,
  purchaseFormSchema,
  type PurchaseValues,
} from '../model/purchaseForm';
import { PurchaseLineFields } from './PurchaseLineFields';

interface Props {
  group: SupplierGroup;
  onClose: () => void;
}

export function OrderPartsSheet({ group, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const { sendWrite, isSending } = useOrderPartsWrite();
  const { control, handleSubmit, formState } = useForm<PurchaseValues>({
    resolver: zodResolver(purchaseFormSchema),
    defaultValues: buildPurchaseValues(group),
  });

  const submitForm = useFormSubmit(handleSubmit, sendWrite, ({ data }) => {
    onClose();
    navigation.navigate('SupplierOrder', { orderId: data.id });
  });

  return (
    <Sheet
      title="Заказ поставщику"
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button label="Оформить заказ" size="large" isLoading={isSending} onPress={submitForm} />
      }
      onClose={onClose}
    >
      <SupplierChips control={control} name="supplier_id" />
      <Controller
        control={control}
        name="expected_at"
        render={({ field }) => (
          <DeadlineChips label="Когда привезут" value={field.value} onChange={field.onChange} />
        )}
      />
      <PurchaseLineFields control={control} />
    </Sheet>
  );
}
