import type { Notification, NotificationKind } from '@domkrat/core/notifications/schemas';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { ReceiptXIcon } from 'phosphor-react-native/src/icons/ReceiptX';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import type { Tone } from '../../../theme';
import { Badge, Card, Column, IconTile, Row, Text, type IconComponent } from '../../../ui';

const KIND_ICONS: Record<NotificationKind, { icon: IconComponent; tone: Tone }> = {
  order_assigned: { icon: WrenchIcon, tone: 'brand' },
  parts_arrived: { icon: PackageIcon, tone: 'success' },
  part_requested: { icon: PackageIcon, tone: 'warning' },
  booking_assigned: { icon: CalendarBlankIcon, tone: 'brand' },
  booking_changed: { icon: CalendarBlankIcon, tone: 'warning' },
  booking_requested: { icon: CalendarBlankIcon, tone: 'success' },
  payout_pending: { icon: WalletIcon, tone: 'success' },
  receipt_failed: { icon: ReceiptXIcon, tone: 'error' },
  procedure_published: { icon: BookOpenIcon, tone: 'brand' },
  message_received: { icon: ChatCircleTextIcon, tone: 'brand' },
  recommendation_answered: { icon: ChatCircleTextIcon, tone: 'success' },
  low_rating: { icon: StarIcon, tone: 'warning' },
};

const DEFAULT_ICON = { icon: BellIcon, tone: 'neutral' } as const;

interface Props {
  notification: Notification;
  onPress: () => void;
}

export function NotificationCard({ notification, onPress }: Props): ReactNode {
  const { kind, title, body, is_read, created_at } = notification;
  const formatDateTime = useDateTimeFormatter();

  return (
    <Card onPress={onPress}>
      <Row gap={12} align="flex-start">
        <IconTile {...getEnumEntry(KIND_ICONS, kind, DEFAULT_ICON)} />
        <Column fill gap={4}>
          <Text variant="rowTitle">{title}</Text>
          {body !== '' && (
            <Text variant="detail" color={is_read ? 'secondary' : undefined}>
              {body}
            </Text>
          )}
          <Row>
            <Text fill variant="detail" color="secondary">
              {formatDateTime(created_at)}
            </Text>
            {!is_read && <Badge label="Новое" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
