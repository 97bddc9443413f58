import type { Campaign, CampaignTemplate } from '@domkrat/core/marketing/winbackSchemas';
import { buildPlaceholderValues } from '@domkrat/core/messages/placeholderValues';
import { TEMPLATES } from '@domkrat/core/messages/templateDefinitions';
import { getTemplateSettings, renderTemplate } from '@domkrat/core/messages/templates';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import type { ReactNode } from 'react';
import { useOrganisation, useRow, useRows } from '../../../sync/useCache';
import { Button, Sheet, Text } from '../../../ui';
import { MessageBubble } from '../../messages/components/MessageBubble';
import { MissingDetailsNotice } from '../../messages/components/MissingDetailsNotice';
import { useCreateCampaignWrite } from '../hooks/useMarketingWrites';
import { formatRecipientCount } from '../model/winbackLabels';

interface Props {
  template: CampaignTemplate;
  clientIds: string[];
  onSent: (campaign: Campaign) => void;
  onClose: () => void;
}

export function SendCampaignSheet({ template, clientIds, onSent, onClose }: Props): ReactNode {
  const organisation = useOrganisation();
  const firstClient = useRow('clients', clientIds[0]);
  const { text } = getTemplateSettings(useRows('message_templates'), template);
  const { sendWrite, isSending } = useCreateCampaignWrite(template);

  const values = buildPlaceholderValues({
    organisation,
    client: firstClient ?? { name: 'клиент' },
  });

  async function sendCampaign(): Promise<void> {
    const response = await sendWrite(clientIds);
    if (response) {
      onSent(response.data);
    }
  }

  return (
    <Sheet
      title={`Сообщение ${formatRecipientCount(clientIds.length)}`}
      footer={
        <Button
          label="Отправить"
          size="large"
          icon={PaperPlaneTiltIcon}
          isLoading={isSending}
          onPress={sendCampaign}
        />
      }
      onClose={onClose}
    >
      <MessageBubble
        text={renderTemplate(template, text, {
          ...values,
          booking_method: 'онлайн или по телефону.',
        })}
      />
      <MissingDetailsNotice templateText={text} />
      <Text variant="detail" color="secondary">
        Сообщения уходят с 9:00 до 20:00, приложение можно закрыть.
        {text !== TEMPLATES[template].defaultText && ' В WhatsApp уйдёт стандартный текст.'}
      </Text>
    </Sheet>
  );
}
