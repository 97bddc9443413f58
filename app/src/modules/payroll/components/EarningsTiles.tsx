import { KOPECKS_PER_ROUBLE } from '@domkrat/core/common/money';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useRows } from '../../../sync/useCache';
import { FigureTile, Row, Section } from '../../../ui';
import { calculateOwnEarnings } from '../model/ownEarnings';

/** A six-digit amount with kopecks does not fit a tile at 360 dp. */
function formatWholeRoubles(amount: number): string {
  return formatMoney(amount - (amount % KOPECKS_PER_ROUBLE));
}

/** What the signed-in employee earned today and this month, from the cache. */
export function EarningsTiles(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useRows('pay_entries');
  const { dayAmount, monthAmount } = useMemo(
    () => calculateOwnEarnings(entries, today),
    [entries, today],
  );

  function openMyPay(): void {
    navigation.navigate('MyPay');
  }

  return (
    <Section title="Мой заработок">
      <Row gap={10} align="stretch">
        <FigureTile label="Сегодня" value={formatWholeRoubles(dayAmount)} onPress={openMyPay} />
        <FigureTile label="За месяц" value={formatWholeRoubles(monthAmount)} onPress={openMyPay} />
      </Row>
    </Section>
  );
}
