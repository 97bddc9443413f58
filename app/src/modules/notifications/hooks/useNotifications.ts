import type { Notification } from '@domkrat/core/notifications/schemas';
import { useLinkTo } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { showToast } from '../../../stores/toastStore';
import { useRows } from '../../../sync/useCache';
import { useOfflineWrite } from '../../../sync/useEnqueueOperation';
import { markNotificationsReadOperation } from '../services/notificationRequests';

interface Notifications {
  /** Newest first. */
  notifications: Notification[];
  hasUnread: boolean;
  markAllRead: () => Promise<boolean>;
  openNotification: (notification: Notification) => void;
}

export function useNotifications(): Notifications {
  const linkTo = useLinkTo();
  const markRead = useOfflineWrite(markNotificationsReadOperation);
  const notifications = orderBy(useRows('notifications'), ['created_at'], ['desc']);
  const unreadIds = notifications.filter(({ is_read }) => !is_read).map(({ id }) => id);

  function openNotification({ id, is_read, screen_path }: Notification): void {
    if (!is_read) {
      void markRead({ ids: [id] });
    }

    try {
      linkTo(`/${screen_path}`);
    } catch {
      // `linkTo` throws when `screen_path` names a screen of a newer app.
      showToast('info', 'Чтобы открыть подробности, обновите приложение');
    }
  }

  return {
    notifications,
    hasUnread: unreadIds.length > 0,
    markAllRead: () => markRead({ ids: unreadIds }),
    openNotification,
  };
}
