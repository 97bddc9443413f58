import type { ReactNode } from 'react';
import { ApiError } from '../../../api/ApiError';
import { getErrorMessage } from '../../../api/getErrorMessage';
import { Button, Notice } from '../../../ui';
import type { NoteDrafts } from '../hooks/useNoteDrafts';

const SEPARATOR_OPTIONS = [
  { value: ',', label: 'Запятой' },
  { value: '.', label: 'Точкой' },
] as const;

interface Props {
  noteDrafts: NoteDrafts;
  children?: ReactNode;
}

export function NoteErrorNotice({
  noteDrafts: { error, readFileAgain },
  children,
}: Props): ReactNode {
  if (!error) {
    return null;
  }

  const code = error instanceof ApiError ? error.code : undefined;
  const isAmbiguous = code === 'delivery_note_number_ambiguous';
  const needsChoice = isAmbiguous || code === 'column_mapping_required';

  return (
    <Notice tone={needsChoice ? 'warning' : 'error'} message={getErrorMessage(error)}>
      {isAmbiguous
        ? SEPARATOR_OPTIONS.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              size="small"
              variant="outlined"
              onPress={() => readFileAgain({ decimal_separator: value })}
            />
          ))
        : children}
    </Notice>
  );
}
