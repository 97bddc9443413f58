import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Chip, Column, FormTextField, Row } from '../../../ui';
import { suggestCarNames } from '../model/carNames';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Called after a suggestion has filled the field. */
  onSuggestionSelect?: () => void;
}

export function FormCarNameField<Values extends FieldValues, Output>({
  control,
  name,
  onSuggestionSelect,
}: Props<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const suggestions = suggestCarNames(field.value);

  function selectSuggestion(carName: string): void {
    field.onChange(carName);
    onSuggestionSelect?.();
  }

  return (
    <Column gap={8}>
      <FormTextField
        control={control}
        name={name}
        label="Марка и модель"
        autoCorrect={false}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map((carName) => (
            <Chip key={carName} label={carName} onPress={() => selectSuggestion(carName)} />
          ))}
        </Row>
      )}
    </Column>
  );
}
