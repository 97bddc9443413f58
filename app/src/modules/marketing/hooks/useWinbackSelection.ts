import { MAX_CAMPAIGN_SIZE } from '@domkrat/core/marketing/winbackSchemas';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { formatRecipientCount } from '../model/winbackLabels';
import { buildGetWinbackSelectionRequest } from '../services/marketingRequests';

interface Selection {
  selectedIds: string[];
  isLoading: boolean;
  toggleClient: (id: string) => void;
  /** Includes the clients on pages that the list has not loaded. */
  selectAllClients: () => Promise<void>;
  clearSelection: () => void;
}

function showLimitToast(): void {
  showToast(
    'info',
    `За раз можно написать ${formatRecipientCount(MAX_CAMPAIGN_SIZE)}`,
    'Остальных выберите после отправки.',
  );
}

export function useWinbackSelection(): Selection {
  const { api } = useSession();
  const { runAction, isRunning } = useAsyncAction();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleClient(id: string): void {
    const nextIds = xor(selectedIds, [id]);
    if (nextIds.length > MAX_CAMPAIGN_SIZE) {
      showLimitToast();
    } else {
      setSelectedIds(nextIds);
    }
  }

  async function selectAllClients(): Promise<void> {
    const selection = await runAction(() => api.readData(buildGetWinbackSelectionRequest()));
    if (!selection) {
      return;
    }

    setSelectedIds(selection.client_ids);
    if (selection.client_ids.length === 0) {
      showToast('info', 'Сейчас написать некому', 'Проверьте согласие и мессенджер клиентов.');
    } else if (selection.client_ids.length === MAX_CAMPAIGN_SIZE) {
      showLimitToast();
    }
  }

  return {
    selectedIds,
    isLoading: isRunning,
    toggleClient,
    selectAllClients,
    clearSelection: () => setSelectedIds([]),
  };
}
