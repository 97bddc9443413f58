import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../theme';
import { Icon, IconTile, type IconComponent } from './Icon';
import { Column, Row } from './layout';
import { PressableView, type PressHandler } from './PressableView';
import { Text, useIsLargeText } from './Text';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Text, which can hold nested `Text` elements. */
  subtitle?: ReactNode;
  icon?: IconComponent;
  iconTone?: Tone;
  leading?: ReactNode;
  /** An amount on the right. */
  value?: string;
  valueColor?: ColorName;
  /** Shown below `value`. A pressable row with neither of them ends in a chevron. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  iconTone,
  leading,
  value,
  valueColor,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <Text variant="amount" color={valueColor}>
      {value}
    </Text>
  );

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} size={32} /> : leading}
      <Column fill gap={2}>
        <Text variant="rowTitle" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </Column>
      <Column gap={4} align="flex-end">
        {!isLargeText && valueText}
        {trailing}
        {onPress && value === undefined && trailing === undefined && (
          <Icon icon={CaretRightIcon} size={18} color="secondary" />
        )}
      </Column>
    </>
  );

  return onPress ? (
    <PressableView onPress={onPress} style={styles.row}>
      {content}
    </PressableView>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  isTotal?: boolean;
}

/** A line of a statement: a label and its value, which with large text can take its own line. */
export function ValueRow({ label, value, valueColor, isTotal }: ValueRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Row
      gap={0}
      align="flex-start"
      wrap={isLargeText}
      accessible
      aria-label={`${label}: ${value}`}
      style={styles.valueRow}
    >
      <Text fill={!isLargeText} variant={isTotal ? 'strong' : 'body'}>
        {label}
      </Text>
      <Text
        variant={isTotal ? 'strong' : 'amount'}
        color={valueColor}
        align="right"
        style={isLargeText ? styles.wrappedValue : styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 10 },
  valueRow: { columnGap: 12 },
  value: { maxWidth: '65%' },
  wrappedValue: { marginLeft: 'auto' },
});
