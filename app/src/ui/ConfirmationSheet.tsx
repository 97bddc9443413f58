import type { ReactNode } from 'react';
import { useConfirmationStore } from '../stores/confirmationStore';
import { Button } from './Button';
import { Column } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Presents the request made with `requestConfirmation`. */
export function ConfirmationSheet(): ReactNode {
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) {
    return null;
  }

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Отмена',
    isDestructive,
    resolveAnswer,
  } = confirmation;

  return (
    <Sheet key={title} title={title} onClose={() => resolveAnswer(false)}>
      {!!message && <Text color="secondary">{message}</Text>}
      <Column gap={8}>
        <Button
          label={confirmLabel}
          size="large"
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => resolveAnswer(true)}
        />
        <Button
          label={cancelLabel}
          size="large"
          variant="outlined"
          onPress={() => resolveAnswer(false)}
        />
      </Column>
    </Sheet>
  );
}
