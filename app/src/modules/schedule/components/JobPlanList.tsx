import type { Slot } from '@domkrat/core/schedule/schemas';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { useJobFormatter } from '../hooks/useSlotFormatter';

interface Props {
  /** The slots of one job for each of several mechanics. */
  plans: Slot[][];
  onSelect: (slots: Slot[]) => unknown;
}

export function JobPlanList({ plans, onSelect }: Props): ReactNode {
  const formatJob = useJobFormatter();

  return (
    <ListCard>
      {plans.map((slots) => {
        const { timeText, resourceText } = formatJob(slots);
        return (
          <ListRow
            key={slots[0]?.mechanic_id}
            title={timeText}
            subtitle={resourceText}
            onPress={() => onSelect(slots)}
          />
        );
      })}
    </ListCard>
  );
}
