import { MAX_VIDEO_COUNT } from '@domkrat/core/knowledge/schemas';
import { MAX_MEDIA_MEGABYTES } from '@domkrat/core/media/schemas';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { isDefiniteRejection } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { requestConfirmation } from '../../../stores/confirmationStore';
import {
  Button,
  Card,
  Column,
  FieldFrame,
  IconButton,
  ListCard,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  Text,
} from '../../../ui';
import type { VideoUpload } from '../hooks/useVideoUpload';

interface Props {
  videoIds: string[];
  upload: VideoUpload;
  onRemove: (id: string) => void;
}

function UploadStatus({ upload }: Pick<Props, 'upload'>): ReactNode {
  const { state, pickVideo, uploadVideo, cancelUpload } = upload;

  if (state.status === 'idle') {
    return (
      <Button
        label="Добавить видео"
        variant="outlined"
        icon={VideoCameraIcon}
        onPress={pickVideo}
      />
    );
  }

  if (state.status === 'uploading') {
    return (
      <Card>
        <Row gap={12}>
          <Column fill gap={8}>
            <Text>Загружается: {Math.round(state.fraction * 100)}%</Text>
            <ProgressBar fraction={state.fraction} label="Загрузка видео" />
          </Column>
          <IconButton icon={XIcon} label="Отменить загрузку" onPress={cancelUpload} />
        </Row>
      </Card>
    );
  }

  return (
    <Notice tone="error" title="Видео не загружено" message={getErrorMessage(state.error)}>
      <Row>
        {isDefiniteRejection(state.error) ? (
          <Button fill label="Другой файл" variant="outlined" size="small" onPress={pickVideo} />
        ) : (
          <Button
            fill
            label="Повторить"
            variant="outlined"
            size="small"
            onPress={() => uploadVideo(state.video)}
          />
        )}
        <Button fill label="Не загружать" variant="text" size="small" onPress={cancelUpload} />
      </Row>
    </Notice>
  );
}

export function VideoField({ videoIds, upload, onRemove }: Props): ReactNode {
  async function confirmRemoval(id: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить видео?',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed) onRemove(id);
  }

  return (
    <FieldFrame
      label="Видео"
      hint={`До ${MAX_VIDEO_COUNT} роликов, каждый не больше ${MAX_MEDIA_MEGABYTES.video} МБ`}
    >
      {videoIds.length > 0 && (
        <ListCard>
          {videoIds.map((id, index) => (
            <ListRow
              key={id}
              icon={VideoCameraIcon}
              title={`Видео ${index + 1}`}
              subtitle="Загружено"
              trailing={
                <IconButton
                  icon={TrashIcon}
                  label={`Удалить видео ${index + 1}`}
                  onPress={() => confirmRemoval(id)}
                />
              }
            />
          ))}
        </ListCard>
      )}
      {videoIds.length < MAX_VIDEO_COUNT && <UploadStatus upload={upload} />}
    </FieldFrame>
  );
}
