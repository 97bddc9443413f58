import type { ReactNode } from 'react';
import { CORNER_RADII, createStylesHook, type ColorName } from '../theme';
import { Card } from './Card';
import { FigureText } from './FigureText';
import { Column } from './layout';
import type { PressHandler } from './PressableView';
import { Text } from './Text';

interface FigureProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
}

/** The main figure of a screen. */
export function FigureCard({
  label,
  value,
  valueColor = 'brandText',
  caption,
  captionColor = 'secondary',
}: FigureProps & { captionColor?: ColorName }): ReactNode {
  const styles = useStyles();

  return (
    <Column gap={2} style={styles.figureCard}>
      <Text color="brandText">{label}</Text>
      <FigureText variant="figure" color={valueColor}>
        {value}
      </FigureText>
      {!!caption && (
        <Text variant="detail" color={captionColor}>
          {caption}
        </Text>
      )}
    </Column>
  );
}

/** A secondary figure. Two of them share a `Row` with `align="stretch"`. */
export function FigureTile({
  label,
  value,
  valueColor,
  caption,
  onPress,
}: FigureProps & { onPress?: PressHandler }): ReactNode {
  const styles = useStyles();

  return (
    <Card gap={2} onPress={onPress} style={styles.tile}>
      <Text variant="detail" color="secondary">
        {label}
      </Text>
      <FigureText variant="title" color={valueColor}>
        {value}
      </FigureText>
      {!!caption && (
        <Text variant="detail" color="secondary">
          {caption}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  figureCard: { padding: 20, borderRadius: CORNER_RADII.figure, backgroundColor: colors.brandTint },
  tile: { flex: 1 },
}));
