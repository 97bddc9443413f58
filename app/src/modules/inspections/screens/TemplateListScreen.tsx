import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { InspectionTemplate } from '@domkrat/core/inspections/templateSchemas';
import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import {
  Badge,
  FloatingButton,
  ListCard,
  ListRow,
  ScrollContent,
  StackScreen,
  Text,
} from '../../../ui';
import { formatCheckCount } from '../model/inspectionLabels';

function describeTemplate({ sections }: InspectionTemplate): string {
  const checks = sections.flatMap((section) => section.checks);
  const linkedCount = checks.filter((check) => check.service_id).length;

  return joinDetails([
    formatCheckCount(checks.length),
    linkedCount > 0 ? `${linkedCount} с работой из прайса` : 'работы не привязаны',
  ]);
}

/** The list is never empty: a shop starts with two templates, which can only be archived. */
export function TemplateListScreen(): ReactNode {
  const navigation = useNavigation();
  const templates = sortBy(sortByName(useRows('inspection_templates')), ['archived']);

  return (
    <StackScreen title="Шаблоны осмотров">
      <ScrollContent hasFloatingButton>
        <ListCard>
          {templates.map((template) => (
            <ListRow
              key={template.id}
              icon={ClipboardTextIcon}
              title={template.name}
              subtitle={describeTemplate(template)}
              trailing={template.archived ? <Badge tone="neutral" label="В архиве" /> : undefined}
              onPress={() =>
                navigation.navigate('InspectionTemplateForm', { templateId: template.id })
              }
            />
          ))}
        </ListCard>
        <Text variant="detail" color="secondary">
          Привяжите к пунктам работы из прайса, и механик предложит их клиенту одним касанием.
        </Text>
      </ScrollContent>
      <FloatingButton
        label="Шаблон"
        accessibilityLabel="Новый шаблон"
        onPress={() => navigation.navigate('InspectionTemplateForm')}
      />
    </StackScreen>
  );
}
