import type { ReadRequest, WriteRequest } from '@domkrat/core/api/buildRequest';
import type { MergePreview } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { useServerQuery } from '../../../api/useServerQuery';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import {
  buildClientMergePreviewRequest,
  buildMergeClientsRequest,
  buildMergeVehiclesRequest,
  buildVehicleMergePreviewRequest,
} from '../../clients/services/clientRequests';

export interface Merge {
  preview: UseQueryResult<MergePreview>;
  /** Asks for confirmation first, and closes the screen after the merge. */
  submitMerge: () => Promise<void>;
  isSending: boolean;
}

function useMerge(previewRequest: ReadRequest<MergePreview>, mergeRequest: WriteRequest): Merge {
  const navigation = useNavigation();
  const { sendWrite, isSending } = useOnlineWrite(() => mergeRequest);

  async function submitMerge(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Объединить карточки?',
      message:
        'Дубль будет удалён, а его история перейдёт в оставшуюся карточку. Разделить их обратно нельзя.',
      confirmLabel: 'Да, объединить',
      isDestructive: true,
    });

    if (isConfirmed && (await sendWrite())) {
      showToast('success', 'Карточки объединены');
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return { preview: useServerQuery(previewRequest), submitMerge, isSending };
}

export function useClientMerge(targetId: string, sourceId: string): Merge {
  return useMerge(
    buildClientMergePreviewRequest(sourceId),
    buildMergeClientsRequest(targetId, sourceId),
  );
}

export function useVehicleMerge(targetId: string, sourceId: string): Merge {
  return useMerge(
    buildVehicleMergePreviewRequest(sourceId),
    buildMergeVehiclesRequest(targetId, sourceId),
  );
}
