import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { dateRangeSchema, formatDateRange, getRangeToDate } from '@domkrat/core/finance/dateRanges';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useDateTimeFormatter, useToday } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission } from '../../../sync/useCache';
import { ListCard, ListRow, PagedList, StackScreen, StateMessage, Text } from '../../../ui';
import { useUnassignedLineList } from '../hooks/useUnassignedLines';

export function UnassignedLinesScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const formatDateTime = useDateTimeFormatter();
  const canReassign = useHasPermission('payroll.manage');
  const routeParams = useRouteParams('UnassignedLines');
  const range = dateRangeSchema.safeParse(routeParams).data ?? getRangeToDate('month', today);
  const list = useUnassignedLineList(range);

  const advice = canReassign
    ? 'Откройте заказ и укажите механика.'
    : 'Механика может указать тот, кто ведёт зарплату.';

  return (
    <StackScreen title="Без механика" subtitle={formatDateRange(range, today)}>
      <PagedList
        list={list}
        header={
          !!list.rows?.length && (
            <Text color="secondary">За эти позиции процент никому не начислен. {advice}</Text>
          )
        }
        renderRow={(line) => (
          <ListCard>
            <ListRow
              title={line.name}
              subtitle={joinDetails([
                `Заказ №\u00A0${line.order_number}`,
                line.closed_at && formatDateTime(line.closed_at),
                line.kind === 'goods' && 'товар по акции',
              ])}
              value={formatMoney(line.total)}
              onPress={() => navigation.navigate('Order', { orderId: line.order_id })}
            />
          </ListCard>
        )}
        emptyState={
          <StateMessage
            icon={CheckCircleIcon}
            title="Механик указан везде"
            hint="У каждой работы, выданной за этот период, есть исполнитель."
          />
        }
      />
    </StackScreen>
  );
}
