import { formatNumber } from '@domkrat/core/common/numberFormat';
import { useState, type ReactNode } from 'react';
import { Chip, Column, NumberField, Row, Text } from '../../../../ui';
import type { PaymentForm } from '../../hooks/usePaymentForm';
import { changePoints } from '../../model/paymentFormValues';

/** One tap spends every available point and reveals the field for another number. */
export function PointsField({ form }: { form: PaymentForm }): ReactNode {
  const { state, values, errors, changeValues } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  const hint = `Доступно ${formatNumber(state.spendablePoints)}`;

  function setPoints(points: number | null): void {
    setIsExpanded(true);
    changeValues(changePoints(state, values, points));
  }

  if (isExpanded) {
    return (
      <NumberField
        label="Списать баллы"
        inputMode="numeric"
        suffix={`из ${formatNumber(state.spendablePoints)}`}
        value={values.points_spent}
        error={errors?.points_spent?.message}
        onChange={setPoints}
      />
    );
  }

  return (
    state.spendablePoints > 0 && (
      <Row>
        <Column fill>
          <Text>Списать баллы</Text>
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        </Column>
        <Chip label="Списать" onPress={() => setPoints(state.spendablePoints)} />
      </Row>
    )
  );
}
