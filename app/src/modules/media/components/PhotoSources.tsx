import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { showToast } from '../../../stores/toastStore';
import { IconButton } from '../../../ui';
import { usePhotoQueue } from '../hooks/usePhotoQueue';
import { CameraModal } from './CameraModal';
import { AddPhotoTile } from './PhotoTiles';

interface Props {
  /** The number of photos that can still be added. */
  remainingCount: number;
  onAdd: (ids: string[]) => unknown;
  /** Shows icon buttons instead of tiles. */
  isCompact?: boolean;
}

function showPhotoError(): void {
  showToast('error', 'Не удалось добавить фото', 'Выберите другой снимок или освободите память.');
}

/** The camera and gallery tiles. Each new photo is queued for upload before `onAdd` receives it. */
export function PhotoSources({ remainingCount, onAdd, isCompact }: Props): ReactNode {
  const { camera, pickers } = useDevice();
  const { enqueuePhoto } = usePhotoQueue();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const { runAction, isRunning } = useAsyncAction({ onError: showPhotoError });

  async function pickPhotos(): Promise<void> {
    const ids: string[] = [];
    // One at a time, because each resize holds a decoded photo in memory.
    for (const file of await pickers.pickPhotos(remainingCount)) {
      try {
        ids.push(await enqueuePhoto(file));
      } catch {
        showPhotoError();
      }
    }

    if (ids.length > 0) await onAdd(ids);
  }

  async function addCapturedPhoto(file: LocalFile): Promise<void> {
    await onAdd([await enqueuePhoto(file)]);
  }

  async function openCamera(): Promise<void> {
    if (await camera.requestPermission()) {
      setIsCameraOpen(true);
    } else {
      showToast(
        'warning',
        'Нет доступа к камере',
        'Разрешите его в настройках телефона или выберите фото в галерее.',
      );
    }
  }

  return (
    <>
      {isCompact ? (
        <>
          <IconButton
            icon={ImagesIcon}
            label="Галерея"
            isDisabled={isRunning}
            onPress={() => runAction(pickPhotos)}
          />
          <IconButton icon={CameraIcon} label="Камера" onPress={openCamera} />
        </>
      ) : (
        <>
          <AddPhotoTile icon={CameraIcon} label="Камера" onPress={openCamera} />
          <AddPhotoTile
            icon={ImagesIcon}
            label="Галерея"
            isLoading={isRunning}
            onPress={() => runAction(pickPhotos)}
          />
        </>
      )}
      {isCameraOpen && (
        <CameraModal onCapture={addCapturedPhoto} onClose={() => setIsCameraOpen(false)} />
      )}
    </>
  );
}
