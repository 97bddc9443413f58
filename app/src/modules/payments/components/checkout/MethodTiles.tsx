import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { ClockCountdownIcon } from 'phosphor-react-native/src/icons/ClockCountdown';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { MoneyIcon } from 'phosphor-react-native/src/icons/Money';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { WalletIcon } from 'phosphor-react-native/src/icons/Wallet';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CORNER_RADII, createStylesHook } from '../../../../theme';
import { Icon, PressableView, Row, Text, type IconComponent } from '../../../../ui';
import { PAYMENT_CHOICE_LABELS, type PaymentChoice } from '../../model/paymentLabels';

/** Fits the longest label at the default font scale. Larger text wraps the tiles. */
const MIN_TILE_WIDTH = 74;

/** A method without an entry gets `WalletIcon`. */
export const METHOD_ICONS: Partial<Record<PaymentChoice, IconComponent>> = {
  cash: MoneyIcon,
  card: CreditCardIcon,
  fps: QrCodeIcon,
  bank_transfer: BankIcon,
  deferral: ClockCountdownIcon,
  instalment: CalendarDotsIcon,
};

interface Props<Method> {
  methods: readonly Method[];
  value: Method | null | undefined;
  onChange: (method: Method) => void;
}

export function MethodTiles<Method extends PaymentChoice>({
  methods,
  value,
  onChange,
}: Props<Method>): ReactNode {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const flexBasis = methods.length > 4 ? '30%' : minWidth;

  return (
    <Row wrap role="radiogroup" aria-label="Способ оплаты" align="stretch">
      {methods.map((method) => {
        const isSelected = method === value;
        const color = isSelected ? 'onBrand' : 'text';

        return (
          <PressableView
            key={method}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(method)}
            style={[styles.tile, { flexBasis, minWidth }, isSelected && styles.selectedTile]}
          >
            <Icon
              icon={METHOD_ICONS[method] ?? WalletIcon}
              size={26}
              weight="light"
              color={color}
            />
            <Text variant="chip" color={color}>
              {PAYMENT_CHOICE_LABELS[method]}
            </Text>
          </PressableView>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 2,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedTile: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
