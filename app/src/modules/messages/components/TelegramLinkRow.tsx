import type { Client } from '@domkrat/core/clients/schemas';
import type { TelegramLink } from '@domkrat/core/messages/schemas';
import { TelegramLogoIcon } from 'phosphor-react-native/src/icons/TelegramLogo';
import { useState, type ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useHasPermission, useRow } from '../../../sync/useCache';
import { Button, ListRow } from '../../../ui';
import { buildTelegramLinkRequest, buildTelegramUnlinkRequest } from '../services/messageRequests';
import { TelegramLinkSheet } from './TelegramLinkSheet';

function UnlinkButton({ clientId }: { clientId: string }): ReactNode {
  const { sendWrite, isSending } = useOnlineWrite();

  async function unlinkChat(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Отключить Telegram?',
      message: 'Чтобы снова получать там сообщения, клиенту понадобится новая ссылка.',
      confirmLabel: 'Отключить',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sendWrite(buildTelegramUnlinkRequest(clientId));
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
  const isLinked = useRow('telegram_chats', client.id) !== undefined;
  const canLink = useHasPermission(['clients.edit', 'orders.edit']);
  const canUnlink = useHasPermission('clients.edit');
  const { sendWrite, isSending } = useOnlineWrite<TelegramLink>();
  const [link, setLink] = useState<TelegramLink>();

  async function requestLink(): Promise<void> {
    setLink((await sendWrite(buildTelegramLinkRequest(client.id)))?.data);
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
        subtitle={isLinked ? 'Подключён' : 'Не подключён'}
        trailing={isLinked ? canUnlink && <UnlinkButton clientId={client.id} /> : linkButton}
      />
      {link && <TelegramLinkSheet client={client} link={link} onClose={() => setLink(undefined)} />}
    </>
  );
}
