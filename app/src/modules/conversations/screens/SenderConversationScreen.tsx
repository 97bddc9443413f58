import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatSender, getSenderPhone } from '@domkrat/core/messages/conversationLabels';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useRouteParams } from '../../../navigation/routeParams';
import { useOrganisation, useRow, useRows } from '../../../sync/useCache';
import { Button, CallButton, StackScreen, Text } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { ClientConversation } from '../components/ClientConversation';
import { Timeline } from '../components/Timeline';
import { useSenderMessages } from '../hooks/useConversationQueries';
import { useReadMarks } from '../hooks/useReadMarks';
import { buildTimeline, convertInboundMessage } from '../model/timeline';

function NewClientFooter({ phone }: { phone: string | null }): ReactNode {
  const navigation = useNavigation();

  if (phone === null) {
    return (
      <Text variant="detail" color="secondary">
        Мессенджер не сообщил телефон. Если вы знаете этого клиента, позвоните ему или отправьте
        ссылку на Telegram из его карточки.
      </Text>
    );
  }

  return (
    <>
      <Text variant="detail" color="secondary">
        Этого номера нет в базе. Чтобы ответить, создайте клиента или добавьте номер в его карточку.
      </Text>
      <Button
        label="Создать клиента"
        size="large"
        onPress={() => navigation.navigate('ClientForm', { phone })}
      />
    </>
  );
}

/** Shows the messages of an unknown sender, and their conversation once they become a client. */
export function SenderConversationScreen(): ReactNode {
  const { messageId } = useRouteParams('SenderMessages');
  const { time_zone } = useOrganisation();
  const list = useSenderMessages(messageId);
  const cachedMessage = useRow('inbound_messages', messageId);
  const message = list.rows?.[0] ?? cachedMessage;
  const client = useRow('clients', message?.client_id);
  const cachedMessages = useRows('inbound_messages').filter(
    ({ sender_address }) => sender_address === message?.sender_address,
  );
  useReadMarks(client ? [] : cachedMessages);

  if (client) {
    return <ClientConversation client={client} />;
  }

  const phone = message ? getSenderPhone(message) : null;
  const messages = [...(list.rows ?? []), ...cachedMessages].map(convertInboundMessage);

  return (
    <StackScreen
      title={message ? formatSender(message) : 'Переписка'}
      subtitle={
        message &&
        joinDetails([
          getEnumEntry(MESSENGER_LABELS, message.channel, null),
          phone && message.sender_name,
        ])
      }
      actions={phone !== null && <CallButton phone={phone} />}
      footer={message && <NewClientFooter phone={phone} />}
    >
      <Timeline entries={buildTimeline(messages, [], time_zone)} list={list} />
    </StackScreen>
  );
}
