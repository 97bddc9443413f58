import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text, useIsLargeText } from './Text';

/** The longest title that fits beside two buttons at a width of 360 dp. */
const MAX_SINGLE_LINE_LENGTH = 16;

interface Props {
  title: string;
  subtitle?: string;
  isOnBand?: boolean;
  /** Shows a long title in a smaller size on up to two lines. */
  canWrap?: boolean;
}

export function HeaderTitle({ title, subtitle, isOnBand, canWrap }: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const isWrapped = canWrap && title.length > MAX_SINGLE_LINE_LENGTH;

  return (
    <Column fill>
      <Text
        variant={isWrapped ? 'heading' : 'title'}
        role="heading"
        color={isOnBand ? 'onBand' : 'text'}
        numberOfLines={isWrapped ? 2 : 1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text
          variant="detail"
          color={isOnBand ? 'onBandSecondary' : 'secondary'}
          numberOfLines={isLargeText || !isOnBand ? 2 : 1}
        >
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
