import type {
  AdjustmentInput,
  CreateItemInput,
  Item,
  UpdateItemInput,
} from '@domkrat/core/stock/schemas';
import { randomUUID } from 'expo-crypto';
import { useSession } from '../../../session/SessionContext';
import {
  useEnqueueOperation,
  useOfflineWrite,
  type OfflineWrite,
} from '../../../sync/useEnqueueOperation';
import {
  addItemPhotosOperation,
  adjustmentOperation,
  createItemOperation,
  openContainerOperation,
  removeItemPhotoOperation,
  updateItemOperation,
  writeOffOperation,
} from '../services/stockOperations';

interface ItemPhotoWrites {
  addPhotos: (photoIds: string[]) => Promise<boolean>;
  removePhoto: (photoId: string) => Promise<boolean>;
}

/** The returned function resolves to the new item, or to null when it was not stored. */
export function useCreateItem(): (fields: CreateItemInput) => Promise<Item | null> {
  const { sync } = useSession();
  const createItem = useOfflineWrite(createItemOperation);

  return async (fields) => {
    const id = randomUUID();
    await createItem({ ...fields, id });

    return sync.store.getState().tables.items.get(id) ?? null;
  };
}

export function useUpdateItem(): OfflineWrite<UpdateItemInput & { id: string }> {
  return useOfflineWrite(updateItemOperation);
}

export function useSetOpenContainer(): OfflineWrite<{ id: string; marking_code: string | null }> {
  return useOfflineWrite(openContainerOperation);
}

export function useWriteOffStock(): OfflineWrite<AdjustmentInput & { id: string }> {
  return useOfflineWrite(writeOffOperation);
}

export function useAdjustStock(): OfflineWrite<AdjustmentInput & { id: string }> {
  return useOfflineWrite(adjustmentOperation);
}

export function useItemPhotoWrites(id: string): ItemPhotoWrites {
  const enqueueOperation = useEnqueueOperation();

  return {
    addPhotos: (photo_ids) => enqueueOperation(addItemPhotosOperation, { id, photo_ids }),
    removePhoto: (photo_id) => enqueueOperation(removeItemPhotoOperation, { id, photo_id }),
  };
}
