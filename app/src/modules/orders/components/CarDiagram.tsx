import { BODY_PARTS, type BodyPart, type DamageMark } from '@domkrat/core/orders/damageMarks';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createStylesHook, useThemeColors, type ColorName } from '../../../theme';
import { PressableView, Text } from '../../../ui';
import { DETAIL_SHAPES, DIAGRAM_HEIGHT, DIAGRAM_WIDTH, PART_SHAPES } from '../model/carDiagram';
import { BODY_PART_LABELS, formatDamageInitials } from '../model/damageLabels';

interface Props {
  marks: readonly DamageMark[];
  onPartPress: (part: BodyPart) => void;
}

function getPartColor(marks: readonly DamageMark[], part: BodyPart): ColorName {
  if (marks.some((mark) => mark.body_part === part)) return 'errorTint';
  return part === 'windscreen' || part === 'rear_window' ? 'brandTint' : 'inset';
}

function getTargetStyle(part: BodyPart): ViewStyle {
  const { x, y, width, height } = PART_SHAPES[part].box;

  return {
    left: `${(x / DIAGRAM_WIDTH) * 100}%`,
    top: `${(y / DIAGRAM_HEIGHT) * 100}%`,
    width: `${(width / DIAGRAM_WIDTH) * 100}%`,
    height: `${(height / DIAGRAM_HEIGHT) * 100}%`,
  };
}

export function CarDiagram({ marks, onPartPress }: Props): ReactNode {
  const colors = useThemeColors();
  const styles = useStyles();

  function renderTarget(part: BodyPart): ReactNode {
    const initials = formatDamageInitials(marks, part);

    return (
      <PressableView
        key={part}
        aria-label={BODY_PART_LABELS[part]}
        onPress={() => onPartPress(part)}
        style={[styles.target, getTargetStyle(part)]}
      >
        {initials !== '' && (
          <View style={styles.marker}>
            <Text variant="caption" color="onError" align="center" allowFontScaling={false}>
              {initials}
            </Text>
          </View>
        )}
      </PressableView>
    );
  }

  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${DIAGRAM_WIDTH} ${DIAGRAM_HEIGHT}`}>
        {BODY_PARTS.map((part) => (
          <Path
            key={part}
            d={PART_SHAPES[part].path}
            transform={PART_SHAPES[part].transform}
            fill={colors[getPartColor(marks, part)]}
            stroke={colors.secondary}
            strokeWidth={1.2}
            strokeLinejoin="round"
          />
        ))}
        {DETAIL_SHAPES.map(({ path, transform }, index) => (
          <Path
            key={index}
            d={path}
            transform={transform}
            fill={colors.brandTint}
            stroke={colors.secondary}
          />
        ))}
      </Svg>
      {BODY_PARTS.map(renderTarget)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT,
  },
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  marker: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: 11,
    backgroundColor: colors.error,
  },
}));
