import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import type { ReactNode } from 'react';
import { IconButton, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { NotificationCard } from '../components/NotificationCard';
import { useNotifications } from '../hooks/useNotifications';

export function NotificationListScreen(): ReactNode {
  const { notifications, hasUnread, markAllRead, openNotification } = useNotifications();

  return (
    <StackScreen
      title="Уведомления"
      subtitle="За последние 30 дней"
      actions={
        hasUnread && (
          <IconButton icon={ChecksIcon} label="Отметить все прочитанными" onPress={markAllRead} />
        )
      }
    >
      <VirtualList
        rows={notifications}
        renderRow={(notification) => (
          <NotificationCard
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <StateMessage
            icon={BellIcon}
            title="Уведомлений нет"
            hint="Здесь появятся назначенные вам заказы, записи и выплаты."
          />
        }
      />
    </StackScreen>
  );
}
