import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text, useIsLargeText } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  isOnBand?: boolean;
}

export function HeaderTitle({ title, subtitle, isOnBand }: Props): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Column fill>
      <Text
        variant="title"
        role="heading"
        color={isOnBand ? 'onBand' : 'text'}
        numberOfLines={1}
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
