import type { MediaResponseCode } from '@domkrat/core/media/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const mediaCodeMessages: CodeMessages<MediaResponseCode> = {};
