import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { useOrganisation } from '../../../sync/useCache';
import { Button, ScrollContent, StackScreen } from '../../../ui';
import { buildUpdateOrganisationRequest } from '../services/organisationRequests';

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
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialSettings] = useState(useOrganisation());
  const { sendWrite, isSending } = useOnlineWrite();
  const { isDirty } = useFormState({ control: form.control });
  const exitForm = useFormExit(isDirty);

  function saveSettings(settings: Partial<OrganisationSettings>): Promise<unknown> {
    return sendWrite(buildUpdateOrganisationRequest(pickChangedFields(settings, initialSettings)));
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveSettings, () => {
    showToast('success', 'Настройки сохранены');
    exitForm();
  });

  return (
    <StackScreen
      title={title}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>{children}</ScrollContent>
    </StackScreen>
  );
}
