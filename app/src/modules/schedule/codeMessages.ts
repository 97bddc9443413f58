import type { ScheduleResponseCode } from '@domkrat/core/schedule/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const scheduleCodeMessages: CodeMessages<ScheduleResponseCode> = {};
