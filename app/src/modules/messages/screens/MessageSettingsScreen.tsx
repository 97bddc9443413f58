import { MESSAGE_CHANNELS } from '@domkrat/core/messages/schemas';
import {
  TEMPLATES,
  TEMPLATE_NAMES,
  type TemplateName,
} from '@domkrat/core/messages/templateDefinitions';
import { getTemplateSettings } from '@domkrat/core/messages/templates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRows } from '../../../sync/useCache';
import { ListCard, ListRow, ScrollContent, Section, StackScreen, SwitchField } from '../../../ui';
import { MessengerStatusRow } from '../components/MessengerStatusRow';
import { useSaveTemplateWrite } from '../hooks/useMessageWrites';

const AUTOMATIC_TEMPLATE_NAMES = TEMPLATE_NAMES.filter((name) => TEMPLATES[name].automaticHint);

function AutomaticMessageSwitch({ template }: { template: TemplateName }): ReactNode {
  const settings = getTemplateSettings(useRows('message_templates'), template);
  const { sendWrite, isSending } = useSaveTemplateWrite();

  return (
    <SwitchField
      label={TEMPLATES[template].label}
      hint={TEMPLATES[template].automaticHint}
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
            {AUTOMATIC_TEMPLATE_NAMES.map((template) => (
              <AutomaticMessageSwitch key={template} template={template} />
            ))}
          </ListCard>
        </Section>
        <Section title="Шаблоны">
          <ListCard>
            {TEMPLATE_NAMES.map((template) => (
              <ListRow
                key={template}
                title={TEMPLATES[template].label}
                subtitle={
                  getTemplateSettings(templates, template).text === TEMPLATES[template].defaultText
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
