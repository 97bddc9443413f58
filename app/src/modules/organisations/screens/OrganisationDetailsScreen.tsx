import { phoneSchema } from '@domkrat/core/common/fieldSchemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { TAX_SYSTEMS, VAT_RATES } from '@domkrat/core/organisations/schemas';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import {
  formatVatRate,
  isVatRateAllowed,
  PATENT_VAT_MESSAGE,
} from '@domkrat/core/organisations/taxes';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { allowBlank } from '../../../common/formValues';
import { useOrganisation } from '../../../sync/useCache';
import { FormChipField, FormSelectField, FormTextField } from '../../../ui';
import { SettingsForm } from '../components/SettingsForm';
import { TAX_SYSTEM_LABELS } from '../model/organisationLabels';

const formSchema = organisationSettingsSchema
  .pick({
    name: true,
    legal_name: true,
    tax_id: true,
    registration_number: true,
    address: true,
    tax_system: true,
    vat_rate: true,
  })
  .extend({ phone: allowBlank(phoneSchema) })
  .refine(isVatRateAllowed, { path: ['vat_rate'], error: PATENT_VAT_MESSAGE });

const TAX_SYSTEM_OPTIONS = TAX_SYSTEMS.map((value) => ({ value, label: TAX_SYSTEM_LABELS[value] }));
const VAT_OPTIONS = VAT_RATES.map((value) => ({ value, label: formatVatRate(value) }));

export function OrganisationDetailsScreen(): ReactNode {
  const organisation = useOrganisation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      ...organisation,
      phone: organisation.phone ? formatPhone(organisation.phone) : '',
    },
  });
  const { control } = form;

  return (
    <SettingsForm title="Реквизиты и налоги" form={form}>
      <FormTextField control={control} name="name" label="Название автосервиса" />
      <FormTextField
        control={control}
        name="legal_name"
        label="Юридическое лицо или ИП"
        hint="Реквизиты печатаются в заказ-наряде и акте"
      />
      <FormTextField control={control} name="tax_id" label="ИНН" inputMode="numeric" />
      <FormTextField
        control={control}
        name="registration_number"
        label="ОГРН или ОГРНИП"
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="address"
        label="Адрес"
        multiline
        submitBehavior="blurAndSubmit"
      />
      <FormTextField control={control} name="phone" label="Телефон" inputMode="tel" />
      <FormSelectField
        control={control}
        name="tax_system"
        label="Система налогообложения"
        hint="Должна совпадать с указанной при регистрации кассы"
        options={TAX_SYSTEM_OPTIONS}
      />
      <FormChipField
        control={control}
        name="vat_rate"
        label="НДС"
        hint="Налог уже включён в цены прайса и склада"
        options={VAT_OPTIONS}
      />
    </SettingsForm>
  );
}
