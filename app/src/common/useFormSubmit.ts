import { useRef } from 'react';
import type { FieldValues, UseFormHandleSubmit } from 'react-hook-form';

/**
 * Returns the press handler of a form that closes after saving. `saveValues` resolves to null or
 * false on failure. Presses during the save and the closing animation are ignored.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  handleSubmit: UseFormHandleSubmit<Values, Output>,
  saveValues: (values: Output) => Promise<Result | null | false>,
  onSaved: (result: Result) => void,
): () => Promise<void> {
  const isLocked = useRef(false);

  async function submitValues(values: Output): Promise<void> {
    if (isLocked.current) {
      return;
    }

    isLocked.current = true;
    const result = await saveValues(values);
    if (result) {
      onSaved(result);
    } else {
      isLocked.current = false;
    }
  }

  return () => handleSubmit(submitValues)();
}
