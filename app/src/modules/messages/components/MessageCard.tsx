import { joinDetails } from '@domkrat/core/common/joinDetails';
import { HIDDEN_LINK_TEXT, type MessageLog } from '@domkrat/core/messages/schemas';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { getFailureText, getStatusAppearance, getTemplateLabel } from '../model/messageLabels';
import { ManualSendButtons } from './ManualSendButtons';
import { MessageBubble } from './MessageBubble';

interface Props {
  message: MessageLog;
  showsClient: boolean;
}

export function MessageCard({ message, showsClient }: Props): ReactNode {
  const { channel, template, status, failure_reason, text } = message;
  const client = useRow('clients', message.client_id);
  const formatDateTime = useDateTimeFormatter();

  const isOutdated = failure_reason === 'outdated';
  const hasHiddenLink = text.includes(HIDDEN_LINK_TEXT);
  const failureColor = status === 'failed' ? 'error' : 'warning';
  const isAdvertisingWithoutConsent =
    failure_reason === 'opted_out' || (template === 'winback' && !client?.marketing_consent_at);

  return (
    <Card gap={10}>
      <Column gap={2}>
        <Row align="flex-start">
          <Text fill variant="rowTitle">
            {showsClient ? client?.name : getTemplateLabel(template)}
          </Text>
          <Badge {...getStatusAppearance(message)} />
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails([
            showsClient && getTemplateLabel(template),
            channel !== 'none' && getEnumEntry(MESSENGER_LABELS, channel, null),
            formatDateTime(message.sent_at ?? message.at),
          ])}
        </Text>
      </Column>
      <MessageBubble text={text} />
      {failure_reason !== null && (
        <Text variant="detail" color={isOutdated ? 'secondary' : failureColor}>
          {getFailureText(failure_reason)}
          {status === 'queued' && ' Попробуем ещё раз.'}
        </Text>
      )}
      {status === 'failed' && !isOutdated && !isAdvertisingWithoutConsent && !hasHiddenLink && (
        <ManualSendButtons phone={client?.phone ?? null} text={text} />
      )}
    </Card>
  );
}
