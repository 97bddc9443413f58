import { phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { supplierFieldsSchema, type Supplier } from '@domkrat/core/suppliers/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { allowBlank } from '../../../common/formValues';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormTextField, Sheet } from '../../../ui';
import { useSaveSupplierWrite } from '../hooks/useSupplierWrites';

const formSchema = supplierFieldsSchema.extend({ phone: allowBlank(phoneSchema) });

interface Props {
  supplier?: Supplier;
  onSaved: (supplierId: string) => void;
  onClose: () => void;
}

export function SupplierFormSheet({ onSaved, onClose, ...props }: Props): ReactNode {
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [supplier] = useState(props.supplier);
  const { sendWrite, isSending } = useSaveSupplierWrite(supplier);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name: supplier?.name ?? '',
      phone: supplier?.phone ? formatPhone(supplier.phone) : '',
      tax_id: supplier?.tax_id ?? '',
      notes: supplier?.notes ?? '',
    },
  });

  const submitForm = useFormSubmit(handleSubmit, sendWrite, ({ data }) => onSaved(data.id));

  return (
    <Sheet
      title={supplier ? 'Данные поставщика' : 'Новый поставщик'}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Название" />
      <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
      <FormTextField control={control} name="tax_id" label="ИНН" inputMode="numeric" />
      <FormTextField
        control={control}
        name="notes"
        label="Заметка"
        hint="Менеджер, отсрочка, дни доставки"
        multiline
      />
    </Sheet>
  );
}
