import type { Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { ChatCircleTextIcon } from 'phosphor-react-native/src/icons/ChatCircleText';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Badge, Button, ListCard, ListRow, Section } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { useClientMessageList } from '../hooks/useMessageQueries';
import { getStatusAppearance, getTemplateLabel } from '../model/messageLabels';
import { TelegramLinkRow } from './TelegramLinkRow';

const PREVIEW_MESSAGE_COUNT = 3;

export function ClientMessagesSection({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { rows: messages = [] } = useClientMessageList(client.id);

  const openHistory = (): void => navigation.navigate('ClientMessages', { clientId: client.id });

  return (
    <Section
      title="Сообщения"
      action={
        messages.length > 0 && (
          <Button
            label="Вся история"
            accessibilityLabel="Вся история сообщений"
            variant="text"
            size="small"
            onPress={openHistory}
          />
        )
      }
    >
      <ListCard>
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
            onPress={openHistory}
          />
        ))}
      </ListCard>
    </Section>
  );
}
