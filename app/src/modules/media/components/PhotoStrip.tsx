import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import { useState, type ReactNode } from 'react';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import { Row } from '../../../ui';
import { usePhotoQueue } from '../hooks/usePhotoQueue';
import { PhotoSources } from './PhotoSources';
import { PhotoTile } from './PhotoTiles';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photoIds: readonly string[];
  /** Receives the ids of new photos, which upload in the background. Omit it to hide the tiles. */
  onAdd?: (ids: string[]) => unknown;
  /** Called after the user has confirmed. */
  onRemove?: (id: string) => unknown;
}

export function PhotoStrip({ photoIds, onAdd, onRemove }: Props): ReactNode {
  const queue = usePhotoQueue();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length;

  async function confirmRemoval(id: string): Promise<void> {
    // The viewer would cover the confirmation sheet.
    setViewedIndex(null);
    const isConfirmed = await requestConfirmation({
      title: 'Удалить фото?',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await onRemove?.(id);
    // A pending photo still uploads, because the form that removed it can be discarded.
    const queuedPhoto = queue.store.getState().photos[id];
    if (queuedPhoto?.status === 'rejected') {
      await queue.removePhoto(queuedPhoto).catch(showErrorToast);
    }
  }

  return (
    <Row wrap>
      {photoIds.map((id, index) => (
        <PhotoTile
          key={id}
          photoId={id}
          label={`Фото ${index + 1}`}
          onPress={() => setViewedIndex(index)}
        />
      ))}
      {onAdd && remainingCount > 0 && (
        <PhotoSources remainingCount={remainingCount} onAdd={onAdd} />
      )}
      {viewedIndex !== null && (
        <PhotoViewer
          photoIds={photoIds}
          initialIndex={viewedIndex}
          onRemove={onRemove && confirmRemoval}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}
