import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { IconButton } from '../../../ui';

export function NotificationBell(): ReactNode {
  const navigation = useNavigation();
  const unreadCount = useRows('notifications').filter(({ is_read }) => !is_read).length;

  return (
    <IconButton
      icon={BellIcon}
      label="Уведомления"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
