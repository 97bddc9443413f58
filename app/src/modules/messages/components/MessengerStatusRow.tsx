import { MESSAGE_FAILURE_REASONS, type MessageChannel } from '@domkrat/core/messages/schemas';
import type { Integration } from '@domkrat/core/organisations/schemas';
import { TelegramLogoIcon } from 'phosphor-react-native/src/icons/TelegramLogo';
import { WhatsappLogoIcon } from 'phosphor-react-native/src/icons/WhatsappLogo';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import type { Tone } from '../../../theme';
import { Badge, ListRow } from '../../../ui';
import { MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { FAILURE_TEXTS } from '../model/messageLabels';

const CHANNEL_ICONS = { whatsapp: WhatsappLogoIcon, telegram: TelegramLogoIcon };

function describeStatus(integration: Integration | undefined): {
  label: string;
  tone: Tone;
  hint?: string;
} {
  if (!integration) {
    return { label: 'Не подключён', tone: 'neutral', hint: 'Напишите в поддержку' };
  }
  if (integration.status === 'working') {
    return { label: 'Работает', tone: 'success' };
  }
  if (integration.status === 'unknown') {
    return { label: 'Настроен', tone: 'brand', hint: 'Отправок ещё не было' };
  }

  const reason = MESSAGE_FAILURE_REASONS.find(
    (knownReason) => knownReason === integration.failure_reason,
  );
  return {
    label: 'Сбой',
    tone: 'error',
    hint: `${FAILURE_TEXTS[reason ?? 'unreachable']} Сообщите в поддержку «Домкрата».`,
  };
}

export function MessengerStatusRow({ channel }: { channel: MessageChannel }): ReactNode {
  const integration = useRows('integrations').find(({ kind }) => kind === channel);
  const { label, tone, hint } = describeStatus(integration);

  return (
    <ListRow
      icon={CHANNEL_ICONS[channel]}
      iconTone={tone}
      title={MESSENGER_LABELS[channel]}
      subtitle={hint}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}
