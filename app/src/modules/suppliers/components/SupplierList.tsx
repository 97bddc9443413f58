import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { buildSearchKey, createQueryMatcher } from '@domkrat/core/common/search';
import type { Supplier } from '@domkrat/core/suppliers/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { Badge, ListCard, ListRow, NoMatchMessage, SearchField, VirtualList } from '../../../ui';

const MIN_SEARCHABLE_COUNT = 6;

interface Props {
  suppliers: Supplier[];
  header?: ReactNode;
  emptyState: ReactNode;
}

function SupplierRow({ supplier: { id, name, phone, debt } }: { supplier: Supplier }): ReactNode {
  const navigation = useNavigation();
  const debtProps = debt !== 0 && {
    value: formatMoney(Math.abs(debt)),
    trailing:
      debt > 0 ? <Badge label="Долг" tone="warning" /> : <Badge label="Аванс" tone="success" />,
  };

  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={phone ? formatPhone(phone) : undefined}
        {...debtProps}
        onPress={() => navigation.navigate('SupplierCard', { supplierId: id })}
      />
    </ListCard>
  );
}

export function SupplierList({ suppliers, header, emptyState }: Props): ReactNode {
  const [query, setQuery] = useState('');
  const matchesQuery = createQueryMatcher(query);
  const rows = suppliers.filter(({ name, phone, tax_id }) =>
    matchesQuery(buildSearchKey([name, phone, tax_id])),
  );

  return (
    <VirtualList
      rows={sortByName(rows)}
      header={
        <>
          {header}
          {(suppliers.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              placeholder="Название, телефон или ИНН"
              value={query}
              onChange={setQuery}
            />
          )}
        </>
      }
      renderRow={(supplier) => <SupplierRow supplier={supplier} />}
      emptyState={suppliers.length > 0 ? <NoMatchMessage /> : emptyState}
    />
  );
}
