import type { EarlierPrice } from '@domkrat/core/catalogue/schemas';
import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { Card, Section, ValueRow } from '../../../ui';

export function EarlierPricesSection({ prices }: { prices: EarlierPrice[] }): ReactNode {
  const { time_zone } = useOrganisation();
  if (prices.length === 0) {
    return null;
  }

  return (
    <Section title="Прежние цены">
      <Card>
        {prices.map(({ price, replaced_at }, index) => (
          <ValueRow
            key={index}
            label={`до ${formatNumericDateTime(replaced_at, time_zone)}`}
            value={formatMoney(price)}
          />
        ))}
      </Card>
    </Section>
  );
}
