import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../sync/useCache';
import {
  Badge,
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  ScrollContent,
  Section,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import type { Merge } from '../hooks/useMerge';
import { listMovedRowCounts, type MergeSummary, type SummaryRow } from '../model/mergeSummary';

export interface RecordDescription {
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

interface Props {
  target: RecordDescription;
  source: RecordDescription;
  summary: MergeSummary;
  /** A rule of the merge that the summary does not show. */
  note: string;
  merge: Merge;
  onSwap: () => void;
}

function MovedValuesCard({ rows }: { rows: SummaryRow[] }): ReactNode {
  return (
    <Card>
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {rows.length === 0 && <Text color="secondary">В дубле нет истории и новых данных.</Text>}
    </Card>
  );
}

/** Shows which record remains, what moves to it and what is lost, before the merge is sent. */
export function MergeReview({ target, source, summary, note, merge, onSwap }: Props): ReactNode {
  const isOnline = useIsOnline();
  const { preview, submitMerge, isSending } = merge;

  return (
    <StackScreen
      title="Объединение"
      footer={
        <Button
          label="Объединить"
          size="large"
          isDisabled={!isOnline || !preview.data}
          isLoading={isSending}
          onPress={submitMerge}
        />
      }
    >
      <ScrollContent>
        {!isOnline && <Notice tone="warning" message="Чтобы объединить карточки, нужна связь." />}
        <ListCard>
          <ListRow
            {...target}
            trailing={
              <>
                {target.trailing}
                <Badge tone="success" label="Останется" />
              </>
            }
          />
          <ListRow
            {...source}
            trailing={
              <>
                {source.trailing}
                <Badge tone="error" label="Удалится" />
              </>
            }
          />
        </ListCard>
        <Button
          label="Поменять местами"
          variant="outlined"
          size="small"
          icon={ArrowsDownUpIcon}
          isDisabled={isSending}
          onPress={onSwap}
        />
        <Section title="Перейдёт из дубля">
          <QueryContent query={preview}>
            {(data) => (
              <MovedValuesCard rows={[...listMovedRowCounts(data), ...summary.movedValues]} />
            )}
          </QueryContent>
        </Section>
        {summary.lostValues.length > 0 && (
          <Notice tone="warning" title="Эти данные дубля не сохранятся">
            {summary.lostValues.map((row) => (
              <ValueRow key={row.label} {...row} />
            ))}
          </Notice>
        )}
        <Text variant="detail" color="secondary">
          {note}
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
