import { formatDate, SHORT_WEEKDAY_NAMES } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getWeekdayIndex, type LocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatSignedMoney } from '@domkrat/core/common/numberFormat';
import type { DailyTotals } from '@domkrat/core/finance/reportSchemas';
import { CASH_FLOW_LINES, getLineAmount } from '@domkrat/core/finance/totals';
import { useNavigation } from '@react-navigation/native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { Card, Icon, Row, Text } from '../../../ui';

export function CashFlowDayRow({ day, today }: { day: DailyTotals; today: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { date, cash_flow } = day;
  const details = CASH_FLOW_LINES.filter(({ field }) => day[field] !== 0).map(
    (line) => `${line.label}\u00A0${formatMoney(getLineAmount(day, line))}`,
  );

  return (
    <Card gap={2} onPress={() => navigation.navigate('CashFlowDay', { date })}>
      <Row gap={6}>
        <Text fill variant="rowTitle" color={details.length > 0 ? 'text' : 'secondary'}>
          {SHORT_WEEKDAY_NAMES[getWeekdayIndex(date)]}, {formatDate(date, today)}
        </Text>
        <Text variant="amount" color={cash_flow > 0 ? 'success' : 'text'}>
          {formatSignedMoney(cash_flow)}
        </Text>
        <Icon icon={CaretRightIcon} size={16} color="secondary" />
      </Row>
      {details.length > 0 && (
        <Text variant="detail" color="secondary">
          {joinDetails(details)}
        </Text>
      )}
    </Card>
  );
}
