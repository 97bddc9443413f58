import type { Employee } from '@domkrat/core/employees/schemas';
import type { PayEntry } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { useMemo, useState, type ReactNode } from 'react';
import { QueryContent, StateMessage, Text, VirtualList } from '../../../ui';
import { useCompletePayslip, usePayslip } from '../hooks/usePayslip';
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
  const query = usePayslip(employee.id, period);
  const [expandedPeriod, setExpandedPeriod] = useState<string | null>(null);
  const isExpanded = expandedPeriod === period;
  const completeQuery = useCompletePayslip(employee.id, period, isExpanded);
  const payslip = (isExpanded && completeQuery.data) || query.data;
  const [selectedEntryId, setSelectedEntryId] = useState<string | null>(null);

  // A reversal has no row of its own: the entry that it reverses is struck out.
  const entries = useMemo(
    () => payslip?.entries.filter((entry) => entry.reversed_entry_id === null) ?? [],
    [payslip],
  );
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
        onEndReached={() => payslip?.has_more_entries && setExpandedPeriod(period)}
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
            {payslip && (
              <PayBalanceCards
                employee={employee}
                payBalance={payslip}
                onSelectPeriod={onPeriodChange}
              />
            )}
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
