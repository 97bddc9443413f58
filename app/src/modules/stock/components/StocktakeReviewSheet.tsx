import { calculateStocktakeTotals } from '@domkrat/core/stock/stocktakeTotals';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { Button, Column, Notice, Sheet, Text } from '../../../ui';
import { usePostStocktake } from '../hooks/usePostStocktake';
import type { PostedCount } from '../model/draftCounts';
import { formatItemCount } from '../model/stockLabels';
import { StocktakeLineRow } from './StocktakeLineRow';
import { StocktakeTotalTiles } from './StocktakeTotalTiles';

const MAX_VISIBLE_COUNT = 50;

interface Props {
  lines: PostedCount[];
  onPosted: () => void;
  onClose: () => void;
}

export function StocktakeReviewSheet({ lines, onPosted, onClose }: Props): ReactNode {
  const items = useTable('items');
  const canViewCost = useHasPermission('cost.view');
  const { postStocktake, isPosting } = usePostStocktake(lines, onPosted);

  const differences = lines
    .filter((line) => line.difference_qty !== 0)
    .map((line) => ({ ...line, cost: items.get(line.item_id)?.cost }));
  const hiddenCount = differences.length - MAX_VISIBLE_COUNT;

  return (
    <Sheet
      title="Итоги пересчёта"
      onClose={onClose}
      footer={
        <Button
          label="Провести инвентаризацию"
          size="large"
          isLoading={isPosting}
          onPress={postStocktake}
        />
      }
    >
      <Text color="secondary">
        Посчитано: {formatItemCount(lines.length)}. Остатки остальных не изменятся.
      </Text>
      {differences.length === 0 ? (
        <Notice tone="success" icon={CheckCircleIcon} title="Расхождений нет" />
      ) : (
        <Column gap={10}>
          <StocktakeTotalTiles totals={calculateStocktakeTotals(differences, { canViewCost })} />
          {differences.slice(0, MAX_VISIBLE_COUNT).map((line) => (
            <StocktakeLineRow key={line.item_id} line={line} />
          ))}
        </Column>
      )}
      {hiddenCount > 0 && (
        <Text variant="detail" color="secondary" align="center">
          И ещё {formatItemCount(hiddenCount)} с расхождением
        </Text>
      )}
    </Sheet>
  );
}
