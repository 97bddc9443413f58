import { joinDetails } from '@domkrat/core/common/joinDetails';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../../common/useNow';
import { confirmDiscard } from '../../../../stores/confirmationStore';
import { useRow } from '../../../../sync/useCache';
import { ActionMenu, Button, StackScreen } from '../../../../ui';
import type { NoteDrafts } from '../../hooks/useNoteDrafts';
import { useNoteReview } from '../../hooks/useNoteReview';
import type { NoteDraft, NoteLine } from '../../model/noteDraft';
import { formatNoteTitle } from '../../model/noteLabels';
import { ColumnMappingSheet } from '../ColumnMappingSheet';
import { UnconfirmedReceipt } from '../UnconfirmedReceipt';
import { NoteHeadingSheet } from './NoteHeadingSheet';
import { NoteLineList } from './NoteLineList';
import { NoteLineSheet } from './NoteLineSheet';
import { NoteSummary } from './NoteSummary';

interface Props {
  note: NoteDraft;
  noteDrafts: NoteDrafts;
}

export function NoteReview({ note, noteDrafts }: Props): ReactNode {
  const { heading } = note;
  const { layout, isReading, updateHeading, updateLine, removeNote } = noteDrafts;
  const today = useToday();
  const supplier = useRow('suppliers', heading.supplier_id);
  const review = useNoteReview(note, noteDrafts);
  const [openSheet, setOpenSheet] = useState<'heading' | 'columns'>();
  const [editedLine, setEditedLine] = useState<NoteLine>();

  if (review.unconfirmedWrite) {
    return <UnconfirmedReceipt write={review.unconfirmedWrite} onConfirmed={review.finishNote} />;
  }

  function editHeading(): void {
    setOpenSheet('heading');
  }

  function closeSheet(): void {
    setOpenSheet(undefined);
    setEditedLine(undefined);
  }

  async function discardNote(): Promise<void> {
    if (note.lines.every((line) => !line.is_edited) || (await confirmDiscard())) removeNote();
  }

  return (
    <StackScreen
      title="Приход из файла"
      subtitle={joinDetails([
        supplier?.name ?? heading.new_supplier_name,
        formatNoteTitle(note, today),
      ])}
      actions={
        <ActionMenu
          actions={[
            { label: 'Поставщик, номер и дата', icon: PencilSimpleIcon, onPress: editHeading },
            !!layout && {
              label: 'Выбрать столбцы',
              icon: ColumnsIcon,
              onPress: () => setOpenSheet('columns'),
            },
            {
              label: 'Не принимать эту накладную',
              icon: TrashIcon,
              isDestructive: true,
              onPress: discardNote,
            },
          ]}
        />
      }
      footer={
        <Button
          label="Принять на склад"
          size="large"
          isLoading={review.isSending || isReading}
          onPress={heading.supplier_id ? review.submitNote : editHeading}
        />
      }
    >
      <NoteLineList
        header={<NoteSummary note={note} noteDrafts={noteDrafts} onEditHeading={editHeading} />}
        groups={review.groups}
        onLinePress={setEditedLine}
      />

      {editedLine && (
        <NoteLineSheet
          line={editedLine}
          awaitedLines={review.awaitedLines}
          onSave={updateLine}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'heading' && (
        <NoteHeadingSheet heading={heading} onSave={updateHeading} onClose={closeSheet} />
      )}
      {openSheet === 'columns' && layout && (
        <ColumnMappingSheet
          key={layout.sheet_name}
          layout={layout}
          noteDrafts={noteDrafts}
          onClose={closeSheet}
        />
      )}
    </StackScreen>
  );
}
