import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { Button, Column, ProgressBar, Text } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { useFirstSync } from '../hooks/useFirstSync';
import { LaunchScreen } from './LaunchScreen';

export function FirstSyncScreen(): ReactNode {
  const { syncError, progress, retrySync, isRetrying, signOut } = useFirstSync();

  if (progress !== null) {
    return (
      <SignInLayout
        title="Загружаем данные"
        description="Если связь прервётся, загрузка продолжится с того же места."
      >
        <Column gap={8}>
          <ProgressBar fraction={progress} label="Загрузка данных" color="brand" />
          <Text variant="detail" color="secondary">
            Загружено {Math.floor(progress * 100)}%
          </Text>
        </Column>
        {Boolean(syncError) && (
          <>
            <Text color="error">{getErrorMessage(syncError)}</Text>
            <Button label="Продолжить" size="large" isLoading={isRetrying} onPress={retrySync} />
          </>
        )}
        <Button label="Выйти" variant="text" onPress={signOut} />
      </SignInLayout>
    );
  }

  if (!syncError) {
    return <LaunchScreen />;
  }

  return (
    <SignInLayout title="Не удалось загрузить данные" description={getErrorMessage(syncError)}>
      <Button label="Повторить" size="large" isLoading={isRetrying} onPress={retrySync} />
      <Button label="Выйти" variant="text" onPress={signOut} />
    </SignInLayout>
  );
}
