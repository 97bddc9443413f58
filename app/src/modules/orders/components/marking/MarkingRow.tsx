import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../../ui';
import { describeMarking, type MarkedEntry } from '../../model/markedLines';

/** The state of all codes of an order. Renders nothing without marked goods. */
export function MarkingRow({
  entries,
  onPress,
}: {
  entries: MarkedEntry[];
  onPress: () => void;
}): ReactNode {
  const { label, tone } = describeMarking(entries);

  return (
    entries.length > 0 && (
      <ListCard>
        <ListRow
          icon={QrCodeIcon}
          iconTone={tone}
          title="Коды маркировки"
          subtitle={label}
          onPress={onPress}
        />
      </ListCard>
    )
  );
}
