import { formatDayAndMonth } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { PayEntry, PayEntryType } from '@domkrat/core/payroll/schemas';
import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getPaymentSourceLabel } from '../../../common/enumLabels';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme';
import {
  Badge,
  Card,
  Column,
  IconTile,
  Row,
  Text,
  type IconComponent,
  type PressHandler,
} from '../../../ui';
import { describePayEntryBasis, getPayEntryTitle } from '../model/payEntryTexts';
import { formatBalanceChange, getPayEntryStatus } from '../model/payLabels';

const TYPE_ICONS: Record<PayEntryType, { icon: IconComponent; tone: Tone }> = {
  accrual: { icon: WrenchIcon, tone: 'brand' },
  bonus: { icon: GiftIcon, tone: 'success' },
  fine: { icon: MinusCircleIcon, tone: 'error' },
  advance: { icon: HandCoinsIcon, tone: 'neutral' },
  salary: { icon: MoneyIcon, tone: 'neutral' },
};

const ACCRUAL_ICONS: Partial<Record<string, IconComponent>> = {
  promo: PercentIcon,
  turnover: UserIcon,
  base_pay: WalletIcon,
};

const DEFAULT_ICON = { icon: WalletIcon, tone: 'neutral' } as const;

export function PayEntryRow({
  entry,
  onPress,
}: {
  entry: PayEntry;
  onPress: PressHandler;
}): ReactNode {
  const { icon, tone } = getEnumEntry(TYPE_ICONS, entry.type, DEFAULT_ICON);
  const status = getPayEntryStatus(entry);
  const basis = describePayEntryBasis(entry);
  const source = entry.payment_source && getPaymentSourceLabel(entry.payment_source).toLowerCase();
  const isReversed = entry.reversed_at !== null;

  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        <IconTile icon={ACCRUAL_ICONS[entry.accrual_kind ?? ''] ?? icon} tone={tone} />
        <Column fill gap={2}>
          <Row align="flex-start">
            <Text fill variant="rowTitle" numberOfLines={2}>
              {getPayEntryTitle(entry)}
            </Text>
            <Text
              variant="amount"
              color={isReversed ? 'secondary' : 'text'}
              style={isReversed && styles.reversed}
            >
              {formatBalanceChange(entry)}
            </Text>
          </Row>
          {!!basis && (
            <Text variant="detail" color="secondary" numberOfLines={4}>
              {basis}
            </Text>
          )}
          <Row wrap gap={4} justify="space-between">
            <Text variant="detail" color="secondary">
              {joinDetails([formatDayAndMonth(entry.date), source])}
            </Text>
            {status && <Badge {...status} />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ reversed: { textDecorationLine: 'line-through' } });
