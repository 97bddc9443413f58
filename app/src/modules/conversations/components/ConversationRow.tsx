import { formatDate, formatTime } from '@domkrat/core/common/dateFormat';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMessagePreview, formatSender } from '@domkrat/core/messages/conversationLabels';
import type { InboundMessage } from '@domkrat/core/messages/conversationSchemas';
import { useNavigation } from '@react-navigation/native';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow, useRows } from '../../../sync/useCache';
import { Avatar, Badge, Card, Column, IconTile, Row, Text } from '../../../ui';
import { listUnreadMessages } from '../../messages/model/unreadMessages';

/** `message` is the last one received in the conversation. */
export function ConversationRow({ message }: { message: InboundMessage }): ReactNode {
  const navigation = useNavigation();
  const { time_zone } = useOrganisation();
  const today = useToday();
  const client = useRow('clients', message.client_id);
  const unreadCount = listUnreadMessages(useRows('inbound_messages')).filter(
    ({ client_id, sender_address }) =>
      client_id === client?.id || sender_address === message.sender_address,
  ).length;
  const date = getLocalDate(message.sent_at, time_zone);

  function openConversation(): void {
    if (client) {
      navigation.navigate('ClientMessages', { clientId: client.id });
    } else {
      navigation.navigate('SenderMessages', { messageId: message.id });
    }
  }

  return (
    <Card onPress={openConversation}>
      <Row gap={12}>
        {client ? <Avatar name={client.name} /> : <IconTile icon={QuestionIcon} tone="neutral" />}
        <Column fill gap={2}>
          <Row>
            <Text fill variant="rowTitle" numberOfLines={1}>
              {client?.name ?? formatSender(message)}
            </Text>
            <Text variant="detail" color="secondary">
              {date === today ? formatTime(message.sent_at, time_zone) : formatDate(date, today)}
            </Text>
          </Row>
          <Row>
            <Text
              fill
              variant="detail"
              color={unreadCount > 0 ? 'text' : 'secondary'}
              numberOfLines={2}
            >
              {formatMessagePreview(message)}
            </Text>
            {unreadCount > 0 && <Badge label={`Новых: ${unreadCount}`} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
