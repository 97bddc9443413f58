import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import type { ReactNode } from 'react';
import { showToast } from '../../../stores/toastStore';
import { Button } from '../../../ui';
import { useReorderLines } from '../hooks/useReorderLines';

/** `addLines` returns the number of lines that it added. */
export function ReorderButton({
  addLines,
}: {
  addLines: (lines: SupplyLine[]) => number;
}): ReactNode {
  const { loadReorderLines, isLoading } = useReorderLines();

  async function addReorderLines(): Promise<void> {
    const lines = await loadReorderLines();
    if (lines && addLines(lines) === 0) {
      showToast('info', 'Добавлять нечего', 'Остальных товаров хватает, или они уже заказаны.');
    }
  }

  return (
    <Button
      label="Всё, что заканчивается"
      variant="outlined"
      icon={MagicWandIcon}
      isLoading={isLoading}
      onPress={addReorderLines}
    />
  );
}
