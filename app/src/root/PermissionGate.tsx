import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactNode } from 'react';
import { useHasPermission } from '../sync/useCache';
import { StackScreen, StateMessage } from '../ui';

interface Props {
  permission?: PermissionRequirement;
  children: ReactNode;
}

/** Hides a screen that was opened by a link, or that was open when its permission was removed. */
export function PermissionGate({ permission = 'authenticated', children }: Props): ReactNode {
  if (useHasPermission(permission)) {
    return children;
  }

  return (
    <StackScreen title="Нет доступа">
      <StateMessage
        icon={LockSimpleIcon}
        tone="neutral"
        title="Раздел закрыт"
        hint="Права на него выдаёт директор."
      />
    </StackScreen>
  );
}
