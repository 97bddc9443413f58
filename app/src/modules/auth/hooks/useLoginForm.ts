import { requestCodeSchema } from '@domkrat/core/auth/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useDevice } from '../../../device/DeviceContext';
import { requestCode, type CodeRequest } from '../services/signInRequests';

export function useLoginForm(
  apiUrl: string,
  initialLogin: string,
  onCodeSent: (codeRequest: CodeRequest) => void,
): SubmittableForm<{ login: string }> {
  const { tokenStorage } = useDevice();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { login: initialLogin },
  });

  async function sendCode({ login }: { login: string }): Promise<CodeRequest | null> {
    try {
      return await requestCode(apiUrl, tokenStorage, login);
    } catch (error) {
      setError('login', { message: getErrorMessage(error) });
      return null;
    }
  }

  const submitForm = useFormSubmit(handleSubmit, sendCode, onCodeSent);

  return { control, submitForm, isSending: formState.isSubmitting };
}
