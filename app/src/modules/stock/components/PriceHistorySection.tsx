import { formatMoney } from '@domkrat/core/common/numberFormat';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { Card, QueryContent, Section, Text, ValueRow } from '../../../ui';
import { usePriceChangesQuery } from '../hooks/useStockQueries';
import { PriceChart } from './PriceChart';

const LISTED_CHANGE_COUNT = 3;

export function PriceHistorySection({ itemId }: { itemId: string }): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const query = usePriceChangesQuery(itemId);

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
