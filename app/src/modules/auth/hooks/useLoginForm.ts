import { requestCodeSchema } from '@domkrat/core/auth/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import type { SubmittableForm } from '../../../common/submittableForm';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestCode } from '../services/signInRequests';

export function useLoginForm(
  apiUrl: string,
  initialLogin: string,
  onCodeSent: (login: string) => void,
): SubmittableForm<{ login: string }> {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(requestCodeSchema),
    defaultValues: { login: initialLogin },
  });

  async function sendCode({ login }: { login: string }): Promise<string | null> {
    try {
      await requestCode(apiUrl, login);
      return login;
    } catch (error) {
      setError('login', { message: getErrorMessage(error) });
      return null;
    }
  }

  const submitForm = useFormSubmit(handleSubmit, sendCode, onCodeSent);

  return { control, submitForm, isSending: formState.isSubmitting };
}
