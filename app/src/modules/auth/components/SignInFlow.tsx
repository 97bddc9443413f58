import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { useState, type ReactNode } from 'react';
import { CodeEntryScreen } from '../screens/CodeEntryScreen';
import { LoginEntryScreen } from '../screens/LoginEntryScreen';
import type { CodeRequest } from '../services/signInRequests';

interface Props {
  apiUrl: string;
  onSignedIn: (tokens: SessionTokens) => void;
}

export function SignInFlow({ apiUrl, onSignedIn }: Props): ReactNode {
  const [codeRequest, setCodeRequest] = useState<CodeRequest>({ login: '' });
  const { login, request_id } = codeRequest;

  return request_id ? (
    <CodeEntryScreen
      apiUrl={apiUrl}
      codeRequest={codeRequest}
      onCodeSent={setCodeRequest}
      onSignedIn={onSignedIn}
      onBack={() => setCodeRequest({ login })}
    />
  ) : (
    <LoginEntryScreen apiUrl={apiUrl} initialLogin={login} onCodeSent={setCodeRequest} />
  );
}
