import type { ReactNode } from 'react';
import { Text } from '../../../ui';

/** The validation error of a control that has no `FieldFrame`. */
export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  return (
    !!message && (
      <Text variant="detail" color="error" role="alert">
        {message}
      </Text>
    )
  );
}
