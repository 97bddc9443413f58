import { formatAmount, formatMoney } from '@domkrat/core/common/numberFormat';
import { suggestCashAmounts } from '@domkrat/core/payments/tenders';
import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook } from '../../../../theme';
import { ChipGroup, Row, Text } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';

export function ChangeBanner({ amount }: { amount: number }): ReactNode {
  const styles = useStyles();

  return (
    <Row accessible aria-label={`Сдача: ${formatMoney(amount)}`} style={styles.banner}>
      <Text fill color="success">
        Сдача
      </Text>
      <Text variant="title" color="success">
        {formatMoney(amount)}
      </Text>
    </Row>
  );
}

/** Quick values for the received cash, and the change that follows from it. */
export function CashChange({ form }: { form: PaymentForm }): ReactNode {
  const { cashAmount, changeAmount } = form.preview;
  const options = [
    { value: null, label: 'Без сдачи' },
    ...suggestCashAmounts(cashAmount).map((value) => ({ value, label: formatAmount(value) })),
  ];

  return (
    <>
      <ChipGroup
        layout="wrap"
        options={options}
        value={form.values.cash_received}
        onChange={(cash_received) => form.changeValues({ cash_received })}
      />
      {changeAmount > 0 && <ChangeBanner amount={changeAmount} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: 54,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADII.card,
    backgroundColor: colors.successTint,
  },
}));
