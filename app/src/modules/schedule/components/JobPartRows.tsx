import type { Slot } from '@domkrat/core/schedule/schemas';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';
import { Badge, ListRow } from '../../../ui';
import { useSlotFormatter } from '../hooks/useSlotFormatter';

export function JobPartRows({ slots }: { slots: readonly Slot[] }): ReactNode {
  const formatSlot = useSlotFormatter();

  return slots.map((slot, index) => {
    const { timeText, resourceText } = formatSlot(slot);

    return (
      <ListRow
        key={slot.start + slot.mechanic_id}
        icon={ClockIcon}
        title={timeText}
        subtitle={resourceText}
        trailing={
          slots.length > 1 && <Badge label={`${index + 1} из ${slots.length}`} tone="neutral" />
        }
      />
    );
  });
}
