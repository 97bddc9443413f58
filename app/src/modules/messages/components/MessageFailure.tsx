import { HIDDEN_LINK_TEXT, type MessageLog } from '@domkrat/core/messages/schemas';
import { isAdvertisingTemplate } from '@domkrat/core/messages/templates';
import type { ReactNode } from 'react';
import { useRow } from '../../../sync/useCache';
import { TONE_COLORS } from '../../../theme';
import { Text } from '../../../ui';
import { getFailureText, getStatusAppearance } from '../model/messageLabels';
import { ManualSendButtons } from './ManualSendButtons';

/** Explains a failed attempt, and offers the employee's own phone where the text may be sent. */
export function MessageFailure({ message }: { message: MessageLog }): ReactNode {
  const { template, status, failure_reason, text } = message;
  const client = useRow('clients', message.client_id);

  if (failure_reason === null) {
    return null;
  }

  const lacksConsent =
    failure_reason === 'opted_out' ||
    (isAdvertisingTemplate(template) && !client?.marketing_consent_at);
  const canSendManually =
    status === 'failed' &&
    failure_reason !== 'outdated' &&
    !lacksConsent &&
    !text.includes(HIDDEN_LINK_TEXT);

  return (
    <>
      <Text variant="detail" color={TONE_COLORS[getStatusAppearance(message).tone].foreground}>
        {getFailureText(failure_reason)}
        {status === 'queued' && ' Попробуем ещё раз.'}
      </Text>
      {canSendManually && <ManualSendButtons phone={client?.phone ?? null} text={text} />}
    </>
  );
}
