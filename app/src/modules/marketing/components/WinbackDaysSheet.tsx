import { winbackSettingsSchema } from '@domkrat/core/marketing/winbackSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useOrganisation } from '../../../sync/useCache';
import { Button, ChipGroup, FormNumberField, Sheet } from '../../../ui';
import { useWinbackDaysWrite } from '../hooks/useMarketingWrites';

const PRESET_OPTIONS = [
  { value: 90, label: '3 месяца' },
  { value: 180, label: 'Полгода' },
  { value: 365, label: 'Год' },
];

export function WinbackDaysSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { winback_days } = useOrganisation();
  const { sendWrite, isSending } = useWinbackDaysWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(winbackSettingsSchema),
    defaultValues: { winback_days },
  });
  const { field } = useController({ control, name: 'winback_days' });
  const submitForm = useFormSubmit(handleSubmit, sendWrite, onClose);

  return (
    <Sheet
      title="Кого показывать"
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
      onClose={onClose}
    >
      <FormNumberField
        control={control}
        name="winback_days"
        label="Дней с последнего визита"
        inputMode="numeric"
      />
      <ChipGroup
        layout="wrap"
        options={PRESET_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </Sheet>
  );
}
