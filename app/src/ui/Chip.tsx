import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook, SCREEN_PADDING } from '../theme';
import { Row } from './layout';
import { PressableView, type PressHandler } from './PressableView';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChipProps {
  label: string;
  /** Omit it for a chip that acts as a button. */
  isSelected?: boolean;
  onPress: PressHandler;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <PressableView
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Text variant="chip" color={isSelected ? 'onBrand' : 'text'} numberOfLines={1}>
        {label}
      </Text>
    </PressableView>
  );
}

interface ChipGroupProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `strip` scrolls from edge to edge below a header; `wrap` sits inside padded content. */
  layout?: 'strip' | 'wrap';
}

export function ChipGroup<Value extends string | number | null>({
  options,
  value,
  onChange,
  layout = 'strip',
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));

  if (layout === 'wrap') {
    return <Row wrap>{chips}</Row>;
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    maxWidth: 280,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 15,
    borderRadius: 19,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingTop: 10, paddingBottom: 4 },
}));
