import { checkFieldsSchema, type CheckFields } from '@domkrat/core/inspections/schemas';
import {
  recommendationFieldsSchema,
  type RecommendationFields,
} from '@domkrat/core/recommendations/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { BLANK_OFFER, normalizeOffer } from '../../recommendations/hooks/useRecommendationForm';
import { useCheckRepair } from './useCheckRepair';
import { useCheckWrites, type CheckWithInspection } from './useCheckWrites';

interface SheetForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  isDirty: boolean;
  submitForm: () => Promise<void>;
}

export function useCheckForm(
  target: CheckWithInspection,
  onSaved: () => void,
): SheetForm<CheckFields> {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [initialTarget] = useState(target);
  const { saveFields } = useCheckWrites(initialTarget);
  const form = useForm<CheckFields>({
    resolver: zodResolver(checkFieldsSchema),
    defaultValues: pick(initialTarget.check, ['status', 'measurement', 'comment']),
  });
  const submitForm = useFormSubmit(form.handleSubmit, saveFields, onSaved);

  return { form, isDirty: form.formState.isDirty, submitForm };
}

export function useFindingOfferForm(
  target: CheckWithInspection,
  onSaved: () => void,
): SheetForm<RecommendationFields> {
  const { recommendOffer } = useCheckWrites(target);
  const repairedOffer = useCheckRepair(target.check.id).offer;
  const form = useForm<RecommendationFields>({
    resolver: zodResolver(recommendationFieldsSchema),
    defaultValues: {
      offer: repairedOffer ?? { ...BLANK_OFFER, kind: 'service' },
      comment: '',
      photos: [],
    },
  });
  const submitForm = useFormSubmit(
    form.handleSubmit,
    ({ offer }) => recommendOffer(normalizeOffer(offer)),
    onSaved,
  );

  return { form, isDirty: form.formState.isDirty, submitForm };
}
