import type { ShiftResponseCode } from '@domkrat/core/shifts/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const shiftCodeMessages: CodeMessages<ShiftResponseCode> = {};
