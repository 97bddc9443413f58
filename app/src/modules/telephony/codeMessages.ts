import type { TelephonyResponseCode } from '@domkrat/core/telephony/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const telephonyCodeMessages: CodeMessages<TelephonyResponseCode> = {};
