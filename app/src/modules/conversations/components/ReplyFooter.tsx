import type { Client } from '@domkrat/core/clients/schemas';
import { formatPhone } from '@domkrat/core/common/phone';
import type { ReplyChannel } from '@domkrat/core/messages/conversationSchemas';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { PhoneIcon } from 'phosphor-react-native/src/icons/Phone';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useDialler } from '../../../device/useDialler';
import { Button, Row, Text } from '../../../ui';
import { useSmsDraft } from '../../messages/hooks/useSmsDraft';
import type { ReplyForm } from '../hooks/useReplyForm';
import { ReplyField } from './ReplyField';

interface Props {
  client: Client;
  /** Undefined until it is loaded. A reply can be typed meanwhile. */
  replyChannel: ReplyChannel | undefined;
  form: ReplyForm;
}

/** The SMS takes the text that was typed before the messenger became unavailable. */
function PhoneFallback({ client, replyChannel, form }: Props): ReactNode {
  const openDialler = useDialler();
  const openSmsDraft = useSmsDraft();
  const phone = replyChannel?.phone ?? client.phone;

  return (
    <>
      <Text variant="detail" color="secondary">
        {replyChannel?.whatsapp_expires_at
          ? 'С последнего сообщения клиента прошло 24 часа: WhatsApp не примет ответ, пока он не напишет снова.'
          : 'Написать свой текст можно, когда клиент ответит в WhatsApp или подключит Telegram.'}
      </Text>
      {form.text !== '' && (
        <Row>
          <Text fill selectable numberOfLines={3}>
            Черновик: {form.text}
          </Text>
          <Button
            label="Удалить"
            accessibilityLabel="Удалить черновик"
            variant="text"
            size="small"
            onPress={() => form.setText('')}
          />
        </Row>
      )}
      {phone !== null && (
        <Row>
          <Button
            fill
            label="SMS"
            accessibilityLabel="Написать SMS"
            variant="outlined"
            icon={ChatTextIcon}
            onPress={() => openSmsDraft(phone, form.text)}
          />
          <Button
            fill
            label="Позвонить"
            accessibilityLabel="Позвонить клиенту"
            icon={PhoneIcon}
            onPress={() => openDialler(phone)}
          />
        </Row>
      )}
    </>
  );
}

export function ReplyFooter({ client, replyChannel, form }: Props): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const { channel, phone, whatsapp_expires_at: expiresAt } = replyChannel ?? {};

  if (channel === null) {
    return <PhoneFallback client={client} replyChannel={replyChannel} form={form} />;
  }

  const recipientText = phone && phone !== client.phone ? ` на ${formatPhone(phone)}` : '';

  return (
    <>
      {channel === 'whatsapp' && !!expiresAt && (
        <Text variant="caption" color="secondary" align="center">
          {`Ответить${recipientText} можно до ${formatDateTime(expiresAt)}`}
        </Text>
      )}
      <ReplyField form={form} />
    </>
  );
}
