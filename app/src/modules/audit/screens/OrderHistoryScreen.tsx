import type { AuditEntry } from '@domkrat/core/audit/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow, useSyncState } from '../../../sync/useCache';
import { Card, PagedList, StackScreen, StateMessage, Text } from '../../../ui';
import { formatOrderTitle } from '../../orders/model/orderLabels';
import { useActionDescriptions } from '../hooks/useActionDescriptions';
import { useOrderAuditEntries } from '../hooks/useOrderAuditEntries';
import { describeAuditEntry } from '../model/describeAuditEntry';
import { getAuthorName } from '../model/getAuthorName';

function HistoryCard({ entry }: { entry: AuditEntry }): ReactNode {
  const tables = useSyncState((state) => state.tables);
  const formatDateTime = useDateTimeFormatter();
  const { title, values } = describeAuditEntry(entry, useActionDescriptions(), tables);

  return (
    <Card gap={4}>
      <Text variant="rowTitle">{title}</Text>
      {values.length > 0 && <Text>{values.join('\n')}</Text>}
      <Text variant="detail" color="secondary">
        {joinDetails([getAuthorName(entry, tables), formatDateTime(entry.at)])}
      </Text>
    </Card>
  );
}

export function OrderHistoryScreen(): ReactNode {
  const { orderId } = useRouteParams('OrderHistory');
  const order = useRow('work_orders', orderId);
  const list = useOrderAuditEntries(orderId);

  return (
    <StackScreen title="История изменений" subtitle={order && formatOrderTitle(order)}>
      <PagedList
        list={list}
        renderRow={(entry) => <HistoryCard entry={entry} />}
        emptyState={
          <StateMessage
            icon={ClockCounterClockwiseIcon}
            title="Истории пока нет"
            hint="Она появится, когда заказ будет отправлен."
          />
        }
      />
    </StackScreen>
  );
}
