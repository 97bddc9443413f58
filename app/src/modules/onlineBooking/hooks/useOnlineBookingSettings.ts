import {
  saveOnlineBookingSchema,
  type OnlineBookingSettings,
  type SaveOnlineBookingInput,
} from '@domkrat/core/onlineBooking/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseQueryResult } from '@tanstack/react-query';
import { omit } from 'es-toolkit';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormExit } from '../../../common/useFormExit';
import { showToast } from '../../../stores/toastStore';
import { buildGetSettingsRequest, buildSaveSettingsRequest } from '../services/settingsRequests';

export function useOnlineBookingSettings(): UseQueryResult<OnlineBookingSettings> {
  return useServerQuery(buildGetSettingsRequest());
}

/** The screen stays open after a save, because it then shows the link. */
export function useOnlineBookingForm(
  settings: OnlineBookingSettings,
): SubmittableForm<SaveOnlineBookingInput> {
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(saveOnlineBookingSchema),
    values: omit(settings, ['url']),
    resetOptions: { keepDirtyValues: true },
  });
  const { sendWrite, isSending } = useOnlineWrite(buildSaveSettingsRequest);
  useFormExit(formState.isDirty);

  async function saveSettings(input: SaveOnlineBookingInput): Promise<void> {
    if (await sendWrite(input)) {
      reset(input, { keepDirtyValues: false });
      showToast('success', input.is_enabled ? 'Онлайн-запись работает' : 'Онлайн-запись выключена');
    }
  }

  return { control, submitForm: () => handleSubmit(saveSettings)(), isSending };
}
