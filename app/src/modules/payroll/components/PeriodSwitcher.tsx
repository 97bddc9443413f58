import { formatMonth } from '@domkrat/core/common/dateFormat';
import { addPeriods, getPayPeriod } from '@domkrat/core/payroll/payPeriods';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { IconButton, Row, Text } from '../../../ui';

interface Props {
  period: string;
  onChange: (period: string) => void;
}

export function PeriodSwitcher({ period, onChange }: Props): ReactNode {
  const currentPeriod = getPayPeriod(useToday());

  return (
    <Row>
      <IconButton
        icon={CaretLeftIcon}
        label="Предыдущий месяц"
        onPress={() => onChange(addPeriods(period, -1))}
      />
      <Text fill variant="heading" align="center">
        {formatMonth(period)}
      </Text>
      <IconButton
        icon={CaretRightIcon}
        label="Следующий месяц"
        isDisabled={period >= currentPeriod}
        onPress={() => onChange(addPeriods(period, 1))}
      />
    </Row>
  );
}
