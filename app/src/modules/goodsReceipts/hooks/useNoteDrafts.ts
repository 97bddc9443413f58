import type { NoteOptions, ParsedNoteFile } from '@domkrat/core/deliveryNotes/schemas';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDraft, type Draft } from '../../../drafts/useDraft';
import { useSuppliers } from '../../suppliers/hooks/useSuppliers';
import {
  applyMatches,
  createNoteDraft,
  noteDraftSchema,
  resolveNewSupplier,
  type NoteDraft,
  type NoteLine,
} from '../model/noteDraft';
import { NEW_SUPPLIER, type ReceiptHeading } from '../model/receiptHeading';
import { useNoteFile, type NoteFile } from './useNoteFile';

const draftSchema = z.object({ notes: z.array(noteDraftSchema) });

/** The documents of a picked file that are not posted yet. Edits apply to `note`. */
export interface NoteDrafts extends Pick<NoteFile, 'isReading' | 'error' | 'layout'> {
  notes: NoteDraft[];
  note: NoteDraft | undefined;
  draft: Draft;
  pickFile: (supplierId?: string) => Promise<unknown>;
  /** Replaces the documents, and resolves to false on failure. */
  readFileAgain: (options: NoteOptions) => Promise<boolean>;
  selectNote: (index: number) => void;
  updateLine: (line: NoteLine) => void;
  updateHeading: (heading: ReceiptHeading) => void;
  removeNote: () => void;
}

export function useNoteDrafts(initialFile: LocalFile | undefined): NoteDrafts {
  const { pickFile, readFileAgain, ...fileState } = useNoteFile(initialFile);
  const { activeSuppliers } = useSuppliers();
  const [notes, setNotes] = useState<NoteDraft[]>([]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const note = notes.find(({ index }) => index === selectedIndex) ?? notes[0];
  const draft = useDraft({
    formName: 'delivery-note',
    schema: draftSchema,
    values: { notes },
    hasInput: notes.length > 0,
    onRestore: (values) => setNotes(values.notes),
  });

  function showDocuments(parsedFile: ParsedNoteFile | null): boolean {
    if (!parsedFile) return false;

    setSelectedIndex(0);
    setNotes(
      parsedFile.documents.map((document, index) => ({
        ...createNoteDraft(document, activeSuppliers, randomUUID),
        index,
      })),
    );
    return true;
  }

  const readInitialFile = useEffectEvent(() => void readFileAgain({}).then(showDocuments));
  useEffect(() => readInitialFile(), []);

  function updateNote(getChanges: (current: NoteDraft) => Partial<NoteDraft>): void {
    setNotes((currentNotes) =>
      currentNotes.map((current) =>
        current.index === note?.index ? { ...current, ...getChanges(current) } : current,
      ),
    );
  }

  async function refreshMatches(options: NoteOptions): Promise<void> {
    const parsedFile = await readFileAgain(options);

    setNotes((currentNotes) =>
      currentNotes.map((current) => {
        const document = parsedFile?.documents[current.index];
        return document ? applyMatches(current, document) : current;
      }),
    );
  }

  return {
    ...fileState,
    notes,
    note: note && resolveNewSupplier(note, activeSuppliers),
    draft,
    pickFile: async (supplier_id) => showDocuments(await pickFile({ supplier_id })),
    readFileAgain: async (options) => showDocuments(await readFileAgain(options)),
    selectNote: setSelectedIndex,

    updateLine: (editedLine) =>
      updateNote(({ lines }) => ({
        lines: lines.map((line) =>
          line.id === editedLine.id ? { ...editedLine, is_edited: true } : line,
        ),
      })),

    updateHeading(heading) {
      const { supplier_id } = heading;
      updateNote(() => ({ heading }));
      if (supplier_id !== NEW_SUPPLIER && supplier_id !== note?.heading.supplier_id) {
        void refreshMatches({ supplier_id });
      }
    },

    removeNote() {
      setNotes((currentNotes) => currentNotes.filter(({ index }) => index !== note?.index));
      draft.restartDraft();
      // A posted document can have created the items of the next one.
      if (notes.length > 1) void refreshMatches({});
    },
  };
}
