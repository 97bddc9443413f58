import type { ReactNode } from 'react';
import { Button, FormTextField, Text } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { useLoginForm } from '../hooks/useLoginForm';
import type { CodeRequest } from '../services/signInRequests';

interface Props {
  apiUrl: string;
  initialLogin: string;
  onCodeSent: (codeRequest: CodeRequest) => void;
}

export function LoginEntryScreen({ apiUrl, initialLogin, onCodeSent }: Props): ReactNode {
  const { control, submitForm, isSending } = useLoginForm(apiUrl, initialLogin, onCodeSent);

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
      <Button label="Получить код" size="large" isLoading={isSending} onPress={submitForm} />
      <Text variant="detail" color="secondary" align="center">
        Доступ выдаёт директор автосервиса.
      </Text>
    </SignInLayout>
  );
}
