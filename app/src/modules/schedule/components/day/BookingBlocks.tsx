import type { Booking } from '@domkrat/core/schedule/schemas';
import { noop } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { PressableView } from '../../../../ui';
import { LONG_PRESS_MS, useBlockGesture } from '../../hooks/useBlockGesture';
import { useBookingDescriber } from '../../hooks/useBookingDescriber';
import type { GridSurface } from '../../hooks/useGridSurface';
import { formatBlockDescription } from '../../model/blockLabels';
import type { DayBlock, DayColumn } from '../../model/dayLayout';
import type { BookingDescription } from '../../model/describeBooking';
import { getPlacementFrame, isSamePlacement, type Placement } from '../../model/dragGeometry';
import { BookingCard } from './BookingCard';
import { DragPreview } from './DragPreview';

interface DraggableBlockProps {
  surface: GridSurface;
  origin: Placement;
  description: BookingDescription;
  onDrop: (placement: Placement) => void;
  children: ReactNode;
}

function DraggableBlock({
  surface,
  origin,
  description,
  onDrop,
  children,
}: DraggableBlockProps): ReactNode {
  const [isDragging, setIsDragging] = useState(false);

  function endDrag(placement: Placement | null): void {
    setIsDragging(false);
    if (placement && !isSamePlacement(placement, origin)) {
      onDrop(placement);
    }
  }

  const gesture = useBlockGesture(surface, origin, () => setIsDragging(true), endDrag);
  const frame = getPlacementFrame(origin, surface.metrics);

  return (
    <>
      <View style={[styles.block, frame, isDragging && styles.draggedBlock]}>
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.fill}>
            {children}
          </View>
        </GestureDetector>
      </View>
      {isDragging && <DragPreview surface={surface} origin={origin} description={description} />}
    </>
  );
}

interface Props {
  columns: DayColumn[];
  surface: GridSurface;
  /** The booking whose move awaits the server's answer. */
  pendingBookingId: string | undefined;
  onPress: (booking: Booking) => void;
  /** Omit it to disable the gestures. */
  onDrop?: (booking: Booking, placement: Placement) => void;
}

export function BookingBlocks({
  columns,
  surface,
  pendingBookingId,
  onPress,
  onDrop,
}: Props): ReactNode {
  const describeBooking = useBookingDescriber();

  function renderBlock(
    { booking, start, end, isClipped }: DayBlock,
    column: DayColumn,
    columnIndex: number,
  ): ReactNode {
    const origin = { columnIndex, start, end };
    const description = describeBooking(booking);

    // With `onLongPress`, releasing a drag does not count as a press.
    const card = (
      <PressableView
        aria-label={formatBlockDescription(column.title, origin, description)}
        aria-busy={booking.id === pendingBookingId}
        delayLongPress={LONG_PRESS_MS}
        onLongPress={onDrop && noop}
        onPress={() => onPress(booking)}
        style={[styles.fill, booking.id === pendingBookingId && styles.pendingBlock]}
      >
        <BookingCard
          description={description}
          placement={origin}
          scrollY={surface.scrollY}
          hasHandle={!!onDrop && !isClipped}
        />
      </PressableView>
    );

    return onDrop && !isClipped ? (
      <DraggableBlock
        key={booking.id}
        surface={surface}
        origin={origin}
        description={description}
        onDrop={(placement) => onDrop(booking, placement)}
      >
        {card}
      </DraggableBlock>
    ) : (
      <View key={booking.id} style={[styles.block, getPlacementFrame(origin, surface.metrics)]}>
        {card}
      </View>
    );
  }

  return columns.flatMap((column, columnIndex) =>
    column.blocks.map((block) => renderBlock(block, column, columnIndex)),
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  draggedBlock: { opacity: 0.35 },
  pendingBlock: { opacity: 0.6 },
  fill: { flex: 1 },
});
