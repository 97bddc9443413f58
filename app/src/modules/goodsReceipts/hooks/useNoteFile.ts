import type { NoteOptions, ParsedNoteFile } from '@domkrat/core/deliveryNotes/schemas';
import { fileLayoutSchema, type FileLayout } from '@domkrat/core/imports/schemas';
import { useState } from 'react';
import { ApiError } from '../../../api/ApiError';
import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { uploadNoteFile, type NoteUpload } from '../services/uploadNoteFile';

/** Each function resolves to null after a cancellation or a failure. */
export interface NoteFile {
  isReading: boolean;
  error: unknown;
  /** The columns of the picked file, if it is a spreadsheet. */
  layout: FileLayout | undefined;
  pickFile: (options: NoteOptions) => Promise<ParsedNoteFile | null>;
  readFileAgain: (options: NoteOptions) => Promise<ParsedNoteFile | null>;
}

export function useNoteFile(initialFile: LocalFile | undefined): NoteFile {
  const { api } = useSession();
  const { files, pickers } = useDevice();
  const [lastUpload, setLastUpload] = useState<NoteUpload | undefined>(
    initialFile && { file: initialFile, options: {} },
  );
  const [layout, setLayout] = useState<FileLayout>();
  const [error, setError] = useState<unknown>(null);
  const { runAction, isRunning } = useAsyncAction({ onError: recordError });

  function recordError(failure: unknown): void {
    setError(failure);
    if (failure instanceof ApiError && failure.code === 'column_mapping_required') {
      setLayout(fileLayoutSchema.parse(failure.details));
    }
  }

  async function sendFile(upload: NoteUpload): Promise<ParsedNoteFile> {
    setLastUpload(upload);
    const parsedFile = await uploadNoteFile(api, files, upload);

    setError(null);
    setLayout(parsedFile.layout.columns.length > 0 ? parsedFile.layout : undefined);
    return parsedFile;
  }

  return {
    isReading: isRunning,
    error,
    layout,

    pickFile: (options) =>
      runAction(async () => {
        const file = await pickers.pickDocument();
        if (!file) return null;

        setLayout(undefined);
        return sendFile({ file, options });
      }),

    // A restored draft has no file.
    readFileAgain: async (options) =>
      lastUpload
        ? runAction(() =>
            sendFile({ ...lastUpload, options: { ...lastUpload.options, ...options } }),
          )
        : null,
  };
}
