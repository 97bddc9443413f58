import type { SessionTokens } from '@domkrat/core/auth/schemas';
import { useRef, useState, type RefObject } from 'react';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { requestCode, verifyCode, type CodeRequest } from '../services/signInRequests';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 30;

interface CodeEntry {
  codeInputRef: RefObject<OtpInputRef | null>;
  code: string;
  error: unknown;
  isSending: boolean;
  /** The time until a new code can be requested. */
  remainingSeconds: number;
  changeCode: (enteredCode: string) => void;
  submitCode: (enteredCode: string) => Promise<unknown>;
  resendCode: () => Promise<unknown>;
}

export interface CodeEntryOptions {
  apiUrl: string;
  codeRequest: CodeRequest;
  onCodeSent: (codeRequest: CodeRequest) => void;
  onSignedIn: (tokens: SessionTokens) => void;
}

export function useCodeEntry({
  apiUrl,
  codeRequest,
  onCodeSent,
  onSignedIn,
}: CodeEntryOptions): CodeEntry {
  const { getDeviceDetails, tokenStorage } = useDevice();
  const codeInputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const { runAction, isRunning } = useAsyncAction({ onError: setError });
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  async function submitCode(enteredCode: string): Promise<void> {
    const { name, appVersion } = await getDeviceDetails();
    onSignedIn(
      await verifyCode(apiUrl, tokenStorage, {
        ...codeRequest,
        code: enteredCode,
        device_name: name,
        app_version: appVersion,
      }),
    );
  }

  async function resendCode(): Promise<void> {
    onCodeSent(await requestCode(apiUrl, tokenStorage, codeRequest.login));
    codeInputRef.current?.clear();
    changeCode('');
    restartCountdown();
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setError(null);
  }

  return {
    codeInputRef,
    code,
    error,
    isSending: isRunning,
    remainingSeconds,
    changeCode,
    submitCode: (enteredCode) => runAction(() => submitCode(enteredCode)),
    resendCode: () => runAction(resendCode),
  };
}
