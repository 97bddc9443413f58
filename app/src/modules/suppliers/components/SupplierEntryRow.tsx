import { formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { SupplierEntry, SupplierEntryType } from '@domkrat/core/suppliers/schemas';
import {
  calculateDebtChange,
  isSupplierEntryReversible,
} from '@domkrat/core/suppliers/supplierRules';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { TruckIcon } from 'phosphor-react-native/src/icons/Truck';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import type { ReactNode } from 'react';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter } from '../../../common/useNow';
import type { Tone } from '../../../theme';
import { ListCard, ListRow, Text, type IconComponent } from '../../../ui';
import { describeDebt, getSupplierEntryTitle } from '../model/supplierLabels';

const ENTRY_ICONS: Record<SupplierEntryType, { icon: IconComponent; tone: Tone }> = {
  goods_receipt: { icon: PackageIcon, tone: 'brand' },
  return: { icon: ArrowUUpLeftIcon, tone: 'warning' },
  payment: { icon: WalletIcon, tone: 'success' },
  opening_debt: { icon: ClockCounterClockwiseIcon, tone: 'warning' },
};

const DEFAULT_ICON = { icon: TruckIcon, tone: 'neutral' } as const;

export function SupplierEntryRow({ entry }: { entry: SupplierEntry }): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { icon, tone } = getEnumEntry(ENTRY_ICONS, entry.type, DEFAULT_ICON);
  const isEffective = isSupplierEntryReversible(entry);

  const details = compact([
    entry.invoice_no && `Накладная №\u00A0${entry.invoice_no}`,
    entry.payment_source && getPaymentSourceLabel(entry.payment_source),
    entry.reversed_at && 'Запись отменена',
    formatDateTime(entry.at),
  ]);

  return (
    <ListCard>
      <ListRow
        icon={icon}
        iconTone={isEffective ? tone : 'neutral'}
        title={getSupplierEntryTitle(entry)}
        subtitle={details.join('\n')}
        value={formatSignedMoney(calculateDebtChange(entry))}
        valueColor={isEffective ? 'text' : 'secondary'}
        trailing={
          <Text variant="caption" color="secondary">
            {describeDebt(entry.debt_after)}
          </Text>
        }
        onPress={() => navigation.navigate('SupplierEntry', { entryId: entry.id })}
      />
    </ListCard>
  );
}
