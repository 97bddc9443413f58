import type { ReactNode } from 'react';
import { Card, Section, Text } from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import type { DocFormValues } from '../model/docFormValues';
import { MarkdownView } from './markdown/MarkdownView';
import { VideoPlayer } from './VideoPlayer';

type Props = Pick<DocFormValues, 'title' | 'body' | 'photoIds' | 'videoIds'>;

/** A doc as its readers see it. The editor's preview shows the same. */
export function DocContent({ title, body, photoIds, videoIds }: Props): ReactNode {
  return (
    <>
      <Card gap={12}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <MarkdownView markdown={body} />
      </Card>
      {photoIds.length > 0 && (
        <Section title="Фото">
          <PhotoStrip photoIds={photoIds} />
        </Section>
      )}
      {videoIds.length > 0 && (
        <Section title="Видео">
          {videoIds.map((id) => (
            <VideoPlayer key={id} mediaId={id} />
          ))}
        </Section>
      )}
    </>
  );
}
