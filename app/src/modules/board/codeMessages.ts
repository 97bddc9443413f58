import type { BoardResponseCode } from '@domkrat/core/board/contract';
import type { CodeMessages } from '../../api/codeMessage';

export const boardCodeMessages: CodeMessages<BoardResponseCode> = {};
