import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { PriceChange } from '@domkrat/core/stock/schemas';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Card, QueryContent, Section, Text, ValueRow } from '../../../ui';
import { PriceChart } from './PriceChart';

const LISTED_CHANGE_COUNT = 3;

export function PriceHistorySection({ itemId }: { itemId: string }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const query = useServerQuery<PriceChange[]>(`/items/${itemId}/price-changes`);

  return (
    <Section title="История цены">
      <QueryContent query={query}>
        {(changes) =>
          changes.length > 1 ? (
            <Card>
              <PriceChart changes={changes} />
              {changes.slice(0, LISTED_CHANGE_COUNT).map(({ id, at, price }) => (
                <ValueRow
                  key={id}
                  label={upperFirst(formatDateTime(at))}
                  value={formatMoney(price)}
                />
              ))}
            </Card>
          ) : (
            <Text color="secondary">Цена ещё не менялась.</Text>
          )
        }
      </QueryContent>
    </Section>
  );
}
