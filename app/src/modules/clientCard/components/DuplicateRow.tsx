import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';

export function DuplicateRow({
  description,
  onPress,
}: {
  description: string;
  onPress: () => void;
}): ReactNode {
  return (
    <ListCard>
      <ListRow
        icon={CopyIcon}
        iconTone="warning"
        title="Объединить с дублем?"
        subtitle={description}
        onPress={onPress}
      />
    </ListCard>
  );
}
