import type { Doc, DocKind } from '@domkrat/core/knowledge/schemas';
import { useState, type ReactNode } from 'react';
import { getCodeMessage } from '../../../api/getErrorMessage';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Button,
  ChipGroup,
  DraftNotice,
  MissingRecordScreen,
  Notice,
  ScrollContent,
  StackScreen,
  type Option,
} from '../../../ui';
import { DocContent } from '../components/DocContent';
import { DocFields } from '../components/DocFields';
import { useDocEditor, type DocEditor } from '../hooks/useDocEditor';
import { docFormSchema } from '../model/docFormValues';
import { getDocKindLabels } from '../model/docLabels';

type EditorMode = 'edit' | 'preview';

const MODE_OPTIONS: Option<EditorMode>[] = [
  { value: 'edit', label: 'Редактор' },
  { value: 'preview', label: 'Предпросмотр' },
];

function getSubmitLabel({ videoUpload, hasConflict }: DocEditor, isNew: boolean): string {
  if (videoUpload.state.status === 'uploading') return 'Видео загружается…';
  if (videoUpload.state.status === 'failed') return 'Загрузите или уберите видео';
  if (hasConflict) return 'Сохранить мою версию';
  return isNew ? 'Опубликовать' : 'Сохранить';
}

function DocForm({ doc, kind }: { doc: Doc | undefined; kind: DocKind }): ReactNode {
  const editor = useDocEditor(doc, kind);
  const { values, videoUpload, hasConflict } = editor;
  const [mode, setMode] = useState<EditorMode>('edit');
  const labels = getDocKindLabels(kind);

  function submitForm(): Promise<void> {
    // Errors appear beside their fields, which the preview hides.
    if (!docFormSchema.safeParse(values).success) setMode('edit');
    return editor.submitForm();
  }

  return (
    <StackScreen
      title={doc ? labels.name : labels.createTitle}
      footer={
        <>
          {hasConflict && (
            <Notice tone="warning" message={getCodeMessage({ code: 'doc_changed' })} />
          )}
          <Button
            label={getSubmitLabel(editor, !doc)}
            size="large"
            isLoading={editor.isSending}
            isDisabled={videoUpload.state.status !== 'idle'}
            onPress={submitForm}
          />
        </>
      }
    >
      <ChipGroup options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <ScrollContent key={mode} isRefreshable={false}>
        <DraftNotice offer={editor.draftOffer} />
        {mode === 'edit' ? (
          <DocFields
            editor={editor}
            kind={kind}
            canResetAcknowledgements={doc?.requires_ack ?? false}
          />
        ) : (
          <DocContent {...values} title={values.title.trim() || 'Без названия'} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

export function DocEditorScreen(): ReactNode {
  const { docId, kind } = useRouteParams('DocEditor') ?? {};
  // The form keeps the row that it opened with, so a background sync changes nothing in it.
  const [doc] = useState(useRow('docs', docId));
  // A link can carry any text as `kind`.
  const newDocKind = kind === 'article' ? 'article' : 'procedure';

  return docId && !doc ? (
    <MissingRecordScreen title="База знаний" />
  ) : (
    <DocForm doc={doc} kind={doc?.kind ?? newDocKind} />
  );
}
