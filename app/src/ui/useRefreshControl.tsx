import { useContext, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAsyncAction } from '../common/useAsyncAction';
import { SessionContext } from '../session/SessionContext';
import { useThemeColors } from '../theme';

/** Pull to refresh: runs a sync cycle and refetches the server queries in use. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const session = useContext(SessionContext);
  const colors = useThemeColors();
  const { runAction, isRunning } = useAsyncAction();

  function refreshData(): void {
    void runAction(() =>
      Promise.all([session?.sync.refreshCache(), session?.queryClient.invalidateQueries()]),
    );
  }

  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={refreshData}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
    />
  );
}
