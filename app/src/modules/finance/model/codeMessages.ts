import type { FinanceResponseCode } from '@domkrat/core/finance/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const financeCodeMessages: CodeMessages<FinanceResponseCode> = {
  expense_date_invalid:
    'Проверьте дату: расход из кассы проводится сегодняшним днём, остальные — не позже сегодняшнего.',
  expense_not_reversible: 'Этот расход уже отменили.',
};
