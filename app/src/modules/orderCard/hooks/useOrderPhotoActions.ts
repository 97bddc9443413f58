import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  addOrderPhotosOperation,
  removeOrderPhotoOperation,
} from '../../orders/services/orderOperations';

interface OrderPhotoActions {
  addPhotos: (photoIds: string[]) => void;
  removePhoto: (photoId: string) => void;
}

export function useOrderPhotoActions(orderId: string): OrderPhotoActions {
  const enqueueOperation = useEnqueueOperation();

  return {
    addPhotos: (photo_ids) =>
      void enqueueOperation(addOrderPhotosOperation, { id: orderId, photo_ids }),
    removePhoto: (photoId) =>
      void enqueueOperation(removeOrderPhotoOperation, { id: orderId, photoId }),
  };
}
