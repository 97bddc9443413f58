import { CHECK_STATUS_LABELS } from '@domkrat/core/inspections/report';
import type { CheckStatus, InspectionCheck } from '@domkrat/core/inspections/schemas';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADII, MIN_TOUCH_SIZE, TONE_COLORS, useThemeColors } from '../../../theme';
import { Icon, PressableView, Row } from '../../../ui';
import { STATUS_TONES } from '../model/statusAppearance';

const BUTTONS = [
  { status: 'passed', icon: CheckIcon },
  { status: 'warning', icon: WarningIcon },
  { status: 'critical', icon: XIcon },
] as const;

interface Props {
  check: InspectionCheck;
  onSelect: (status: CheckStatus) => unknown;
}

export function StatusButtons({ check, onSelect }: Props): ReactNode {
  const colors = useThemeColors();

  return (
    <Row gap={4} role="radiogroup" aria-label={check.name}>
      {BUTTONS.map(({ status, icon }) => {
        const isSelected = check.status === status;
        const colorName = isSelected ? TONE_COLORS[STATUS_TONES[status]].foreground : 'inset';

        return (
          <PressableView
            key={status}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${check.name}: ${CHECK_STATUS_LABELS[status]}`}
            onPress={() => onSelect(status)}
            style={[styles.button, { backgroundColor: colors[colorName] }]}
          >
            <Icon
              icon={icon}
              color={isSelected ? 'surface' : 'secondary'}
              weight={isSelected ? 'bold' : 'regular'}
            />
          </PressableView>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: CORNER_RADII.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
