import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { useState, type ReactNode } from 'react';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { LoginEntryScreen } from '../screens/LoginEntryScreen';

interface Props {
  apiUrl: string;
  onSignedIn: (tokens: SessionTokens) => void;
}

export function SignInFlow({ apiUrl, onSignedIn }: Props): ReactNode {
  const [{ login, isCodeSent }, setProgress] = useState({ login: '', isCodeSent: false });

  return isCodeSent ? (
    <CodeEntryScreen
      apiUrl={apiUrl}
      login={login}
      onSignedIn={onSignedIn}
      onBack={() => setProgress({ login, isCodeSent: false })}
    />
  ) : (
    <LoginEntryScreen
      apiUrl={apiUrl}
      initialLogin={login}
      onCodeSent={(newLogin) => setProgress({ login: newLogin, isCodeSent: true })}
    />
  );
}
