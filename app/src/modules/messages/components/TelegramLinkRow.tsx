import type { Client } from '@domkrat/core/clients/schemas';
import type { TelegramLink } from '@domkrat/core/messages/schemas';
import { TelegramLogoIcon } from 'phosphor-react-native/src/icons/TelegramLogo';
import { useState, type ReactNode } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button, ListRow } from '../../../ui';
import { useTelegramLinkWrite, useTelegramUnlinkWrite } from '../hooks/useMessageWrites';
import { TelegramLinkSheet } from './TelegramLinkSheet';

function UnlinkButton({ clientId }: { clientId: string }): ReactNode {
  const { sendWrite, isSending } = useTelegramUnlinkWrite(clientId);

  async function unlinkChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отключить Telegram?',
      message: 'Чтобы снова получать там сообщения, клиенту понадобится новая ссылка.',
      confirmLabel: 'Отключить',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendWrite();
    }
  }

  return (
    <Button
      label="Отключить"
      accessibilityLabel="Отключить Telegram"
      variant="text"
      size="small"
      isLoading={isSending}
      onPress={unlinkChat}
    />
  );
}

export function TelegramLinkRow({ client }: { client: Client }): ReactNode {
  const chat = useRow('telegram_chats', client.id);
  const isLinked = chat !== undefined;
  const linkedText = chat?.accepts_feedback
    ? 'Подключён'
    : 'Подключён. Для отзывов нужна ссылка от администратора';
  const canLink = useHasPermission(['clients.edit', 'orders.edit']);
  const canUnlink = useHasPermission('clients.edit');
  const { sendWrite, isSending } = useTelegramLinkWrite(client.id);
  const [link, setLink] = useState<TelegramLink>();

  async function requestLink(): Promise<void> {
    setLink((await sendWrite())?.data);
  }

  const linkButton = canLink && (
    <Button
      label="Подключить"
      accessibilityLabel="Подключить Telegram"
      variant="text"
      size="small"
      isLoading={isSending}
      onPress={requestLink}
    />
  );

  return (
    <>
      <ListRow
        icon={TelegramLogoIcon}
        iconTone={isLinked ? 'success' : 'brand'}
        title="Telegram"
        subtitle={isLinked ? linkedText : 'Не подключён'}
        trailing={isLinked ? canUnlink && <UnlinkButton clientId={client.id} /> : linkButton}
      />
      {link && <TelegramLinkSheet client={client} link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
