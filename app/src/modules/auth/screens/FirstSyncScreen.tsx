import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { useSyncState } from '../../../sync/useCache';
import { Button } from '../../../ui';
import { SignInLayout } from '../components/SignInLayout';
import { LaunchScreen } from './LaunchScreen';

export function FirstSyncScreen(): ReactNode {
  const { sync, signOut } = useSession();
  const syncError = useSyncState((state) => state.syncError);
  const { runAction, isRunning } = useAsyncAction();

  if (!syncError) {
    return <LaunchScreen />;
  }

  return (
    <SignInLayout title="Не удалось загрузить данные" description={getErrorMessage(syncError)}>
      <Button
        label="Повторить"
        size="large"
        isLoading={isRunning}
        onPress={() => runAction(sync.refreshCache)}
      />
      <Button label="Выйти" variant="text" onPress={signOut} />
    </SignInLayout>
  );
}
