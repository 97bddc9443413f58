import { formatMoney, formatNumber, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { TopSale, TopSalesQuery } from '@domkrat/core/finance/analyticsSchemas';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card, ListCard, ListRow, QueryContent, Section, Text } from '../../../../ui';
import { useTopSalesQuery } from '../../hooks/useReportQueries';

interface Props {
  title: string;
  kind: TopSalesQuery['kind'];
  range: DateRange;
}

function describeSale({ qty, unit, amount, margin = amount }: TopSale): string {
  const qtyText = unit ? formatQuantity(qty, unit) : formatNumber(qty);
  return margin === amount ? `Продано: ${qtyText}` : `${qtyText} на ${formatMoney(amount)}`;
}

export function TopSalesSection({ title, kind, range }: Props): ReactNode {
  const navigation = useNavigation();
  const query = useTopSalesQuery({ ...range, kind });

  function renderSale(sale: TopSale): ReactNode {
    const itemId = kind === 'goods' ? sale.catalogue_id : null;

    return (
      <ListRow
        key={sale.catalogue_id ?? sale.name}
        title={sale.name}
        subtitle={describeSale(sale)}
        value={formatMoney(sale.margin ?? sale.amount)}
        onPress={itemId ? () => navigation.navigate('ItemCard', { itemId }) : undefined}
      />
    );
  }

  return (
    <Section title={title}>
      <QueryContent query={query}>
        {(sales) =>
          sales.length > 0 ? (
            <ListCard>{sales.map(renderSale)}</ListCard>
          ) : (
            <Card>
              <Text color="secondary">За этот период продаж нет</Text>
            </Card>
          )
        }
      </QueryContent>
    </Section>
  );
}
