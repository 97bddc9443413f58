import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import type { UnknownCostLine } from '@domkrat/core/finance/unknownCostSchemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../../common/useNow';
import { PagedList, StateMessage } from '../../../../ui';
import { LineCostSheet } from '../../../orders/components/LineCostSheet';
import { useCanSetLineCost } from '../../../orders/hooks/useLineCosts';
import { useUnknownCostLineList } from '../../hooks/useUnknownCostQueries';
import { UnknownCostCard } from './UnknownCostCard';

export function UnknownCostLineList({ range }: { range: DateRange }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const canEnterCost = useCanSetLineCost();
  const list = useUnknownCostLineList(range);
  const [editedLine, setEditedLine] = useState<UnknownCostLine | null>(null);

  return (
    <>
      <PagedList
        list={list}
        renderRow={(line) => (
          <UnknownCostCard
            name={line.name}
            details={joinDetails([
              `${formatQuantity(line.qty, line.unit)} на ${formatMoney(line.total)}`,
              line.closed_at && formatDateTime(line.closed_at),
            ])}
            openLabel={`Заказ №\u00A0${line.order_number}`}
            onOpen={() => navigation.navigate('Order', { orderId: line.order_id })}
            onEnterCost={canEnterCost ? () => setEditedLine(line) : undefined}
          />
        )}
        emptyState={
          <StateMessage
            icon={CheckCircleIcon}
            title="Все цены указаны"
            hint="У каждой запчасти, проданной за этот период, есть закупочная цена."
          />
        }
      />
      {editedLine && <LineCostSheet line={editedLine} onClose={() => setEditedLine(null)} />}
    </>
  );
}
