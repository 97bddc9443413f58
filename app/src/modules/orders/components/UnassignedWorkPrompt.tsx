import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import type { ReactNode } from 'react';
import { formatShortName } from '../../../common/formatShortName';
import { ChipGroup, Notice } from '../../../ui';
import { useActiveMechanics } from '../../employees/hooks/useActiveMechanics';
import { useUnassignedWork } from '../hooks/useUnassignedWork';

const MAX_NAME_COUNT = 2;

function formatLineNames(lines: readonly OrderLine[]): string {
  const names = lines
    .slice(0, MAX_NAME_COUNT)
    .map(({ name }) => name)
    .join(', ');

  return lines.length > MAX_NAME_COUNT ? `${names} и ещё ${lines.length - MAX_NAME_COUNT}` : names;
}

/** Asks who did the work if the handover would accrue pay to nobody. It does not block the handover. */
export function UnassignedWorkPrompt({ order }: { order: WorkOrder }): ReactNode {
  const mechanics = useActiveMechanics();
  const { lines, assignMechanic } = useUnassignedWork(order);
  if (lines.length === 0 || mechanics.length === 0) {
    return null;
  }

  const mechanicId = lines[0]?.mechanic_id;
  const allNames = mechanics.map(({ name }) => name);
  const outcome = mechanicId
    ? 'Процент начислится при выдаче.'
    : 'Без механика процент не начислится.';

  return (
    <Notice
      tone={mechanicId ? 'success' : 'warning'}
      icon={WrenchIcon}
      title="Кто выполнил работу?"
      message={`${formatLineNames(lines)}.\n${outcome}`}
    >
      <ChipGroup
        layout="wrap"
        options={mechanics.map(({ id, name }) => ({
          value: id,
          label: formatShortName(name, allNames),
        }))}
        value={mechanicId}
        onChange={(id) => void assignMechanic(id)}
      />
    </Notice>
  );
}
