import type { Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Badge, Button, ListCard, ListRow, Section } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { useCachedInboundMessages } from '../hooks/useCachedInboundMessages';
import { useClientMessageList } from '../hooks/useMessageQueries';
import { getStatusAppearance, getTemplateLabel } from '../model/messageLabels';
import { formatUnreadCount, listUnreadMessages } from '../model/unreadMessages';
import { TelegramLinkRow } from './TelegramLinkRow';

const PREVIEW_MESSAGE_COUNT = 3;

export function ClientMessagesSection({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { rows: messages = [] } = useClientMessageList(client.id);
  const unreadCount = listUnreadMessages(useCachedInboundMessages(client)).length;

  const openConversation = (): void =>
    navigation.navigate('ClientMessages', { clientId: client.id });

  return (
    <Section
      title="Сообщения"
      action={<Button label="Переписка" variant="text" size="small" onPress={openConversation} />}
    >
      <ListCard>
        {unreadCount > 0 && (
          <ListRow
            icon={ChatCircleDotsIcon}
            iconTone="warning"
            title={formatUnreadCount(unreadCount)}
            onPress={openConversation}
          />
        )}
        <ListRow
          icon={ChatCircleTextIcon}
          title={
            client.messenger === 'none'
              ? 'Клиенту не пишем'
              : `Пишем в ${getEnumEntry(MESSENGER_LABELS, client.messenger, 'мессенджер')}`
          }
          subtitle={
            client.marketing_consent_at ? 'Есть согласие на рассылку' : 'Нет согласия на рассылку'
          }
        />
        <TelegramLinkRow client={client} />
        {messages.slice(0, PREVIEW_MESSAGE_COUNT).map((message) => (
          <ListRow
            key={message.id}
            title={getTemplateLabel(message.template)}
            subtitle={formatDateTime(message.sent_at ?? message.at)}
            trailing={<Badge {...getStatusAppearance(message)} />}
            onPress={openConversation}
          />
        ))}
      </ListCard>
    </Section>
  );
}
