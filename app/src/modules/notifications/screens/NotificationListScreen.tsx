import type { Notification } from '@domkrat/core/notifications/schemas';
import { useLinkTo } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { IconButton, StackScreen, StateMessage, VirtualList } from '../../../ui';
import { NotificationCard } from '../components/NotificationCard';
import { markNotificationsReadOperation } from '../services/notificationRequests';

export function NotificationListScreen(): ReactNode {
  const linkTo = useLinkTo();
  const enqueueOperation = useEnqueueOperation();
  const notifications = orderBy(useRows('notifications'), ['created_at'], ['desc']);
  const unreadIds = notifications.filter(({ is_read }) => !is_read).map(({ id }) => id);

  function openNotification({ id, is_read, screen_path }: Notification): void {
    if (!is_read) {
      void enqueueOperation(markNotificationsReadOperation, { ids: [id] });
    }
    linkTo(`/${screen_path}`);
  }

  return (
    <StackScreen
      title="Уведомления"
      subtitle="За последние 30 дней"
      actions={
        unreadIds.length > 0 && (
          <IconButton
            icon={ChecksIcon}
            label="Отметить все прочитанными"
            onPress={() => enqueueOperation(markNotificationsReadOperation, { ids: unreadIds })}
          />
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
