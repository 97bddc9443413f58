import type { MessageResponseCode } from '@domkrat/core/messages/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const messageCodeMessages: CodeMessages<MessageResponseCode> = {};
