import { ACCOUNT_VIEW_PERMISSIONS, type ClientBalance } from '@domkrat/core/balances/schemas';
import type { Client } from '@domkrat/core/clients/schemas';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatDateRange } from '@domkrat/core/finance/dateRanges';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useHasPermission, useOrganisation } from '../../../sync/useCache';
import { Button, ListCard, ListRow, QueryContent, Section } from '../../../ui';
import {
  useAccountEntries,
  useClientBalance,
  useUninvoicedOrders,
} from '../hooks/useAccountQueries';
import { formatOrderCount } from '../model/accountLabels';
import { AccountEntryRow } from './AccountEntryRow';
import { AdvanceCard } from './AdvanceCard';
import { DispatcherLinkCard } from './DispatcherLinkCard';

const VISIBLE_ENTRY_COUNT = 5;

function UninvoicedOrdersCard({
  clientId,
  balance,
}: {
  clientId: string;
  balance: ClientBalance;
}): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { time_zone } = useOrganisation();
  const canManage = useHasPermission('invoices.manage');
  const orders = useUninvoicedOrders(clientId, balance).filter(({ status }) => status === 'closed');

  const dates = orders
    .map(({ closed_at, created_at }) => getLocalDate(closed_at ?? created_at, time_zone))
    .sort();
  const [start_date] = dates;
  return (
    start_date !== undefined && (
      <ListCard>
        <ListRow
          title={`Без счёта: ${formatOrderCount(orders.length)}`}
          subtitle={formatDateRange({ start_date, end_date: dates.at(-1) ?? start_date }, today)}
          value={formatMoney(sumBy(orders, (order) => order.amount_due))}
          onPress={canManage ? () => navigation.navigate('NewInvoice', { clientId }) : undefined}
        />
      </ListCard>
    )
  );
}

function RecentEntriesSection({ clientId }: { clientId: string }): ReactNode {
  const navigation = useNavigation();
  const list = useAccountEntries(clientId);

  return (
    <Section
      title="Счета и оплаты"
      action={
        <Button
          label="Акт сверки"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('Reconciliation', { clientId })}
        />
      }
    >
      <QueryContent query={{ ...list, data: list.rows }}>
        {(entries) => (
          <ListCard>
            {entries.slice(0, VISIBLE_ENTRY_COUNT).map((entry) => (
              <AccountEntryRow key={entry.id} entry={entry} />
            ))}
            {entries.length === 0 && (
              <ListRow title="Счетов и переводов пока нет" titleColor="secondary" />
            )}
            {entries.length > VISIBLE_ENTRY_COUNT && (
              <ListRow
                title="Все счета и оплаты"
                titleColor="brandText"
                onPress={() => navigation.navigate('ClientAccount', { clientId })}
              />
            )}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}

/** A company's uninvoiced orders, invoices, transfers and dispatcher link. */
export function AccountSection({ client }: { client: Client }): ReactNode {
  const balance = useClientBalance(client.id).data;
  const canView = useHasPermission(ACCOUNT_VIEW_PERMISSIONS);
  const canManage = useHasPermission('invoices.manage');

  return (
    <>
      <AdvanceCard client={client} />
      {balance && <UninvoicedOrdersCard clientId={client.id} balance={balance} />}
      {canView && <RecentEntriesSection clientId={client.id} />}
      {canManage && <DispatcherLinkCard clientId={client.id} />}
    </>
  );
}
