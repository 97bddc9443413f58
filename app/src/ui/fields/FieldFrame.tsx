import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook } from '../../theme';
import { Column } from '../layout';
import { Text } from '../Text';
import { ErrorText } from './ErrorText';

/** The space around a focused input that keeps its label and its error visible. */
export const FIELD_CLEARANCE = 40;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a row. */
  fill?: boolean;
}

export function FieldFrame({
  label,
  error,
  hint,
  fill,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} fill={fill}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText message={error} />
      ) : (
        !!hint && (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

export const useFieldStyles = createStylesHook((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.brand },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: { minHeight: 88, textAlignVertical: 'top' },
}));
