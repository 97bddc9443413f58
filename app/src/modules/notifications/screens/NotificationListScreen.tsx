import type { Notification, NotificationKind } from '@domkrat/core/notifications/schemas';
import { useLinkTo } from '@react-navigation/native';
import { compact, orderBy } from 'es-toolkit';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { ReceiptXIcon } from 'phosphor-react-native/src/icons/ReceiptX';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import type { Tone } from '../../../theme';
import {
  Badge,
  IconButton,
  ListCard,
  ListRow,
  StackScreen,
  StateMessage,
  VirtualList,
  type IconComponent,
} from '../../../ui';
import { markNotificationsReadOperation } from '../services/notificationRequests';

const KIND_ICONS: Record<NotificationKind, { icon: IconComponent; iconTone: Tone }> = {
  order_assigned: { icon: WrenchIcon, iconTone: 'brand' },
  booking_assigned: { icon: CalendarBlankIcon, iconTone: 'brand' },
  payout_pending: { icon: WalletIcon, iconTone: 'success' },
  receipt_failed: { icon: ReceiptXIcon, iconTone: 'error' },
  procedure_published: { icon: BookOpenIcon, iconTone: 'brand' },
  recommendation_answered: { icon: ChatCircleTextIcon, iconTone: 'success' },
  low_rating: { icon: StarIcon, iconTone: 'warning' },
};

export function NotificationListScreen(): ReactNode {
  const linkTo = useLinkTo();
  const formatDateTime = useDateTimeFormatter();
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
          <ListCard>
            <ListRow
              {...KIND_ICONS[notification.kind]}
              title={notification.title}
              subtitle={compact([notification.body, formatDateTime(notification.created_at)]).join(
                '\n',
              )}
              trailing={notification.is_read ? undefined : <Badge label="новое" />}
              onPress={() => openNotification(notification)}
            />
          </ListCard>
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
