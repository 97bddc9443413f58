import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ApiError } from '../api/ApiError';
import { getErrorMessage } from '../api/getErrorMessage';
import type { Tone } from '../theme';
import { Button } from './Button';
import { IconTile, type IconComponent } from './Icon';
import { Column } from './layout';
import type { PressHandler } from './PressableView';
import { Text } from './Text';

export interface StateAction {
  label: string;
  onPress: PressHandler;
}

interface Props {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  hint: string;
  /** False hides the button, for an employee without the permission. */
  action?: StateAction | false;
  secondaryAction?: StateAction | false;
}

/** Replaces content that is empty or unavailable. */
export function StateMessage({
  icon,
  tone,
  title,
  hint,
  action,
  secondaryAction,
}: Props): ReactNode {
  return (
    <Column gap={20} style={styles.container}>
      <Column gap={8} align="center">
        <IconTile icon={icon} tone={tone} size={72} />
        <Text variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {hint}
        </Text>
      </Column>
      {action && (
        <Column gap={4}>
          <Button {...action} />
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </Column>
      )}
    </Column>
  );
}

export function NoMatchMessage(): ReactNode {
  return (
    <StateMessage
      icon={MagnifyingGlassIcon}
      tone="neutral"
      title="Ничего не найдено"
      hint="Измените запрос или фильтр."
    />
  );
}

export function ErrorMessage({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: PressHandler;
}): ReactNode {
  const isOffline = error instanceof ApiError && error.status === 0;

  return (
    <StateMessage
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      tone={isOffline ? 'warning' : 'error'}
      title={isOffline ? 'Нет связи' : 'Не удалось загрузить'}
      hint={getErrorMessage(error)}
      action={{ label: 'Повторить', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 24, paddingVertical: 48 },
  title: { marginTop: 8 },
});
