import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADII } from '../../../theme';
import { Button, Card, Column, Row, Text } from '../../../ui';
import { MediaImage } from '../../media/components/MediaImage';
import { useUnsentPhotoActions } from '../../media/hooks/useUnsentPhotos';
import type { QueuedPhoto } from '../../media/services/createPhotoQueue';

export function UnsentPhotoCard({ photo }: { photo: QueuedPhoto }): ReactNode {
  const { retryPhoto, discardPhoto } = useUnsentPhotoActions(photo);
  const isRejected = photo.status === 'rejected';

  return (
    <Card gap={10}>
      <Row gap={12}>
        <MediaImage mediaId={photo.id} style={styles.thumbnail} />
        <Column fill gap={2}>
          <Text variant="rowTitle">Фото</Text>
          <Text variant="detail" color={isRejected ? 'error' : 'secondary'}>
            {isRejected ? 'Сервер не принял это фото' : 'Отправится, когда позволит связь'}
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button fill label="Повторить" variant="outlined" size="small" onPress={retryPhoto} />
        <Button
          fill
          label="Удалить"
          variant="destructiveText"
          size="small"
          onPress={discardPhoto}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: CORNER_RADII.tile },
});
