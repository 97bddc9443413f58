import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { NewLine } from '@domkrat/core/orders/inputSchemas';
import type { LineKind } from '@domkrat/core/orders/schemas';
import { calculateOfferTotal, type Offer } from '@domkrat/core/recommendations/schemas';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { usePickerEntries } from '../../catalogue/hooks/usePickerEntries';
import { StockBadge } from '../../stock/components/StockBadge';

const MAX_SUGGESTION_COUNT = 3;

interface Props {
  kind: LineKind;
  query: string;
  onSelect: (offer: Offer) => void;
}

function convertToOffer({
  kind,
  name,
  qty,
  price,
  unit = 'piece',
  item_id = null,
  service_id = null,
}: NewLine): Offer {
  return { kind, name, qty, price, unit, item_id, service_id };
}

/** Lists the services or items that match `query`. Packages of several lines are left out. */
export function OfferSuggestions({ kind, query, onSelect }: Props): ReactNode {
  const { entries } = usePickerEntries({ kind, query, vehicleId: undefined });
  const suggestions = entries
    .filter((entry) => entry.lines.length === 1)
    .slice(0, MAX_SUGGESTION_COUNT)
    .flatMap((entry) => entry.lines.map((line) => ({ entry, offer: convertToOffer(line) })));
  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {suggestions.map(({ entry, offer }) => (
        <ListRow
          key={entry.id}
          title={offer.name}
          subtitle={entry.detail}
          value={formatMoney(calculateOfferTotal(offer))}
          trailing={entry.item && <StockBadge item={entry.item} />}
          onPress={() => onSelect(offer)}
        />
      ))}
    </ListCard>
  );
}
