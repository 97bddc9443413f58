import { formatCount } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCodeMessage, getErrorMessage } from '../api/getErrorMessage';
import type { SyncState } from '../sync/syncState';
import { useSyncState } from '../sync/useCache';
import { CORNER_RADII, SCREEN_PADDING, useThemeColors } from '../theme';
import { PressableView } from './PressableView';
import { Text } from './Text';

const EDIT_FORMS = ['правка', 'правки', 'правок'] as const;

function describeSyncProblem({
  operations,
  repairedOperation,
  unconfirmedWrites,
  isOnline,
  syncError,
}: SyncState): string | null {
  const rejectedCount = operations.filter(({ status }) => status === 'rejected').length;
  const pendingCount = operations.filter(({ status }) => status === 'pending').length;

  if (repairedOperation?.rejection) {
    return `Не отправлено. ${getCodeMessage(repairedOperation.rejection)}`;
  }
  if (unconfirmedWrites.length > 0) return 'Денежная операция не подтверждена. Проверьте её';
  if (rejectedCount > 0) return `Не отправлено: ${formatCount(rejectedCount, EDIT_FORMS)}`;
  if (!isOnline && pendingCount > 0)
    return `Нет связи · в очереди ${formatCount(pendingCount, EDIT_FORMS)}`;
  if (!isOnline) return 'Нет связи · показаны сохранённые данные';
  return syncError ? getErrorMessage(syncError) : null;
}

/** Appears below the header while the phone and the server are out of sync. */
export function SyncStatusStrip(): ReactNode {
  const navigation = useNavigation();
  const colors = useThemeColors();
  const problem = useSyncState(describeSyncProblem);
  const isRepairing = useSyncState((state) => state.repairedOperation !== null);

  if (!problem) {
    return null;
  }

  return (
    <PressableView
      hitSlop={8}
      onPress={() => navigation.navigate('Outbox', undefined, { pop: isRepairing })}
      style={[styles.strip, { backgroundColor: colors.warningTint, borderColor: colors.warning }]}
    >
      <Text variant="caption" color="warning" align="center" aria-live="polite">
        {problem}
      </Text>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: SCREEN_PADDING,
    marginTop: 6,
    padding: 6,
    borderRadius: CORNER_RADII.badge,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
