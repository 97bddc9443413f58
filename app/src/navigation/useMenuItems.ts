import { hasPermission, type PermissionRequirement } from '@domkrat/core/employees/permissions';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { usePermissions } from '../sync/useCache';
import type { RouteParams } from './routeParams';

export interface MenuTarget {
  screen: keyof RouteParams;
  params?: object;
  permission?: PermissionRequirement;
}

/** Returns the entries that the employee may open, each with the handler that opens it. */
export function useMenuItems<Entry extends MenuTarget>(
  entries: readonly Entry[],
): (Entry & { onPress: () => void })[] {
  const navigation = useNavigation();
  const permissions = usePermissions();

  return entries
    .filter(({ permission = 'authenticated' }) => hasPermission(permissions, permission))
    .map((entry) => ({
      ...entry,
      onPress: () => navigation.dispatch(CommonActions.navigate(entry.screen, entry.params)),
    }));
}
