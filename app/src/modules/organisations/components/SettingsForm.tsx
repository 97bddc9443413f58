import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button, ScrollContent, StackScreen } from '../../../ui';
import { useSettingsSubmit } from '../hooks/useSettingsSubmit';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** The frame of a screen that edits some of the organisation's settings. */
export function SettingsForm<
  Values extends FieldValues,
  Output extends Partial<OrganisationSettings>,
>({ title, form, children }: Props<Values, Output>): ReactNode {
  const { submitForm, isSending } = useSettingsSubmit(form);

  return (
    <StackScreen
      title={title}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>{children}</ScrollContent>
    </StackScreen>
  );
}
