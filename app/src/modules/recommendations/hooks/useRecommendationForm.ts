import {
  calculateOfferTotal,
  offerSchema,
  recommendationFieldsSchema,
  type Offer,
  type Recommendation,
  type RecommendationFields,
} from '@domkrat/core/recommendations/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { omit, pick, without } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { pickChangedFields } from '../../../common/formValues';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import {
  createRecommendationOperation,
  updateRecommendationOperation,
} from '../services/recommendationOperations';
import { useRemoveRecommendation } from './useRemoveRecommendation';

export const BLANK_OFFER = {
  name: '',
  unit: 'piece',
  qty: 1,
  item_id: null,
  service_id: null,
} as const;

interface RecommendationForm {
  form: UseFormReturn<RecommendationFields>;
  /** Null while the offer is invalid. */
  total: number | null;
  photos: string[];
  addPhotos: (photoIds: string[]) => void;
  removePhoto: (photoId: string) => void;
  submitForm: () => Promise<void>;
  removeAndExit: () => Promise<void>;
}

/** A part without an item is made to order. An empty list of alternatives is omitted. */
export function normalizeOffer({ alternatives, ...offer }: Offer): Offer {
  return {
    ...omit(offer, ['is_made_to_order']),
    ...(offer.kind === 'goods' && !offer.item_id && { is_made_to_order: true }),
    ...(!!alternatives?.length && { alternatives }),
  };
}

export function useRecommendationForm(
  orderId: string,
  recommendation: Recommendation | undefined,
): RecommendationForm {
  const enqueueOperation = useEnqueueOperation();
  const removeRecommendation = useRemoveRecommendation();
  const form = useForm<RecommendationFields>({
    resolver: zodResolver(recommendationFieldsSchema),
    defaultValues: recommendation
      ? pick(recommendation, ['offer', 'comment', 'photos'])
      : { offer: { ...BLANK_OFFER, kind: 'service' }, comment: '', photos: [] },
  });
  const [offer, photos] = useWatch({ control: form.control, name: ['offer', 'photos'] });
  const exitForm = useFormExit(form.formState.isDirty);
  const validOffer = offerSchema.safeParse(offer).data;

  async function saveRecommendation(values: RecommendationFields): Promise<boolean> {
    const fields = { ...values, offer: normalizeOffer(values.offer) };
    if (!recommendation) {
      return enqueueOperation(createRecommendationOperation, {
        ...fields,
        id: randomUUID(),
        order_id: orderId,
      });
    }

    const changed_fields = pickChangedFields(fields, recommendation);
    if (Object.keys(changed_fields).length === 0) {
      return true;
    }
    return enqueueOperation(updateRecommendationOperation, {
      id: recommendation.id,
      changed_fields,
      base_revision: recommendation.revision,
    });
  }

  function setPhotos(ids: string[]): void {
    form.setValue('photos', ids, { shouldDirty: true });
  }

  async function removeAndExit(): Promise<void> {
    if (recommendation && (await removeRecommendation(recommendation))) {
      exitForm();
    }
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveRecommendation, () => exitForm());

  return {
    form,
    total: validOffer ? calculateOfferTotal(validOffer) : null,
    photos,
    addPhotos: (ids) => setPhotos([...form.getValues('photos'), ...ids]),
    removePhoto: (id) => setPhotos(without(form.getValues('photos'), id)),
    submitForm,
    removeAndExit,
  };
}
