import { formatMonth } from '@domkrat/core/common/dateFormat';
import { addMonths } from '@domkrat/core/common/localTime';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { IconButton, Row, Text } from '../../../ui';

interface Props {
  period: string;
  onChange: (period: string) => void;
}

function addPeriods(period: string, monthCount: number): string {
  return addMonths(`${period}-01`, monthCount).slice(0, 7);
}

export function PeriodSwitcher({ period, onChange }: Props): ReactNode {
  const currentPeriod = useToday().slice(0, 7);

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
