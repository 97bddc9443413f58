import { formatSignedMoney } from '@domkrat/core/common/numberFormat';
import { isReversibleTransfer } from '@domkrat/core/shifts/cashTransfers';
import type { CashCollection } from '@domkrat/core/shifts/schemas';
import type { ShiftWithAmounts } from '@domkrat/core/shifts/shiftAccess';
import { compact } from 'es-toolkit';
import { ArrowDownLeftIcon } from 'phosphor-react-native/src/icons/ArrowDownLeft';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { ListCard, ListRow, Section } from '../../../ui';
import { appendAuthor, getCashCollectionTitle } from '../model/shiftLabels';
import { CashReversalSheet } from './CashReversalSheet';

export function CashCollectionsSection({ shift }: { shift: ShiftWithAmounts }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const employees = useTable('employees');
  const canReverse = useHasPermission('till.operate') && shift.status === 'open';
  const [selectedTransfer, setSelectedTransfer] = useState<CashCollection | null>(null);

  function renderCollection(collection: CashCollection): ReactNode {
    const { id, amount, comment, created_by, at } = collection;
    const isInflow = amount < 0;
    const isReversible = canReverse && isReversibleTransfer(collection, shift.collections);
    const origin = appendAuthor(formatInstant(at), employees.get(created_by));

    return (
      <ListRow
        key={id}
        icon={isInflow ? ArrowDownLeftIcon : ArrowUpRightIcon}
        iconTone={isInflow ? 'success' : 'neutral'}
        title={getCashCollectionTitle(collection)}
        subtitle={compact([comment, origin]).join('\n')}
        value={formatSignedMoney(-amount)}
        onPress={isReversible ? () => setSelectedTransfer(collection) : undefined}
      />
    );
  }

  return (
    <Section title="Движение наличных">
      <ListCard>{shift.collections.map(renderCollection)}</ListCard>
      {selectedTransfer && (
        <CashReversalSheet transfer={selectedTransfer} onClose={() => setSelectedTransfer(null)} />
      )}
    </Section>
  );
}
