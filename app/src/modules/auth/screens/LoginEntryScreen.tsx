import { requestCodeSchema } from '@domkrat/core/auth/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { Button, FormTextField, Text } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { requestCode } from '../services/signInRequests';

interface Props {
  apiUrl: string;
  initialLogin: string;
  onCodeSent: (login: string) => void;
}

export function LoginEntryScreen({ apiUrl, initialLogin, onCodeSent }: Props): ReactNode {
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

  return (
    <SignInLayout title="Вход для сотрудников" description="Пришлём код из шести цифр.">
      <FormTextField
        control={control}
        name="login"
        label="Телефон или почта"
        placeholder="+7 900 123-45-67"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Получить код"
        size="large"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Text variant="detail" color="secondary" align="center">
        Доступ выдаёт директор автосервиса.
      </Text>
    </SignInLayout>
  );
}
