import type { Employee } from '@domkrat/core/employees/schemas';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useState, type ReactNode } from 'react';
import { QueryContent, StateMessage, Text, VirtualList } from '../../../ui';
import { usePayslipEntries } from '../hooks/usePayslipEntries';
import { PayBalanceCards } from './PayBalanceCards';
import { PayEntryRow } from './PayEntryRow';
import { PayEntrySheet } from './PayEntrySheet';
import { PeriodSwitcher } from './PeriodSwitcher';

interface Props {
  employee: Employee;
  period: string;
  onPeriodChange: (period: string) => void;
  header?: ReactNode;
}

/** One employee's balance and entries for a period. */
export function PayslipList({ employee, period, onPeriodChange, header }: Props): ReactNode {
  const navigation = useNavigation();
  const { query, completeQuery, payslip, entries, loadAllEntries } = usePayslipEntries(
    employee.id,
    period,
  );
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);

  const selectedEntry = entries.find((entry) => entry.id === selectedEntryId);

  function openEntry(entry: PayEntry): void {
    if (entry.order_id) {
      navigation.navigate('Order', { orderId: entry.order_id });
    } else {
      setSelectedEntryId(entry.id);
    }
  }

  return (
    <>
      <VirtualList
        rows={entries}
        onEndReached={loadAllEntries}
        footer={
          payslip?.has_more_entries && (
            <QueryContent query={completeQuery}>{() => null}</QueryContent>
          )
        }
        renderRow={(entry) => <PayEntryRow entry={entry} onPress={() => openEntry(entry)} />}
        header={
          <>
            {header}
            <PeriodSwitcher period={period} onChange={onPeriodChange} />
            {payslip && <PayBalanceCards employee={employee} payBalance={payslip} />}
            {entries.length > 0 && (
              <Text variant="label" color="secondary" role="heading">
                Начисления и выплаты
              </Text>
            )}
          </>
        }
        emptyState={
          <QueryContent query={query}>
            {() => (
              <StateMessage
                icon={WalletIcon}
                title="За этот месяц записей нет"
                hint="Процент с работ начисляется, когда автомобиль выдан."
              />
            )}
          </QueryContent>
        }
      />
      {selectedEntry && (
        <PayEntrySheet entry={selectedEntry} onClose={() => setSelectedEntryId(null)} />
      )}
    </>
  );
}
