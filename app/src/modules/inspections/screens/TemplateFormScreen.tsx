import type { InspectionTemplate } from '@domkrat/core/inspections/templateSchemas';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  DraftNotice,
  ErrorText,
  FormTextField,
  MissingRecordScreen,
  ScrollContent,
  StackScreen,
} from '../../../ui';
import { ArchiveButton } from '../../catalogue/components/ArchiveButton';
import { SectionEditor } from '../components/templates/SectionEditor';
import { useTemplateForm } from '../hooks/useTemplateForm';

function TemplateForm({ template }: { template: InspectionTemplate | undefined }): ReactNode {
  const { control, draft, sectionsError, submitForm, setArchived } = useTemplateForm(template);
  const sections = useFieldArray({ control, name: 'sections' });

  return (
    <StackScreen
      title={template ? 'Шаблон осмотра' : 'Новый шаблон'}
      subtitle={template && 'Начатые осмотры не изменятся'}
      footer={
        <>
          <ErrorText message={sectionsError} />
          <Button label="Сохранить" size="large" onPress={submitForm} />
        </>
      }
    >
      <ScrollContent isRefreshable={false}>
        <DraftNotice offer={draft.offer} />
        <FormTextField control={control} name="name" label="Название" />
        {sections.fields.map(({ id }, index) => (
          <SectionEditor
            key={id}
            control={control}
            index={index}
            onMoveUp={() => sections.move(index, index - 1)}
            onRemove={() => sections.remove(index)}
          />
        ))}
        <Button
          label="Добавить раздел"
          variant="outlined"
          onPress={() => sections.append({ name: '', checks: [] })}
        />
        {template && (
          <ArchiveButton
            isArchived={template.archived}
            onChange={(archived) => setArchived(template.id, archived)}
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function TemplateFormScreen(): ReactNode {
  const templateId = useRouteParams('InspectionTemplateForm')?.templateId;
  const template = useRow('inspection_templates', templateId);

  return templateId && !template ? (
    <MissingRecordScreen title="Шаблон осмотра" />
  ) : (
    <TemplateForm template={template} />
  );
}
