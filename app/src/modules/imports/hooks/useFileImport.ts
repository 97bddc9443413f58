import type { ImportEntityType } from '@domkrat/core/imports/fields';
import {
  fileLayoutSchema,
  type FileLayout,
  type ImportOptions,
  type ImportResult,
} from '@domkrat/core/imports/schemas';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { ApiError } from '../../../api/ApiError';
import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { formatRecordCount } from '../model/importLabels';
import { uploadImport, type ImportUpload } from '../services/uploadImport';

export type ReadingOptions = Omit<ImportOptions, 'entity_type' | 'dry_run' | 'is_removal'>;

/** One file with one set of options. A retry of its import reuses `idempotencyKey`. */
export type ImportAttempt = Omit<ImportUpload, 'onUploadProgress'>;

export type ImportStep =
  | { name: 'start' }
  | { name: 'mapping'; attempt: ImportAttempt; layout: FileLayout }
  | { name: 'preview' | 'groups' | 'completed'; attempt: ImportAttempt; result: ImportResult };

export interface RunningUpload extends ImportAttempt {
  sentFraction: number;
}

export interface FileImport {
  step: ImportStep;
  runningUpload: RunningUpload | null;
  error: unknown;
  pickFile: (entityType: ImportEntityType) => Promise<unknown>;
  previewFile: (attempt: ImportAttempt, options: ReadingOptions) => Promise<unknown>;
  commitImport: (attempt: ImportAttempt) => Promise<unknown>;
  /** Removes the past orders that an earlier import of the file has added. */
  removeOrders: (attempt: ImportAttempt) => Promise<unknown>;
  openStep: (step: ImportStep) => void;
  /** Returns from the columns or the groups to the file's last preview, and otherwise to the start. */
  closeStep: () => void;
}

export function useFileImport(): FileImport {
  const { api, sync } = useSession();
  const { files, pickers } = useDevice();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [returnStep, setReturnStep] = useState(step);
  const [runningUpload, setRunningUpload] = useState<RunningUpload | null>(null);
  const [error, setError] = useState<unknown>(null);
  const { runAction } = useAsyncAction({ onError: setError });

  function openStep(nextStep: ImportStep): void {
    setError(null);
    setStep(nextStep);
    if (nextStep.name === 'preview') setReturnStep(nextStep);
  }

  function sendFile(attempt: ImportAttempt): Promise<ImportResult> {
    setRunningUpload({ ...attempt, sentFraction: 0 });
    return uploadImport(api, files, {
      ...attempt,
      onUploadProgress: (sentFraction) =>
        setRunningUpload((upload) => upload && { ...upload, sentFraction }),
    }).finally(() => setRunningUpload(null));
  }

  async function loadPreview(file: LocalFile, options: ImportOptions): Promise<void> {
    const attempt = { file, options, idempotencyKey: randomUUID() };

    try {
      openStep({ name: 'preview', attempt, result: await sendFile(attempt) });
    } catch (failure) {
      if (!(failure instanceof ApiError) || failure.code !== 'column_mapping_required')
        throw failure;
      openStep({ name: 'mapping', attempt, layout: fileLayoutSchema.parse(failure.details) });
    }
  }

  return {
    step,
    runningUpload,
    error,
    openStep,
    closeStep: () =>
      openStep(step.name === 'mapping' || step.name === 'groups' ? returnStep : { name: 'start' }),

    pickFile: (entityType) =>
      runAction(async () => {
        const file = await pickers.pickSpreadsheet();
        if (!file) return;

        setReturnStep({ name: 'start' });
        await loadPreview(file, { entity_type: entityType, dry_run: true });
      }),

    previewFile: (attempt, options) =>
      runAction(() => loadPreview(attempt.file, { ...attempt.options, ...options })),

    commitImport: (attempt) =>
      runAction(async () => {
        const result = await sendFile({
          ...attempt,
          options: { ...attempt.options, dry_run: false },
        });
        openStep({ name: 'completed', attempt, result });
        void sync.refreshCache();
      }),

    removeOrders: ({ file, options }) =>
      runAction(async () => {
        const { updated_count } = await sendFile({
          file,
          options: { ...options, dry_run: false, is_removal: true },
          idempotencyKey: randomUUID(),
        });
        showToast('success', `Убрали из истории: ${formatRecordCount('orders', updated_count)}`);
        openStep({ name: 'start' });
        void sync.refreshCache();
      }),
  };
}
