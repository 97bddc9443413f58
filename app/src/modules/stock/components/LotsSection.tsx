import { formatDate } from '@domkrat/core/common/dateFormat';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getLocalDate } from '@domkrat/core/common/localTime';
import { formatMoney, formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Unit } from '@domkrat/core/common/quantity';
import type { StockLot } from '@domkrat/core/stock/lots/schemas';
import type { Item } from '@domkrat/core/stock/schemas';
import type { ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { ListCard, ListRow, QueryContent, Section } from '../../../ui';
import { useOpenSourceDocument } from '../hooks/useOpenSourceDocument';
import { useLotsQuery } from '../hooks/useStockQueries';
import { formatLotTitle } from '../model/stockLabels';

function LotRow({ lot, unit }: { lot: StockLot; unit: Unit }): ReactNode {
  const { time_zone } = useOrganisation();
  const today = useToday();
  const openSourceDocument = useOpenSourceDocument(lot);
  const qtyText = formatQuantity(lot.remaining_qty, unit);

  return (
    <ListRow
      title={formatLotTitle(lot)}
      subtitle={joinDetails([
        lot.is_cost_unknown
          ? `${qtyText}, цена не указана`
          : `${qtyText} × ${formatMoney(lot.cost)}`,
        formatDate(getLocalDate(lot.at, time_zone), today),
      ])}
      value={lot.is_cost_unknown ? undefined : formatMoney(lot.remaining_value)}
      onPress={openSourceDocument}
    />
  );
}

export function LotsSection({ item }: { item: Item }): ReactNode {
  const query = useLotsQuery(item.id);
  if (query.data?.length === 0) {
    return null;
  }

  return (
    <Section title="Партии в порядке расхода">
      <QueryContent query={query}>
        {(lots) => (
          <ListCard>
            {lots.map((lot) => (
              <LotRow key={lot.id} lot={lot} unit={item.unit} />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Section>
  );
}
