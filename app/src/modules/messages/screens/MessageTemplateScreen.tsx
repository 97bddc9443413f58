import { buildPlaceholderValues } from '@domkrat/core/messages/placeholderValues';
import {
  TEMPLATES,
  PLACEHOLDER_TOKENS,
  TEMPLATE_NAMES,
  type TemplateName,
} from '@domkrat/core/messages/templateDefinitions';
import {
  renderTemplate,
  listPlaceholders,
  type PlaceholderValues,
} from '@domkrat/core/messages/templates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useOrganisation } from '../../../sync/useCache';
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
import { MissingDetailsNotice } from '../components/MissingDetailsNotice';
import { useTemplateForm } from '../hooks/useTemplateForm';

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
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const { control, text, setSelection, replaceText, insertToken, submitForm, isSending } =
    useTemplateForm(template);

  const shopValues = buildPlaceholderValues({ organisation, client: EXAMPLE_CLIENT });
  const previewValues = {
    ...shopValues,
    shop_phone: shopValues.shop_phone ?? '[телефон]',
    shop_address: organisation.address || '[адрес]',
    ...EXAMPLE_VALUES,
  };

  return (
    <StackScreen
      title="Шаблон"
      subtitle={TEMPLATES[template].label}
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
            {listPlaceholders(template).map((placeholder) => (
              <Chip
                key={placeholder}
                label={PLACEHOLDER_TOKENS[placeholder]}
                onPress={() => insertToken(PLACEHOLDER_TOKENS[placeholder])}
              />
            ))}
          </Row>
        </Section>
        <MissingDetailsNotice
          templateText={text}
          onOpenDetails={() => navigation.navigate('OrganisationDetails')}
        />
        <Section title="Пример сообщения">
          <Card gap={10}>
            <MessageBubble text={renderTemplate(template, text, previewValues)} />
            <Text variant="detail" color="secondary">
              Ваш текст уходит в Telegram и в SMS. WhatsApp принимает только стандартный.
            </Text>
          </Card>
        </Section>
        {text !== TEMPLATES[template].defaultText && (
          <Button
            label="Вернуть стандартный текст"
            variant="text"
            onPress={() => replaceText(TEMPLATES[template].defaultText)}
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
