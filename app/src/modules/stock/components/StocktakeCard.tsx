import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { StocktakeSummary } from '@domkrat/core/stock/stocktakeSchemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRow } from '../../../sync/useCache';
import { Badge, Card, Column, Row, Text } from '../../../ui';
import { formatItemCount } from '../model/stockLabels';

function formatTotal(itemCount: number, amount: number | undefined): string {
  return amount ? formatMoney(amount) : formatItemCount(itemCount);
}

export function StocktakeCard({ stocktake }: { stocktake: StocktakeSummary }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const author = useRow('employees', stocktake.created_by);
  const { shortage_count, shortage_amount, surplus_count, surplus_amount } = stocktake;

  return (
    <Card onPress={() => navigation.navigate('Stocktake', { stocktakeId: stocktake.id })}>
      <Column gap={2}>
        <Row>
          <Text fill variant="rowTitle">
            Инвентаризация № {stocktake.number}
          </Text>
          <Text variant="detail" color="secondary">
            {formatItemCount(stocktake.line_count)}
          </Text>
        </Row>
        <Text variant="detail" color="secondary">
          {joinDetails([formatDateTime(stocktake.created_at), author?.name])}
        </Text>
      </Column>
      <Row wrap gap={6}>
        {shortage_count > 0 && (
          <Badge tone="error" label={`Недостача ${formatTotal(shortage_count, shortage_amount)}`} />
        )}
        {surplus_count > 0 && (
          <Badge tone="warning" label={`Излишки ${formatTotal(surplus_count, surplus_amount)}`} />
        )}
        {shortage_count + surplus_count === 0 && <Badge tone="success" label="Без расхождений" />}
      </Row>
    </Card>
  );
}
