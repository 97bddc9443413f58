import type { TelephonyResponseCode } from '@domkrat/core/telephony/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const telephonyCodeMessages: CodeMessages<TelephonyResponseCode> = {
  call_not_missed: 'На этот звонок ответили: перезванивать не нужно.',
};
