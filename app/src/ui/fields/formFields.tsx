// Each component binds a field to react-hook-form and shows its validation error.
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipGroup, type Option } from '../Chip';
import { DateField, TimeField, type DateFieldProps, type TimeFieldProps } from './DateField';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { MoneyField, NumberField, type NumberFieldProps } from './NumberField';
import { SelectField, type SelectFieldProps } from './PickerField';
import { SwitchField, type SwitchFieldProps } from './SwitchField';
import { TextField, type TextFieldProps } from './TextField';

type OptionValue = string | number | null;

type BoundProps<Values extends FieldValues, Output, Props> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      inputRef={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, NumberFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      inputRef={ref}
      value={value ?? null}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormMoneyField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, NumberFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <MoneyField
      inputRef={ref}
      value={value ?? null}
      onChange={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, DateFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, TimeFieldProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TimeField
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, SelectFieldProps<OptionValue>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormSwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, SwitchFieldProps>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchField value={field.value} onChange={field.onChange} {...props} />;
}

export function FormChipField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: BoundProps<
  Values,
  Output,
  FieldProps & { options: readonly Option<OptionValue>[] }
>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldFrame error={fieldState.error?.message} {...props}>
      <ChipGroup layout="wrap" options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
