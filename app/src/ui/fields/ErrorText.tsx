import type { ReactNode } from 'react';
import { Text } from '../Text';

interface Props {
  message: string | undefined;
  align?: 'right';
}

/** The validation error of a control. Renders nothing without a `message`. */
export function ErrorText({ message, align }: Props): ReactNode {
  return (
    !!message && (
      <Text variant="detail" color="error" align={align} role="alert">
        {message}
      </Text>
    )
  );
}
