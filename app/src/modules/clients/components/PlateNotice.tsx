import { isUnusualPlate, suggestRussianPlate } from '@domkrat/core/clients/plates';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Button, Notice } from '../../../ui';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Pass it once the plate is fully typed: every unfinished plate is unusual. */
  warnsIfUnusual?: boolean;
}

/** Offers the correction of a plate with О and 0 swapped, and warns about another unusual one. */
export function PlateNotice<Values extends FieldValues, Output>({
  control,
  name,
  warnsIfUnusual = false,
}: Props<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  const suggestedPlate = suggestRussianPlate(field.value);

  if (suggestedPlate) {
    return (
      <Notice tone="warning" message="Похоже, в номере перепутаны буква О и ноль.">
        <Button
          label={`Исправить на ${suggestedPlate}`}
          variant="outlined"
          size="small"
          onPress={() => field.onChange(suggestedPlate)}
        />
      </Notice>
    );
  }

  return (
    warnsIfUnusual &&
    isUnusualPlate(field.value) && (
      <Notice
        tone="warning"
        message="Номер не похож на российский, например А123ВС77. Проверьте его, иначе он сохранится как иностранный."
      />
    )
  );
}
