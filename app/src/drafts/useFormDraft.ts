import { cloneDeep } from 'es-toolkit';
import { useFormState, useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useDraft, type Draft, type DraftIdentity } from './useDraft';

/** `useDraft` for a form whose whole state is in react-hook-form. */
export function useFormDraft<Values extends FieldValues, Output>(
  { control, reset }: Pick<UseFormReturn<Values, unknown, Output>, 'control' | 'reset'>,
  identity: DraftIdentity,
): Draft {
  // The form mutates its values in place.
  const values = useWatch({ control, compute: (formValues: Values) => cloneDeep(formValues) });
  const { isDirty } = useFormState({ control });

  return useDraft({
    ...identity,
    values,
    hasInput: isDirty,
    onRestore: (draftValues) => reset(draftValues, { keepDefaultValues: true }),
  });
}
