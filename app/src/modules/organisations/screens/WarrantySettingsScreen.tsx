import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOrganisation } from '../../../sync/useCache';
import { Button, FormTextField, Notice } from '../../../ui';
import { SettingsForm } from '../components/SettingsForm';

const formSchema = organisationSettingsSchema.pick({ warranty_text: true });

const WARRANTY_TEMPLATE =
  'На работы — 30 дней или 1 000 км пробега. На запчасти исполнителя — срок изготовителя. На запчасти заказчика гарантия не распространяется.';

export function WarrantySettingsScreen(): ReactNode {
  const { warranty_text } = useOrganisation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { warranty_text } });
  const warrantyText = useWatch({ control: form.control, name: 'warranty_text' });

  return (
    <SettingsForm title="Гарантия" form={form}>
      <FormTextField
        control={form.control}
        name="warranty_text"
        label="Условия гарантии"
        hint="Печатаются в заказ-наряде и акте"
        multiline
        numberOfLines={8}
      />
      {warrantyText === '' && (
        <Notice tone="brand" title="Пример" message={WARRANTY_TEMPLATE}>
          <Button
            label="Вставить пример"
            variant="outlined"
            size="small"
            onPress={() => form.setValue('warranty_text', WARRANTY_TEMPLATE, { shouldDirty: true })}
          />
        </Notice>
      )}
    </SettingsForm>
  );
}
