import type { TillMode } from '@domkrat/core/employees/permissions';
import { organisationSettingsSchema } from '@domkrat/core/organisations/settingsSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useOrganisation } from '../../../sync/useCache';
import { Icon, ListCard, ListRow, PressableView, type Option } from '../../../ui';
import { SettingsForm } from '../components/SettingsForm';
import { TILL_MODE_LABELS } from '../model/organisationLabels';

const formSchema = organisationSettingsSchema.pick({ till_mode: true });

const TILL_MODE_OPTIONS: Option<TillMode>[] = [
  {
    value: 'mechanic',
    label: TILL_MODE_LABELS.mechanic,
    description: 'Оплату принимает любой сотрудник с правом работать с кассой',
  },
  {
    value: 'cashier',
    label: TILL_MODE_LABELS.cashier,
    description: 'Смену ведут и оплату принимают только кассир и директор',
  },
];

export function TillModeScreen(): ReactNode {
  const { till_mode } = useOrganisation();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { till_mode } });
  const { field } = useController({ control: form.control, name: 'till_mode' });

  return (
    <SettingsForm title="Режим кассы" form={form}>
      <ListCard>
        {TILL_MODE_OPTIONS.map(({ value, label, description }) => (
          <PressableView
            key={value}
            role="radio"
            aria-checked={value === field.value}
            onPress={() => field.onChange(value)}
          >
            <ListRow
              title={label}
              subtitle={description}
              leading={
                value === field.value ? (
                  <Icon icon={CheckCircleIcon} size={26} color="brand" weight="fill" />
                ) : (
                  <Icon icon={CircleIcon} size={26} color="secondary" />
                )
              }
            />
          </PressableView>
        ))}
      </ListCard>
    </SettingsForm>
  );
}
