import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { Item } from '@domkrat/core/stock/schemas';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { requestConfirmation } from '../../../stores/confirmationStore';
import type { MenuAction } from '../../../ui';
import { useUpdateItem } from './useItemWrites';

function confirmArchiving({ qty, unit }: Item): Promise<boolean> {
  const stockText = qty === 0 ? '' : `На складе числится ${formatQuantity(qty, unit)}. `;

  return requestConfirmation({
    title: 'Убрать товар в архив?',
    message: `${stockText}Товар исчезнет из поиска, а его история сохранится.`,
    confirmLabel: 'Убрать в архив',
  });
}

export function useItemArchiveAction(item: Item): MenuAction {
  const updateItem = useUpdateItem();

  return buildArchiveAction(item, async (patch) => {
    if (item.archived || (await confirmArchiving(item))) {
      await updateItem(patch);
    }
  });
}
