import type { ReactNode } from 'react';
import { TextField } from '../../../ui';

interface Props {
  /** Untrimmed while it is being typed. The form's schema drops the blank elements. */
  value: string[];
  error: string | undefined;
  onChange: (skus: string[]) => void;
}

export function AlternativeSkusField({ value, error, onChange }: Props): ReactNode {
  return (
    <TextField
      label="Другие артикулы"
      hint="Через запятую. По ним товар тоже найдётся"
      autoCapitalize="characters"
      autoCorrect={false}
      value={value.join(',')}
      error={error}
      onChangeText={(text) => onChange(text.split(','))}
    />
  );
}
