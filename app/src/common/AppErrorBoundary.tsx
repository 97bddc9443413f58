import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import { useThemeColors, useIsDarkTheme } from '../theme';
import { Column } from '../ui/layout';
import { StateMessage } from '../ui/StateMessage';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Column fill justify="center" style={{ backgroundColor: useThemeColors().page }}>
      <StatusBar barStyle={useIsDarkTheme() ? 'light-content' : 'dark-content'} />
      <StateMessage
        icon={WarningCircleIcon}
        tone="error"
        title="В приложении произошёл сбой"
        hint="Всё, что вы сохранили, осталось на телефоне и будет отправлено."
        action={{ label: 'Продолжить работу', onPress: () => resetErrorBoundary() }}
      />
    </Column>
  );
}

/** Reports a rendering error and offers to mount `children` again. */
export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { recordError } = useDevice();

  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) => recordError(error instanceof Error ? error : new Error(String(error)))}
    >
      {children}
    </ErrorBoundary>
  );
}
