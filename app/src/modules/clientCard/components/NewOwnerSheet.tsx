import { nameSchema, phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank } from '../../../common/formValues';
import { Button, FormTextField, Sheet } from '../../../ui';
import { DuplicatePhoneNotice } from '../../clients/components/DuplicateNotices';
import type { NewOwner } from '../hooks/useVehicleTransfer';

const formSchema = z.object({ name: nameSchema, phone: allowBlank(phoneSchema) });

interface Props {
  /** The text of the search that found nobody: a name or a phone. */
  query: string;
  onSubmit: (owner: NewOwner) => Promise<void>;
  onClose: () => void;
}

export function NewOwnerSheet({ query, onSubmit, onClose }: Props): ReactNode {
  const [id] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: /^[+\d]/.test(query) ? { name: '', phone: query } : { name: query, phone: '' },
  });
  const typedPhone = useWatch({ control, name: 'phone' });

  return (
    <Sheet
      title="Новый клиент"
      hasUnsavedInput={formState.isDirty}
      footer={
        <Button
          label="Сделать владельцем"
          size="large"
          onPress={handleSubmit((fields) => onSubmit({ ...fields, id }))}
        />
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label="Фамилия и имя" autoCapitalize="words" />
      <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
      <DuplicatePhoneNotice
        text={typedPhone}
        ownId={id}
        actionLabel="Выбрать этого клиента"
        onSelect={(client) => void onSubmit(client)}
      />
    </Sheet>
  );
}
