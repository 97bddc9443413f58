import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { ListCard, ListRow, QueryContent, Section } from '../../../ui';
import { useBalancesQuery } from '../hooks/useReportQueries';

export function BalancesSection(): ReactNode {
  const navigation = useNavigation();
  const canOpenSuppliers = useHasPermission('suppliers.manage');
  const query = useBalancesQuery();

  return (
    <Section title="На сегодня">
      <QueryContent query={query}>
        {({ client_debt, supplier_debt, stock_value }) => (
          <ListCard>
            <ListRow
              icon={ClockCountdownIcon}
              title="Долг клиентов"
              value={formatMoney(client_debt)}
              onPress={() => navigation.navigate('Debts')}
            />
            <ListRow
              icon={TruckIcon}
              title="Долг поставщикам"
              value={formatMoney(supplier_debt)}
              onPress={canOpenSuppliers ? () => navigation.navigate('Suppliers') : undefined}
            />
            <ListRow icon={PackageIcon} title="Стоимость склада" value={formatMoney(stock_value)} />
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
