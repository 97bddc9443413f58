import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  isOnBand?: boolean;
}

export function HeaderTitle({ title, subtitle, isOnBand }: Props): ReactNode {
  return (
    <Column fill>
      <Text
        variant="title"
        role="heading"
        color={isOnBand ? 'onBand' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="detail" color={isOnBand ? 'onBandSecondary' : 'secondary'} numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
