import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui';
import { OpenShiftSheet } from './OpenShiftSheet';

export function OpenShiftButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button label="Открыть смену" size="large" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <OpenShiftSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
