import type { ViewStyle } from 'react-native';
import { TONE_COLORS, type ColorName } from '../../../theme';
import type { BookingDescription } from '../model/describeBooking';

/** A request is a dashed outline; a booking is filled and has a bar on the left. */
export function getBlockStyle(
  { state, isRequest }: BookingDescription,
  colors: Record<ColorName, string>,
): ViewStyle {
  const { foreground, background } = TONE_COLORS[state.tone];

  return isRequest
    ? {
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: colors[foreground],
      }
    : {
        backgroundColor: colors[background],
        borderLeftWidth: 3,
        borderLeftColor: colors[foreground],
      };
}
