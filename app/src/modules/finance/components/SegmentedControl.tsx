import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook } from '../../../theme';
import { PressableView, Row, Text, type Option } from '../../../ui';

const TRACK_PADDING = 3;

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={0} role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;

        return (
          <PressableView
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text variant="chip" color={isSelected ? 'brandText' : 'secondary'} numberOfLines={1}>
              {option.label}
            </Text>
          </PressableView>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { padding: TRACK_PADDING, borderRadius: CORNER_RADII.tile, backgroundColor: colors.inset },
  segment: {
    flex: 1,
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.tile - TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  selectedSegment: { borderColor: colors.border, backgroundColor: colors.surface },
}));
