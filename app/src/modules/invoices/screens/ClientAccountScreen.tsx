import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { ScalesIcon } from 'phosphor-react-native/src/icons/Scales';
import { useState, type ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  ListCard,
  ListRow,
  MissingRecordScreen,
  PagedList,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { ClientBalanceSection } from '../../payments/components/ClientBalanceSection';
import { AccountEntryRow } from '../components/AccountEntryRow';
import { AdvanceCard } from '../components/AdvanceCard';
import { OpeningBalanceSheet } from '../components/OpeningBalanceSheet';
import { useAccountEntries } from '../hooks/useAccountQueries';

export function ClientAccountScreen(): ReactNode {
  const navigation = useNavigation();
  const params = useRouteParams('ClientAccount');
  const client = useRow('clients', params.clientId);
  const entries = useAccountEntries(params.clientId);
  const canManage = useHasPermission('invoices.manage');
  const canAdjust = useHasPermission('balances.adjust');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!client) {
    return <MissingRecordScreen title="Расчёты" />;
  }
  return (
    <StackScreen title="Расчёты" subtitle={client.name}>
      <PagedList
        list={entries}
        header={
          <>
            <ClientBalanceSection client={client} />
            <AdvanceCard client={client} />
            <ListCard>
              {canManage && (
                <ListRow
                  icon={FileTextIcon}
                  title="Выставить счёт"
                  onPress={() => navigation.navigate('NewInvoice', params)}
                />
              )}
              <ListRow
                icon={ScalesIcon}
                title="Акт сверки"
                onPress={() => navigation.navigate('Reconciliation', params)}
              />
              {canAdjust && (
                <ListRow
                  icon={ClockCounterClockwiseIcon}
                  title="Начальный остаток"
                  subtitle="Долг или аванс из прежнего учёта"
                  onPress={() => setIsSheetOpen(true)}
                />
              )}
            </ListCard>
          </>
        }
        renderRow={(entry) => (
          <ListCard>
            <AccountEntryRow entry={entry} />
          </ListCard>
        )}
        emptyState={
          <StateMessage
            icon={BankIcon}
            title="Счетов и переводов пока нет"
            hint="Оплаты в кассе видны в заказах и в акте сверки."
          />
        }
      />
      {isSheetOpen && (
        <OpeningBalanceSheet clientId={client.id} onClose={() => setIsSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
