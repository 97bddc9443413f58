import { MAX_COLUMN_COUNT } from '@domkrat/core/board/columnOrder';
import type { BoardResponseCode } from '@domkrat/core/board/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const boardCodeMessages: CodeMessages<BoardResponseCode> = {
  column_limit_reached: `На доске уже ${MAX_COLUMN_COUNT} этапов. Удалите ненужный, чтобы добавить новый.`,
  column_title_taken: 'Этап с таким названием уже есть. Выберите другое.',
  column_position_fixed: 'Первый и последний этапы доски остаются на своих местах.',
  system_column_required: 'Основной этап нельзя удалить, но можно переименовать.',
  invalid_target_column: 'На этот этап заказы перенести нельзя. Выберите другой.',
};
