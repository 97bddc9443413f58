import type { ReactNode } from 'react';
import type { LocalFile } from '../../../device/deviceAdapters';
import type { ReceiptSource } from '../hooks/useManualReceiptForm';
import { useNoteDrafts } from '../hooks/useNoteDrafts';
import { ManualReceiptForm } from './manual/ManualReceiptForm';
import { NoteFilePicker } from './manual/NoteFilePicker';
import { NoteReview } from './note/NoteReview';

/** Shows the manual form until a file is read. */
export function ReceiptEditor({
  file,
  ...source
}: ReceiptSource & { file?: LocalFile }): ReactNode {
  const noteDrafts = useNoteDrafts(file);
  if (noteDrafts.note) {
    return <NoteReview note={noteDrafts.note} noteDrafts={noteDrafts} />;
  }

  return (
    <ManualReceiptForm
      title={source.order ? `Приход по заказу № ${source.order.number}` : 'Приход'}
      source={source}
      header={<NoteFilePicker noteDrafts={noteDrafts} />}
    />
  );
}
