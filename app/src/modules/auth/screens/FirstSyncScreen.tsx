import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { Button } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { useFirstSync } from '../hooks/useFirstSync';
import { LaunchScreen } from './LaunchScreen';

export function FirstSyncScreen(): ReactNode {
  const { syncError, retrySync, isRetrying, signOut } = useFirstSync();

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
