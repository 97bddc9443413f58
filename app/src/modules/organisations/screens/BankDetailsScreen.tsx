import { listMismatchedAccounts } from '@domkrat/core/organisations/identifiers';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useOrganisation } from '../../../sync/useCache';
import { FormTextField } from '../../../ui';
import { SettingsForm } from '../components/SettingsForm';

const formSchema = organisationSettingsSchema
  .pick({
    bank_name: true,
    bank_bic: true,
    bank_account: true,
    correspondent_account: true,
    kpp: true,
  })
  .superRefine((details, context) => {
    for (const field of listMismatchedAccounts(details)) {
      context.addIssue({
        code: 'custom',
        path: [field],
        message: getCodeMessage({ code: 'bank_account_mismatch' }),
      });
    }
  });

export function BankDetailsScreen(): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: useOrganisation() });
  const { control } = form;

  return (
    <SettingsForm title="Банковские реквизиты" form={form}>
      <FormTextField
        control={control}
        name="bank_name"
        label="Банк"
        hint="Реквизиты печатаются в новых счетах"
      />
      <FormTextField control={control} name="bank_bic" label="БИК" inputMode="numeric" />
      <FormTextField
        control={control}
        name="bank_account"
        label="Расчётный счёт"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="correspondent_account"
        label="Корреспондентский счёт"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="kpp"
        label="КПП автосервиса"
        hint="У ИП его нет"
        autoCapitalize="characters"
      />
    </SettingsForm>
  );
}
