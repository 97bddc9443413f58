import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOrganisation } from '../../../sync/useCache';
import { Card, FormSwitchField, Notice } from '../../../ui';
import { SettingsForm } from '../../organisations/components/SettingsForm';

const formSchema = organisationSettingsSchema.pick({ is_tyre_storage_enabled: true });

export function TyreStorageSettingsScreen(): ReactNode {
  const { is_tyre_storage_enabled } = useOrganisation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { is_tyre_storage_enabled },
  });

  return (
    <SettingsForm title="Хранение шин" form={form}>
      <Card>
        <FormSwitchField
          control={form.control}
          name="is_tyre_storage_enabled"
          label="Принимать шины на хранение"
          hint="После выключения принятые комплекты остаются в карточках клиентов"
        />
      </Card>
      <Notice
        tone="brand"
        title="Как это работает"
        message="Шины принимают из меню заказа, а ищут в разделе «Ещё». Добавьте в прайс работу со словом «хранение», и её цена подставится сама."
      />
    </SettingsForm>
  );
}
