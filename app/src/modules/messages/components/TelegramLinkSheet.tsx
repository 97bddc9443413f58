import type { Client } from '@domkrat/core/clients/schemas';
import type { TelegramLink } from '@domkrat/core/messages/schemas';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Button, Column, Notice, Sheet, Text } from '../../../ui';
import { ManualSendButtons } from './ManualSendButtons';

interface Props {
  client: Client;
  link: TelegramLink;
  onClose: () => void;
}

export function TelegramLinkSheet({ client, link, onClose }: Props): ReactNode {
  const organisation = useOrganisation();
  const isLinked = useRow('telegram_chats', client.id) !== undefined;

  return (
    <Sheet
      title="Подключить Telegram"
      footer={isLinked && <Button label="Готово" size="large" onPress={onClose} />}
      onClose={onClose}
    >
      {isLinked ? (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title="Telegram подключён"
          message="Теперь сообщения автосервиса приходят клиенту туда."
        />
      ) : (
        <>
          <Column gap={12} align="center">
            <View accessible role="img" aria-label="QR-код для Telegram">
              <QRCode value={link.url} size={208} quietZone={14} />
            </View>
            <Text align="center">
              Клиент наводит камеру на код и нажимает «Запустить» в Telegram.
            </Text>
            <Text variant="detail" color="secondary" align="center">
              Если клиента нет рядом, отправьте ссылку. Она сработает один раз в течение 7 дней.
            </Text>
          </Column>
          <ManualSendButtons
            phone={client.phone}
            text={`${organisation.name}: подключите уведомления в Telegram по ссылке ${link.url}`}
          />
        </>
      )}
    </Sheet>
  );
}
