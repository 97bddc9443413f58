import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { useThemeColors } from '../../theme';
import { Column, Row } from '../layout';
import { Text } from '../Text';

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactNode {
  const colors = useThemeColors();

  return (
    <Row gap={12} style={styles.row}>
      <Column fill>
        <Text>{label}</Text>
        {!!hint && (
          <Text variant="detail" color="secondary">
            {hint}
          </Text>
        )}
      </Column>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={(newValue) => void onChange(newValue)}
        disabled={isDisabled}
        trackColor={{ false: colors.border, true: colors.accent }}
        thumbColor={colors.onBand}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: 4 },
  control: { height: 28 },
});
