import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER_RADII, createStylesHook, type Spacing } from '../theme';
import { Divider } from './layout';
import { PressableView, type PressHandler } from './PressableView';

interface Props {
  children: ReactNode;
  gap?: Spacing;
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 8, onPress, style }: Props): ReactNode {
  const cardStyle = [useStyles().card, { gap }, style];

  return onPress ? (
    <PressableView onPress={onPress} style={cardStyle}>
      {children}
    </PressableView>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

/** A card of one or more `ListRow` elements with dividers between them. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <Card gap={0} style={styles.listCard}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CORNER_RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  listCard: { paddingVertical: 2 },
}));
