import type { Item } from '@domkrat/core/stock/schemas';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import { useUpdateItem } from '../hooks/useItemWrites';

interface Props {
  item: Item;
  onRestored: (item: Item) => void;
}

export function ArchivedItemNotice({ item, onRestored }: Props): ReactNode {
  const canEdit = useHasPermission('stock.edit');
  const updateItem = useUpdateItem();

  async function restoreItem(): Promise<void> {
    const patch = {
      id: item.id,
      changed_fields: { archived: false },
      base_revision: item.revision,
    };
    if (await updateItem(patch)) {
      onRestored({ ...item, archived: false });
    }
  }

  return (
    <Notice
      tone="warning"
      icon={ArchiveIcon}
      title="Товар в архиве"
      message={
        canEdit ? item.name : `${item.name}. Попросите администратора вернуть его из архива.`
      }
    >
      {canEdit && <Button label="Вернуть из архива" size="small" onPress={restoreItem} />}
    </Notice>
  );
}
