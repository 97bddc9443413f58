import type { ReadRequest } from '@domkrat/core/api/buildRequest';
import { MAX_CAMPAIGN_SIZE, type WinbackSelection } from '@domkrat/core/marketing/winbackSchemas';
import type { TyreSeason } from '@domkrat/core/tyreStorage/schemas';
import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';
import { formatRecipientCount } from '../model/winbackLabels';
import {
  buildGetTyreSelectionRequest,
  buildGetWinbackSelectionRequest,
} from '../services/marketingRequests';

interface Selection {
  selectedIds: string[];
  isLoading: boolean;
  toggleClient: (id: string) => void;
  /** Includes the clients on pages that the list has not loaded. */
  selectLapsedClients: () => Promise<void>;
  selectTyreOwners: (season: TyreSeason) => Promise<void>;
  clearSelection: () => void;
}

function showLimitToast(): void {
  showToast(
    'info',
    `За раз можно написать ${formatRecipientCount(MAX_CAMPAIGN_SIZE)}`,
    'Остальных выберите после отправки.',
  );
}

export function useClientSelection(): Selection {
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

  async function loadSelection(request: ReadRequest<WinbackSelection>): Promise<void> {
    const selection = await runAction(() => api.readData(request));
    if (!selection) {
      return;
    }

    setSelectedIds(selection.client_ids);
    if (selection.client_ids.length === 0) {
      showToast(
        'info',
        'Сейчас написать некому',
        'Клиенты уже приглашены или у них нет согласия и мессенджера.',
      );
    } else if (selection.client_ids.length === MAX_CAMPAIGN_SIZE) {
      showLimitToast();
    }
  }

  return {
    selectedIds,
    isLoading: isRunning,
    toggleClient,
    selectLapsedClients: () => loadSelection(buildGetWinbackSelectionRequest()),
    selectTyreOwners: (season) => loadSelection(buildGetTyreSelectionRequest(season)),
    clearSelection: () => setSelectedIds([]),
  };
}
