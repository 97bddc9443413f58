import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { ImportEntityType } from '@domkrat/core/imports/fields';
import type { ImportResult, RecordChange, RowMessage } from '@domkrat/core/imports/schemas';
import { useState, type ReactNode } from 'react';
import { Card, ChipGroup, FigureTile, Row, Text, VirtualList } from '../../../ui';
import { describeRecordChange } from '../model/importLabels';

interface ResultGroup {
  label: string;
  count: number;
  entries: (RecordChange | RowMessage)[];
}

interface Props {
  entityType: ImportEntityType;
  result: ImportResult;
  header: ReactNode;
}

function listResultGroups(result: ImportResult): ResultGroup[] {
  const groups = [
    { label: 'Ошибки', count: result.rejected_count, entries: result.row_errors },
    { label: 'Новые', count: result.created_count, entries: result.created_records },
    { label: 'Изменения', count: result.updated_count, entries: result.updated_records },
    {
      label: `Замечания: ${formatNumber(result.notice_count)}`,
      count: result.notice_count,
      entries: result.row_notices,
    },
  ];
  return groups.filter(({ count }) => count > 0);
}

function ResultCounts({ result }: { result: ImportResult }): ReactNode {
  return (
    <>
      <Row gap={10} align="stretch">
        <FigureTile
          label="Новых"
          value={formatNumber(result.created_count)}
          valueColor={result.created_count > 0 ? 'success' : undefined}
        />
        <FigureTile label="С изменениями" value={formatNumber(result.updated_count)} />
      </Row>
      <Row gap={10} align="stretch">
        <FigureTile label="Без изменений" value={formatNumber(result.unchanged_count)} />
        <FigureTile
          label="С ошибками"
          value={formatNumber(result.rejected_count)}
          valueColor={result.rejected_count > 0 ? 'error' : undefined}
        />
      </Row>
    </>
  );
}

export function ResultList({ entityType, result, header }: Props): ReactNode {
  const groups = listResultGroups(result);
  const [groupIndex, setGroupIndex] = useState(0);
  const { entries = [], count = 0 } = groups[groupIndex] ?? {};

  return (
    <VirtualList
      rows={entries.map((entry, index) => ({ id: `${groupIndex}:${index}`, entry }))}
      header={
        <>
          {header}
          <ResultCounts result={result} />
          <ChipGroup
            layout="wrap"
            options={groups.map(({ label }, value) => ({ value, label }))}
            value={groupIndex}
            onChange={setGroupIndex}
          />
        </>
      }
      renderRow={({ entry }) => (
        <Card gap={2}>
          <Text variant="caption" color={'code' in entry ? 'error' : 'secondary'}>
            Строка {entry.row_number}
          </Text>
          {'message' in entry ? (
            <Text>{entry.message}</Text>
          ) : (
            <>
              <Text variant="rowTitle">{entry.name}</Text>
              <Text variant="detail" color="secondary" numberOfLines={12}>
                {describeRecordChange(entityType, entry)}
              </Text>
            </>
          )}
        </Card>
      )}
      footer={
        count > entries.length && (
          <Text variant="detail" color="secondary" align="center">
            Показаны первые {formatNumber(entries.length)} из {formatNumber(count)}
          </Text>
        )
      }
      emptyState={null}
    />
  );
}
