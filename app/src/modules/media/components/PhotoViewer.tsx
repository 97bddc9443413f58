import { clamp } from 'es-toolkit';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { showErrorToast } from '../../../stores/toastStore';
import { darkColors } from '../../../theme';
import { Button, IconButton, Notice, Row } from '../../../ui';
import { usePhotoQueue, useQueuedPhoto } from '../hooks/usePhotoQueue';
import { FullScreenModal } from './FullScreenModal';
import { MediaImage } from './MediaImage';
import { ZoomableView } from './ZoomableView';

interface Props {
  photoIds: readonly string[];
  initialIndex: number;
  onRemove?: (id: string) => unknown;
  onClose: () => void;
}

function UploadNotice({ photoId }: { photoId: string }): ReactNode {
  const { retryPhoto } = usePhotoQueue();
  const photo = useQueuedPhoto(photoId);

  if (!photo) return null;
  if (photo.status === 'pending') {
    return <Notice tone="neutral" message="Фото сохранено на телефоне и ждёт отправки." />;
  }

  return (
    <Notice tone="error" title="Сервер не принял фото">
      <Button
        label="Отправить ещё раз"
        variant="outlined"
        onPress={() => retryPhoto(photo).catch(showErrorToast)}
      />
    </Notice>
  );
}

export function PhotoViewer({ photoIds, initialIndex, onRemove, onClose }: Props): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = photoIds.length - 1;
  const index = clamp(selectedIndex, 0, lastIndex);
  const photoId = photoIds[index];
  if (!photoId) {
    return null;
  }

  function changePhoto(step: number): void {
    setSelectedIndex(index + step);
  }

  return (
    <FullScreenModal
      title={`Фото ${index + 1} из ${photoIds.length}`}
      onClose={onClose}
      actions={
        onRemove && (
          <IconButton icon={TrashIcon} label="Удалить фото" onPress={() => onRemove(photoId)} />
        )
      }
      footer={
        <>
          <UploadNotice photoId={photoId} />
          {photoIds.length > 1 && (
            <Row gap={32} justify="center">
              <IconButton
                icon={CaretLeftIcon}
                label="Предыдущее фото"
                isDisabled={index === 0}
                onPress={() => changePhoto(-1)}
              />
              <IconButton
                icon={CaretRightIcon}
                label="Следующее фото"
                isDisabled={index === lastIndex}
                onPress={() => changePhoto(1)}
              />
            </Row>
          )}
        </>
      }
    >
      <ZoomableView key={photoId} onSwipe={changePhoto}>
        <MediaImage mediaId={photoId} variant="full" style={styles.photo} />
      </ZoomableView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, backgroundColor: darkColors.page } });
