import { buildRequest } from '@domkrat/core/api/buildRequest';
import { supplierEndpoints } from '@domkrat/core/suppliers/endpoints';
import type { SupplyLine } from '@domkrat/core/suppliers/schemas';
import { MagicWandIcon } from 'phosphor-react-native/src/icons/MagicWand';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { Button } from '../../../ui';

/** `addLines` returns the number of lines that it added. */
export function ReorderButton({
  addLines,
}: {
  addLines: (lines: SupplyLine[]) => number;
}): ReactNode {
  const { api } = useSession();
  const { runAction, isRunning } = useAsyncAction();

  async function addReorderLines(): Promise<void> {
    const lines = await runAction(() =>
      api.readData(buildRequest(supplierEndpoints.listReorderLines, {})),
    );
    if (lines && addLines(lines) === 0) {
      showToast('info', 'Добавлять нечего', 'Остальных товаров хватает, или они уже заказаны.');
    }
  }

  return (
    <Button
      label="Всё, что заканчивается"
      variant="outlined"
      icon={MagicWandIcon}
      isLoading={isRunning}
      onPress={addReorderLines}
    />
  );
}
