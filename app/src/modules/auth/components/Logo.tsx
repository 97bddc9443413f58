import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { lightColors } from '../../../theme';

/** A scissor jack, drawn for the dark brand band. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M8 48h78v12" stroke={lightColors.accentSoft} />
      <Path
        d="M48 22 74 48 48 74 22 48ZM34 12v8h28v-8M28 82h40M48 74v8"
        stroke={lightColors.onBand}
      />
    </Svg>
  );
}
