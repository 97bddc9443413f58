import { formatTime } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate, type LocalDate } from '@domkrat/core/common/localTime';
import { formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { CashFlowEntry } from '@domkrat/core/finance/reportSchemas';
import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CashRegisterIcon } from 'phosphor-react-native/src/icons/CashRegister';
import { CoinsIcon } from 'phosphor-react-native/src/icons/Coins';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useHasPermission, useOrganisation } from '../../../sync/useCache';
import { ListCard, ListRow, type IconComponent, type PressHandler } from '../../../ui';
import { describeCashFlowEntry } from '../model/cashFlowLabels';

const SOURCE_ICONS: Record<CashFlowEntry['source'], IconComponent> = {
  order: WrenchIcon,
  bank_transfer: BankIcon,
  expense: ReceiptIcon,
  supplier: TruckIcon,
  payout: HandCoinsIcon,
  shift: CashRegisterIcon,
};

interface Props {
  entry: CashFlowEntry;
  date: LocalDate;
  onOpenExpense: (expenseId: string) => void;
}

export function CashFlowEntryRow({ entry, date, onOpenExpense }: Props): ReactNode {
  const navigation = useNavigation();
  const { time_zone } = useOrganisation();
  const canOpenSupplier = useHasPermission('suppliers.manage');

  /** Returns undefined when the source is unknown or the employee may not open it. */
  function getPressHandler(): PressHandler | undefined {
    switch (entry.source) {
      case 'order':
        return () => navigation.navigate('Order', { orderId: entry.order_id });
      case 'bank_transfer':
        return () => navigation.navigate('BankTransfer', { transferId: entry.id });
      case 'expense':
        return () => onOpenExpense(entry.expense_id);
      case 'supplier':
        return canOpenSupplier
          ? () => navigation.navigate('SupplierEntry', { entryId: entry.id })
          : undefined;
      case 'payout': {
        const { recipient, period } = entry;
        return (
          recipient &&
          (() => navigation.navigate('EmployeePay', { employeeId: recipient.id, period }))
        );
      }
      case 'shift':
        return () => navigation.navigate('Shift', { shiftId: entry.id });
      default:
        return undefined;
    }
  }

  const { title, details } = describeCashFlowEntry(entry);
  const isBackdated = getLocalDate(entry.created_at, time_zone) !== date;
  const isInflow = entry.amount > 0;

  return (
    <ListCard>
      <ListRow
        icon={getEnumEntry(SOURCE_ICONS, entry.source, CoinsIcon)}
        iconTone={isInflow ? 'success' : 'neutral'}
        title={title}
        subtitle={joinDetails([
          isBackdated ? null : formatTime(entry.created_at, time_zone),
          details,
        ])}
        value={formatSignedMoney(entry.amount)}
        valueColor={isInflow ? 'success' : 'text'}
        onPress={getPressHandler()}
      />
    </ListCard>
  );
}
