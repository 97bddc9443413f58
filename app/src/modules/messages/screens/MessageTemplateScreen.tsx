import { buildPlaceholderValues } from '@domkrat/core/messages/placeholderValues';
import { saveTemplateSchema } from '@domkrat/core/messages/schemas';
import {
  DEFAULT_TEMPLATE_TEXTS,
  getTemplateSettings,
  PLACEHOLDER_TOKENS,
  renderTemplate,
  TEMPLATE_NAMES,
  TEMPLATE_PLACEHOLDERS,
  type PlaceholderValues,
  type TemplateName,
} from '@domkrat/core/messages/templates';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useRouteParams } from '../../../navigation/routeParams';
import { useOrganisation, useRows } from '../../../sync/useCache';
import {
  Button,
  Card,
  Chip,
  FormTextField,
  MissingRecordScreen,
  Row,
  ScrollContent,
  Section,
  StackScreen,
  Text,
} from '../../../ui';
import { MessageBubble } from '../components/MessageBubble';
import { TEMPLATE_LABELS } from '../model/messageLabels';
import { buildSaveTemplateRequest } from '../services/messageRequests';

const EXAMPLE_CLIENT = { name: 'Андрей' };
const EXAMPLE_VALUES: PlaceholderValues = {
  vehicle: 'Kia Rio К456МН77',
  order_number: '1042',
  amount: '6\u00A0500\u00A0₽',
  date: '15 марта',
  time: '14:30',
  link: '[ссылка на заказ]',
};

function TemplateForm({ template }: { template: TemplateName }): ReactNode {
  const organisation = useOrganisation();
  const savedText = getTemplateSettings(useRows('message_templates'), template).text;
  const { control, handleSubmit, formState, setValue } = useForm({
    resolver: zodResolver(saveTemplateSchema),
    defaultValues: { template, text: savedText },
  });
  const text = useWatch({ control, name: 'text' }) ?? '';
  const [selection, setSelection] = useState<{ start: number; end: number }>();
  const { sendWrite, isSending } = useOnlineWrite();
  const exitForm = useFormExit(formState.isDirty);
  const submitForm = useFormSubmit(
    handleSubmit,
    (input) => sendWrite(buildSaveTemplateRequest(input)),
    () => exitForm(),
  );

  function replaceText(newText: string): void {
    setValue('text', newText, { shouldDirty: true, shouldValidate: true });
  }

  function insertToken(token: string): void {
    const { start, end } = selection ?? { start: text.length, end: text.length };

    replaceText(text.slice(0, start) + token + text.slice(end));
    setSelection({ start: start + token.length, end: start + token.length });
  }

  const previewValues = {
    ...buildPlaceholderValues({ organisation, client: EXAMPLE_CLIENT }),
    ...EXAMPLE_VALUES,
  };

  return (
    <StackScreen
      title="Шаблон"
      subtitle={TEMPLATE_LABELS[template]}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <ScrollContent isRefreshable={false}>
        <FormTextField
          control={control}
          name="text"
          label="Текст"
          multiline
          numberOfLines={6}
          onSelectionChange={({ nativeEvent }) => setSelection(nativeEvent.selection)}
        />
        <Section title="Вставить в текст">
          <Row wrap>
            {TEMPLATE_PLACEHOLDERS[template].map((placeholder) => (
              <Chip
                key={placeholder}
                label={PLACEHOLDER_TOKENS[placeholder]}
                onPress={() => insertToken(PLACEHOLDER_TOKENS[placeholder])}
              />
            ))}
          </Row>
        </Section>
        <Section title="Пример сообщения">
          <Card gap={10}>
            <MessageBubble text={renderTemplate(template, text, previewValues)} />
            <Text variant="detail" color="secondary">
              Ваш текст уходит в Telegram и в SMS. WhatsApp принимает только стандартный.
            </Text>
          </Card>
        </Section>
        {text !== DEFAULT_TEMPLATE_TEXTS[template] && (
          <Button
            label="Вернуть стандартный текст"
            variant="text"
            onPress={() => replaceText(DEFAULT_TEMPLATE_TEXTS[template])}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function MessageTemplateScreen(): ReactNode {
  const { template } = useRouteParams('MessageTemplate');

  return TEMPLATE_NAMES.includes(template) ? (
    <TemplateForm template={template} />
  ) : (
    <MissingRecordScreen title="Шаблон" />
  );
}
