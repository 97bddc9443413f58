import type { CheckFields, Inspection, InspectionCheck } from '@domkrat/core/inspections/schemas';
import type { Offer } from '@domkrat/core/recommendations/schemas';
import { pickChangedFields } from '../../../common/formValues';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  addCheckPhotosOperation,
  recommendFindingOperation,
  removeCheckPhotoOperation,
  updateCheckOperation,
} from '../services/checkOperations';

export interface CheckWithInspection {
  inspection: Inspection;
  check: InspectionCheck;
}

interface CheckWrites {
  /** Sends those of `fields` that differ from the check. */
  saveFields: (fields: Partial<CheckFields>) => Promise<boolean>;
  addPhotos: (photoIds: string[]) => Promise<boolean>;
  removePhoto: (photoId: string) => Promise<boolean>;
  recommendOffer: (offer: Offer) => Promise<boolean>;
}

export function useCheckWrites({ inspection, check }: CheckWithInspection): CheckWrites {
  const enqueueOperation = useEnqueueOperation();
  const reference = { id: check.id, orderId: inspection.order_id };

  async function saveFields(fields: Partial<CheckFields>): Promise<boolean> {
    const changed_fields = pickChangedFields(fields, check);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateCheckOperation, {
      ...reference,
      changed_fields,
      base_revision: inspection.revision,
    });
  }

  return {
    saveFields,
    addPhotos: (photoIds) => enqueueOperation(addCheckPhotosOperation, { ...reference, photoIds }),
    removePhoto: (photoId) =>
      enqueueOperation(removeCheckPhotoOperation, { ...reference, photoId }),
    recommendOffer: (offer) => enqueueOperation(recommendFindingOperation, { ...reference, offer }),
  };
}
