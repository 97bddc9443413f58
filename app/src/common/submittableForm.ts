import type { Control, FieldValues } from 'react-hook-form';

/** What a form's hook gives to its screen. */
export interface SubmittableForm<Values extends FieldValues, Output = Values> {
  control: Control<Values, unknown, Output>;
  submitForm: () => Promise<void>;
  isSending: boolean;
}
