import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';
import { showErrorToast } from '../../../stores/toastStore';
import { uploadMedia } from '../../media/services/uploadMedia';

interface PickedVideo {
  id: string;
  file: LocalFile;
}

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; fraction: number }
  | { status: 'failed'; video: PickedVideo; error: unknown };

export interface VideoUpload {
  state: UploadState;
  pickVideo: () => Promise<void>;
  uploadVideo: (video: PickedVideo) => Promise<void>;
  cancelUpload: () => void;
}

/** Uploads one video at a time. Unmounting cancels the upload. */
export function useVideoUpload(onUploaded: (id: string) => void): VideoUpload {
  const { api } = useSession();
  const { files, pickers, recordError } = useDevice();
  const [state, setState] = useState<UploadState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function uploadVideo(video: PickedVideo): Promise<void> {
    abortController.current?.abort();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setState({ status: 'uploading', fraction: 0 });

    // A throttled progress event can arrive after the request has ended.
    function reportProgress(fraction: number): void {
      setState((current) => (current.status === 'uploading' ? { ...current, fraction } : current));
    }

    try {
      await uploadMedia(api, files, {
        ...video,
        kind: 'video',
        signal,
        onProgress: reportProgress,
      });
      onUploaded(video.id);
      setState({ status: 'idle' });
      files.deleteFile(video.file).catch(recordError);
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', video, error });
    }
  }

  async function pickVideo(): Promise<void> {
    const file = await pickers.pickVideo().catch(showErrorToast);
    if (file) await uploadVideo({ id: randomUUID(), file });
  }

  function cancelUpload(): void {
    abortController.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, pickVideo, uploadVideo, cancelUpload };
}
