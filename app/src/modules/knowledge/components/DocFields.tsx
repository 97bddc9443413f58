import type { DocKind } from '@domkrat/core/knowledge/schemas';
import { without } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useRows } from '../../../sync/useCache';
import { ChipGroup, FieldFrame, FormSwitchField, FormTextField, ListCard } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import type { DocEditor } from '../hooks/useDocEditor';
import { DEFAULT_SECTION_TITLE } from '../model/docLabels';
import { listSections } from '../model/docSearch';
import { MarkdownField } from './markdown/MarkdownField';
import { VideoField } from './VideoField';

interface Props {
  editor: DocEditor;
  kind: DocKind;
  /** True when the published version already requires an acknowledgement. */
  canResetAcknowledgements: boolean;
}

export function DocFields({ editor, kind, canResetAcknowledgements }: Props): ReactNode {
  const { control, values, videoUpload } = editor;
  const section = useController({ control, name: 'section' });
  const body = useController({ control, name: 'body' });
  const photos = useController({ control, name: 'photoIds' });
  const videos = useController({ control, name: 'videoIds' });
  const sections = listSections(useRows('docs').filter((doc) => doc.kind === kind));

  return (
    <>
      <FormTextField control={control} name="title" label="Название" />
      <FormTextField
        control={control}
        name="section"
        label="Раздел"
        placeholder={DEFAULT_SECTION_TITLE}
      />
      {sections.length > 0 && (
        <ChipGroup
          layout="wrap"
          options={sections.map((value) => ({ value, label: value }))}
          value={values.section}
          onChange={section.field.onChange}
        />
      )}
      <MarkdownField
        label="Текст"
        value={body.field.value}
        error={body.fieldState.error?.message}
        onChange={body.field.onChange}
      />
      <FieldFrame label="Фото" error={photos.fieldState.error?.message}>
        <PhotoStrip
          photoIds={values.photoIds}
          onAdd={(ids) => photos.field.onChange([...values.photoIds, ...ids])}
          onRemove={(id) => photos.field.onChange(without(values.photoIds, id))}
        />
      </FieldFrame>
      <VideoField
        videoIds={values.videoIds}
        upload={videoUpload}
        onRemove={(id) => videos.field.onChange(without(values.videoIds, id))}
      />
      {kind === 'procedure' && (
        <ListCard>
          <FormSwitchField
            control={control}
            name="requires_ack"
            label="Обязателен для всех"
            hint="Сотрудники продолжат работу только после ознакомления"
          />
          {canResetAcknowledgements && values.requires_ack && (
            <FormSwitchField
              control={control}
              name="require_ack_again"
              label="Ознакомить заново"
              hint="Включите, если изменились сами правила"
            />
          )}
        </ListCard>
      )}
    </>
  );
}
