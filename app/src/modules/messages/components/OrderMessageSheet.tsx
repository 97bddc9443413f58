import { joinDetails } from '@domkrat/core/common/joinDetails';
import { buildPlaceholderValues } from '@domkrat/core/messages/placeholderValues';
import type { MessageLog } from '@domkrat/core/messages/schemas';
import { TEMPLATES } from '@domkrat/core/messages/templateDefinitions';
import {
  getTemplateSettings,
  renderTemplate,
  type PlaceholderValues,
} from '@domkrat/core/messages/templates';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useIsOnline, useOrganisation, useRow, useRows } from '../../../sync/useCache';
import { Avatar, Button, Column, Notice, Row, Sheet, Text } from '../../../ui';
import { OrderCallButton } from '../../clients/components/OrderCallButton';
import { formatClientPhone, MESSENGER_LABELS } from '../../clients/model/clientLabels';
import { useOrderMessage } from '../hooks/useOrderMessage';
import { getFailureText } from '../model/messageLabels';
import type { OrderTemplateName } from '../model/orderTemplateName';
import { ManualSendButtons } from './ManualSendButtons';
import { MessageBubble } from './MessageBubble';
import { MissingDetailsNotice } from './MissingDetailsNotice';

interface Props {
  title: string;
  order: WorkOrder;
  template: OrderTemplateName;
  /** Added to the values read from the order, for the preview. */
  values?: PlaceholderValues;
  /** Shows the SMS and share buttons even while the messenger is usable. */
  offersManualSend?: boolean;
  onClose: () => void;
}

function ProgressNotice({
  message: { status, failure_reason },
}: {
  message: MessageLog;
}): ReactNode {
  if (failure_reason === null) {
    return <Notice tone="brand" icon={PaperPlaneTiltIcon} title="Отправляем…" />;
  }

  if (failure_reason === 'outdated') {
    return (
      <Notice
        tone="warning"
        icon={WarningCircleIcon}
        title="Сообщение отменено"
        message="Заказ изменился, пока оно ждало отправки."
      />
    );
  }
  if (failure_reason === 'outcome_unknown') {
    return (
      <Notice
        tone="warning"
        icon={WarningCircleIcon}
        title="Отправка не подтверждена"
        message="Сообщение могло дойти, поэтому мы его не повторяем. Если это срочно, позвоните клиенту."
      />
    );
  }

  return (
    <Notice
      tone={status === 'failed' ? 'error' : 'warning'}
      icon={WarningCircleIcon}
      title={status === 'failed' ? 'Сообщение не отправлено' : 'Пробуем ещё раз'}
      message={`${getFailureText(failure_reason)} Отправьте текст со своего телефона.`}
    />
  );
}

/** Shows a message, sends it on confirmation and closes once the messenger has accepted it. */
export function OrderMessageSheet({
  title,
  order,
  template,
  values,
  offersManualSend = false,
  onClose,
}: Props): ReactNode {
  const organisation = useOrganisation();
  const isOnline = useIsOnline();
  const client = useRow('clients', order.client_id);
  const vehicle = useRow('vehicles', order.vehicle_id);
  const templateSettings = getTemplateSettings(useRows('message_templates'), template);
  const { message, sendMessage, isSending } = useOrderMessage(order.id, template, onClose);

  if (!client) {
    return null;
  }

  const hasMessenger = client.messenger !== 'none';
  const needsManualSend = !isOnline || !hasMessenger || !!message?.failure_reason;
  const usesApprovedText = client.messenger === 'whatsapp' && !needsManualSend;
  const templateText = usesApprovedText ? TEMPLATES[template].defaultText : templateSettings.text;
  const text = renderTemplate(template, templateText, {
    ...buildPlaceholderValues({ organisation, client, order, vehicle }),
    ...values,
  });

  const footer =
    isOnline && !message ? (
      <Row>
        <Button fill label="Не сейчас" variant="outlined" size="large" onPress={onClose} />
        <Button
          fill
          label="Отправить"
          size="large"
          icon={PaperPlaneTiltIcon}
          isLoading={isSending}
          onPress={sendMessage}
        />
      </Row>
    ) : (
      <Button label="Понятно" variant="outlined" size="large" onPress={onClose} />
    );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Row gap={12}>
        <Avatar name={client.name} />
        <Column fill>
          <Text variant="rowTitle">{client.name}</Text>
          <Text variant="detail" color="secondary">
            {joinDetails([
              hasMessenger
                ? getEnumEntry(MESSENGER_LABELS, client.messenger, null)
                : 'Без мессенджера',
              formatClientPhone(client),
            ])}
          </Text>
        </Column>
        {client.phone === null && <OrderCallButton order={order} />}
      </Row>
      <MessageBubble text={text} />
      <MissingDetailsNotice templateText={templateText} />
      {message && <ProgressNotice message={message} />}
      {!message && !isOnline && (
        <Notice
          tone="warning"
          icon={CloudSlashIcon}
          title="Нет связи с сервером"
          message={
            client.phone
              ? 'Отправьте SMS со своего телефона или вернитесь к сообщению, когда появится связь.'
              : 'Вернитесь к сообщению, когда появится связь.'
          }
        />
      )}
      {(needsManualSend || offersManualSend) && (
        <ManualSendButtons phone={client.phone} text={text} />
      )}
    </Sheet>
  );
}
