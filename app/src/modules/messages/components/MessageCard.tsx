import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { MessageLog } from '@domkrat/core/messages/schemas';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { getStatusAppearance, getTemplateLabel } from '../model/messageLabels';
import { MessageBubble } from './MessageBubble';
import { MessageFailure } from './MessageFailure';

export function MessageCard({ message }: { message: MessageLog }): ReactNode {
  const { channel, template, text } = message;
  const client = useRow('clients', message.client_id);
  const formatDateTime = useDateTimeFormatter();

  return (
    <Card gap={10}>
      <Column gap={2}>
        <Row align="flex-start">
          <Text fill variant="rowTitle">
            {client?.name}
          </Text>
          <Badge {...getStatusAppearance(message)} />
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails([
            getTemplateLabel(template),
            channel !== 'none' && getEnumEntry(MESSENGER_LABELS, channel, null),
            formatDateTime(message.sent_at ?? message.at),
          ])}
        </Text>
      </Column>
      <MessageBubble text={text} />
      <MessageFailure message={message} />
    </Card>
  );
}
