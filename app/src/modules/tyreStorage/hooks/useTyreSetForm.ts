import { tyreSetFieldsSchema, type TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import {
  resizeTreadDepths,
  tyreSetFormSchema,
  type TyreSetFormValues,
} from '../model/tyreSetFormSchema';
import { useTyreSetPatch } from './useTyreSetWrites';

export function useTyreSetForm(latestSet: TyreSet): {
  form: UseFormReturn<TyreSetFormValues>;
  submitForm: () => Promise<void>;
} {
  // Changes are measured from the row that the form opened with, not from a later sync.
  const [tyreSet] = useState({
    ...latestSet,
    tread_depths: resizeTreadDepths(latestSet.tread_depths, latestSet.tyre_count),
  });
  const patchTyreSet = useTyreSetPatch(tyreSet);
  const form = useForm<TyreSetFormValues>({
    resolver: zodResolver(tyreSetFormSchema),
    defaultValues: {
      fields: pick(tyreSet, tyreSetFieldsSchema.keyof().options),
      fee_service_id: null,
      fee_amount: null,
    },
  });
  const exitForm = useFormExit(form.formState.isDirty);

  const submitForm = useFormSubmit(
    form.handleSubmit,
    ({ fields }) => patchTyreSet(fields),
    () => exitForm(),
  );

  return { form, submitForm };
}
