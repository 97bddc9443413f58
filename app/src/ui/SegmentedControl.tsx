import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook, type ColorName } from '../theme';
import type { Option } from './Chip';
import { Row } from './layout';
import { PressableView } from './PressableView';
import { Text, useIsLargeText } from './Text';

const TRACK_PADDING = 3;
const SEGMENT_HEIGHT = 38;

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `chips` sits on the page and `track` inside a card. */
  variant: 'chips' | 'track';
}

/** Unlike `ChipGroup`, fits all of its options into the available width. Large text wraps. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  variant,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isTrack = variant === 'track';
  const variantStyle = isTrack ? styles.trackSegment : styles.chip;
  const selectedStyle = isTrack ? styles.selectedTrackSegment : styles.selectedChip;
  const selectedColor: ColorName = isTrack ? 'brandText' : 'onBrand';
  const defaultColor: ColorName = isTrack ? 'secondary' : 'text';

  return (
    <Row gap={isTrack ? 0 : 6} wrap={isLargeText} role="radiogroup" style={isTrack && styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <PressableView
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isLargeText && styles.wrappedSegment,
              variantStyle,
              isSelected && selectedStyle,
            ]}
          >
            <Text
              variant="chip"
              color={isSelected ? selectedColor : defaultColor}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </PressableView>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    backgroundColor: colors.inset,
  },
  wrappedSegment: { paddingHorizontal: 12 },
  track: { padding: TRACK_PADDING, borderRadius: CORNER_RADII.tile, backgroundColor: colors.inset },
  trackSegment: { borderRadius: CORNER_RADII.tile - TRACK_PADDING, borderColor: colors.inset },
  selectedTrackSegment: { borderColor: colors.border, backgroundColor: colors.surface },
  chip: { borderRadius: SEGMENT_HEIGHT / 2, borderColor: colors.border },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
