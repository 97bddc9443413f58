import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { CashCollection } from '@domkrat/core/shifts/schemas';
import type { ShiftWithAmounts } from '@domkrat/core/shifts/shiftAccess';
import { compact } from 'es-toolkit';
import { ArrowDownLeftIcon } from 'phosphor-react-native/src/icons/ArrowDownLeft';
import { ArrowUpRightIcon } from 'phosphor-react-native/src/icons/ArrowUpRight';
import { useState, type ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission, useTable } from '../../../sync/useCache';
import { ListCard, ListRow, Section } from '../../../ui';
import { appendAuthor, getCashCollectionTitle } from '../shiftLabels';
import { CashTransferSheet, type CashTransferDraft } from './CashTransferSheet';

/** Returns null for a movement that is reversed only with its payout, supplier payment or expense. */
function buildOppositeTransfer({ kind, amount }: CashCollection): CashTransferDraft | null {
  if (kind === 'collection') return { kind: 'deposit', amount, comment: 'Отмена инкассации' };
  if (kind === 'deposit')
    return { kind: 'collection', amount: -amount, comment: 'Отмена внесения' };
  return null;
}

export function CashCollectionsSection({ shift }: { shift: ShiftWithAmounts }): ReactNode {
  const formatInstant = useDateTimeFormatter();
  const employees = useTable('employees');
  const canReverse = useHasPermission('till.operate') && shift.status === 'open';
  const [reversal, setReversal] = useState<CashTransferDraft | null>(null);

  function renderCollection(collection: CashCollection): ReactNode {
    const { id, amount, comment, created_by, at } = collection;
    const isInflow = amount < 0;
    const oppositeTransfer = canReverse && buildOppositeTransfer(collection);
    const origin = appendAuthor(formatInstant(at), employees.get(created_by));

    return (
      <ListRow
        key={id}
        icon={isInflow ? ArrowDownLeftIcon : ArrowUpRightIcon}
        iconTone={isInflow ? 'success' : 'neutral'}
        title={getCashCollectionTitle(collection)}
        subtitle={compact([comment, origin]).join('\n')}
        value={(isInflow ? '+' : '') + formatMoney(-amount)}
        onPress={oppositeTransfer ? () => setReversal(oppositeTransfer) : undefined}
      />
    );
  }

  return (
    <Section title="Движение наличных">
      <ListCard>{shift.collections.map(renderCollection)}</ListCard>
      {reversal && (
        <CashTransferSheet
          title={reversal.comment}
          shift={shift}
          draft={reversal}
          onClose={() => setReversal(null)}
        />
      )}
    </Section>
  );
}
