import type { ComponentProps, ReactNode } from 'react';
import { ScrollContent, StackScreen } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';

/** Replaces the form while the outcome of the last goods receipt is unknown. */
export function UnconfirmedReceipt(
  props: ComponentProps<typeof UnconfirmedWriteNotice>,
): ReactNode {
  return (
    <StackScreen title="Приход">
      <ScrollContent>
        <UnconfirmedWriteNotice {...props} />
      </ScrollContent>
    </StackScreen>
  );
}
