import type { CheckStatus } from '@domkrat/core/inspections/schemas';
import type { Tone } from '../../../theme';

export const STATUS_TONES: Record<CheckStatus, Tone> = {
  unchecked: 'neutral',
  passed: 'success',
  warning: 'warning',
  critical: 'error',
};
