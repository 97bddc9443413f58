import {
  isEmailLogin,
  VERIFICATION_CODE_LENGTH,
  type SessionTokens,
} from '@domkrat/core/auth/schemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { CORNER_RADII, createStylesHook, TEXT_VARIANTS, useThemeColors } from '../../../theme';
import { Button, Column, Text } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { useCountdown } from '../hooks/useCountdown';
import { requestCode, verifyCode } from '../services/signInRequests';

const RESEND_DELAY_SECONDS = 30;

interface Props {
  apiUrl: string;
  login: string;
  onSignedIn: (tokens: SessionTokens) => void;
  onBack: () => void;
}

export function CodeEntryScreen({ apiUrl, login, onSignedIn, onBack }: Props): ReactNode {
  const styles = useStyles();
  const colors = useThemeColors();
  const { getDeviceDetails } = useDevice();
  const codeInput = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>(null);
  const { runAction, isRunning } = useAsyncAction({ onError: setError });
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  async function submitCode(enteredCode: string): Promise<void> {
    const { name, appVersion } = await getDeviceDetails();
    onSignedIn(
      await verifyCode(apiUrl, {
        login,
        code: enteredCode,
        device_name: name,
        app_version: appVersion,
      }),
    );
  }

  async function resendCode(): Promise<void> {
    await requestCode(apiUrl, login);
    codeInput.current?.clear();
    changeCode('');
    restartCountdown();
  }

  function changeCode(enteredCode: string): void {
    setCode(enteredCode);
    setError(null);
  }

  return (
    <SignInLayout
      title="Введите код"
      description={`Отправили его на ${isEmailLogin(login) ? login : formatPhone(login)}. Код действует 10 минут.`}
    >
      <OtpInput
        ref={codeInput}
        numberOfDigits={VERIFICATION_CODE_LENGTH}
        type="numeric"
        focusColor={colors.brand}
        onTextChange={changeCode}
        onFilled={(enteredCode) => void runAction(() => submitCode(enteredCode))}
        textInputProps={{ 'aria-label': 'Код из сообщения' }}
        theme={{ pinCodeContainerStyle: styles.digitBox, pinCodeTextStyle: styles.digit }}
      />
      {error !== null && (
        <Text color="error" role="alert">
          {getErrorMessage(error)}
        </Text>
      )}
      <Column gap={4}>
        <Button
          label="Войти"
          size="large"
          isLoading={isRunning}
          isDisabled={code.length < VERIFICATION_CODE_LENGTH}
          onPress={() => runAction(() => submitCode(code))}
        />
        <Button
          label={
            remainingSeconds > 0 ? `Новый код через ${remainingSeconds} с` : 'Отправить новый код'
          }
          variant="text"
          isDisabled={remainingSeconds > 0}
          onPress={() => runAction(resendCode)}
        />
        <Button label="Изменить телефон или почту" variant="text" size="small" onPress={onBack} />
      </Column>
    </SignInLayout>
  );
}

const useStyles = createStylesHook((colors) => ({
  digitBox: {
    width: 46,
    height: 56,
    borderRadius: CORNER_RADII.row,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  digit: { ...TEXT_VARIANTS.title, color: colors.text },
}));
