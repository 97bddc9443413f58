import { isEmailLogin, VERIFICATION_CODE_LENGTH } from '@domkrat/core/auth/schemas';
import { formatPhone } from '@domkrat/core/common/phone';
import { useEffect, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { CORNER_RADII, createStylesHook, TEXT_VARIANTS, useThemeColors } from '../../../theme';
import { Button, Column, Text } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { useCodeEntry, type CodeEntryOptions } from '../hooks/useCodeEntry';

interface Props extends CodeEntryOptions {
  onBack: () => void;
}

export function CodeEntryScreen({ onBack, ...options }: Props): ReactNode {
  const { login } = options.codeRequest;
  const styles = useStyles();
  const colors = useThemeColors();
  const {
    codeInputRef,
    code,
    error,
    isSending,
    remainingSeconds,
    changeCode,
    submitCode,
    resendCode,
  } = useCodeEntry(options);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <SignInLayout
      title="Введите код"
      description={`Отправили его на ${isEmailLogin(login) ? login : formatPhone(login)}. Код действует 10 минут.`}
    >
      <OtpInput
        ref={codeInputRef}
        numberOfDigits={VERIFICATION_CODE_LENGTH}
        type="numeric"
        focusColor={colors.brand}
        onTextChange={changeCode}
        onFilled={(enteredCode) => void submitCode(enteredCode)}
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
          isLoading={isSending}
          isDisabled={code.length < VERIFICATION_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
        <Button
          label={
            remainingSeconds > 0 ? `Новый код через ${remainingSeconds} с` : 'Отправить новый код'
          }
          variant="text"
          isDisabled={remainingSeconds > 0}
          onPress={resendCode}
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
