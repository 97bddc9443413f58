import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADII } from '../../../theme';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { MediaImage } from '../../media/components/MediaImage';
import { listPhotoIds } from '../model/docFormValues';
import { getExcerpt } from '../model/parseMarkdown';

/** Enough Markdown for two lines. Parsing whole texts would slow scrolling down. */
const EXCERPT_SOURCE_LENGTH = 500;

export function DocCard({ doc, isPending }: { doc: Doc; isPending: boolean }): ReactNode {
  const navigation = useNavigation();
  const excerpt = useMemo(() => getExcerpt(doc.body.slice(0, EXCERPT_SOURCE_LENGTH)), [doc.body]);
  const photoIds = listPhotoIds(doc);
  const [coverPhotoId] = photoIds;

  return (
    <Card gap={10} onPress={() => navigation.navigate('Doc', { docId: doc.id })}>
      <Row gap={12} align="flex-start">
        <Column fill gap={4}>
          <Text variant="rowTitle">{doc.title}</Text>
          <Text variant="detail" color="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        </Column>
        {coverPhotoId !== undefined && <MediaImage mediaId={coverPhotoId} style={styles.cover} />}
      </Row>
      {(doc.requires_ack || doc.media.length > 0) && (
        <Row wrap gap={6}>
          {isPending && <Badge tone="error" label="Нужно ознакомиться" />}
          {doc.requires_ack && !isPending && (
            <Badge tone="success" icon={CheckIcon} label="Ознакомлен" />
          )}
          {doc.video_ids.length > 0 && (
            <Badge icon={PlayIcon} label={`${doc.video_ids.length} видео`} />
          )}
          {photoIds.length > 0 && (
            <Badge tone="neutral" icon={ImagesIcon} label={`${photoIds.length} фото`} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: 64, height: 64, borderRadius: CORNER_RADII.tile },
});
