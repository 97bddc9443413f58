import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Button, Sheet } from '../../../../ui';
import { receiptHeadingSchema, type ReceiptHeading } from '../../model/receiptHeading';
import { ReceiptHeadingFields } from '../ReceiptHeadingFields';

interface Props {
  heading: ReceiptHeading;
  onSave: (heading: ReceiptHeading) => void;
  onClose: () => void;
}

export function NoteHeadingSheet({ heading, onSave, onClose }: Props): ReactNode {
  const form = useForm({ resolver: zodResolver(receiptHeadingSchema), defaultValues: heading });

  const submitForm = form.handleSubmit((values) => {
    onSave(values);
    onClose();
  });

  return (
    <Sheet
      title="Поставщик, номер и дата"
      hasUnsavedInput={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Сохранить" size="large" onPress={() => submitForm()} />}
    >
      <FormProvider {...form}>
        <ReceiptHeadingFields />
      </FormProvider>
    </Sheet>
  );
}
