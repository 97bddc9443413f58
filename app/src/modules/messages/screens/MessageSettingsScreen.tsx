import { MESSAGE_CHANNELS } from '@domkrat/core/messages/schemas';
import {
  DEFAULT_TEMPLATE_TEXTS,
  getTemplateSettings,
  TEMPLATE_NAMES,
  type AutomaticTemplateName,
} from '@domkrat/core/messages/templates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow, ScrollContent, Section, StackScreen, SwitchField } from '../../../ui';
import { MessengerStatusRow } from '../components/MessengerStatusRow';
import { useSaveTemplateWrite } from '../hooks/useMessageWrites';
import { TEMPLATE_LABELS } from '../model/messageLabels';

function AutomaticMessageSwitch({
  template,
  hint,
}: {
  template: AutomaticTemplateName;
  hint: string;
}): ReactNode {
  const settings = getTemplateSettings(useRows('message_templates'), template);
  const { sendWrite, isSending } = useSaveTemplateWrite();

  return (
    <SwitchField
      label={TEMPLATE_LABELS[template]}
      hint={hint}
      value={settings.is_enabled}
      isDisabled={isSending}
      onChange={(is_enabled) => sendWrite({ template, is_enabled })}
    />
  );
}

export function MessageSettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const templates = useRows('message_templates');

  return (
    <StackScreen title="Сообщения клиентам">
      <ScrollContent>
        <Section title="Мессенджеры">
          <ListCard>
            {MESSAGE_CHANNELS.map((channel) => (
              <MessengerStatusRow key={channel} channel={channel} />
            ))}
          </ListCard>
        </Section>
        <Section title="Отправлять автоматически, с 9:00 до 20:00">
          <ListCard>
            <AutomaticMessageSwitch template="booking_reminder" hint="Накануне визита" />
            <AutomaticMessageSwitch
              template="instalment_reminder"
              hint="При просрочке, раз в 3 дня"
            />
            <AutomaticMessageSwitch template="review_request" hint="После выдачи автомобиля" />
          </ListCard>
        </Section>
        <Section title="Шаблоны">
          <ListCard>
            {TEMPLATE_NAMES.map((template) => (
              <ListRow
                key={template}
                title={TEMPLATE_LABELS[template]}
                subtitle={
                  getTemplateSettings(templates, template).text === DEFAULT_TEMPLATE_TEXTS[template]
                    ? 'Стандартный текст'
                    : 'Свой текст'
                }
                onPress={() => navigation.navigate('MessageTemplate', { template })}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
