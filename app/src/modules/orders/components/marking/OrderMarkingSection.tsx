import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useState, type ReactNode } from 'react';
import { useOrderMarking } from '../../hooks/useOrderMarking';
import { useOrderRepair } from '../../hooks/useOrderRepair';
import { MarkingRow } from './MarkingRow';
import { MarkingSheet } from './MarkingSheet';

export function OrderMarkingSection({ order }: { order: WorkOrder }): ReactNode {
  const editor = useOrderMarking(order);
  const { markedLineId } = useOrderRepair();
  const [isSheetOpen, setIsSheetOpen] = useState(() =>
    editor.entries.some(({ line }) => line.id === markedLineId),
  );

  return (
    <>
      <MarkingRow entries={editor.entries} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <MarkingSheet editor={editor} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
