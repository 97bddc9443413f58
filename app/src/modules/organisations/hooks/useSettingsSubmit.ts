import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import { useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { pickChangedFields } from '../../../common/formValues';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { useOrganisation } from '../../../sync/useCache';
import { buildUpdateOrganisationRequest } from '../services/organisationRequests';

/** Saves the changed settings and closes the screen. */
export function useSettingsSubmit<
  Values extends FieldValues,
  Output extends Partial<OrganisationSettings>,
>({
  control,
  handleSubmit,
}: UseFormReturn<Values, unknown, Output>): Omit<SubmittableForm<Values>, 'control'> {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialSettings] = useState(useOrganisation());
  const { sendWrite, isSending } = useOnlineWrite((settings: Partial<OrganisationSettings>) =>
    buildUpdateOrganisationRequest(pickChangedFields(settings, initialSettings)),
  );
  const { isDirty } = useFormState({ control });
  const exitForm = useFormExit(isDirty);

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => {
    showToast('success', 'Настройки сохранены');
    exitForm();
  });

  return { submitForm, isSending };
}
