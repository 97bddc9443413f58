import type { PartResponseCode } from '@domkrat/core/parts/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const partCodeMessages: CodeMessages<PartResponseCode> = {
  part_already_priced: 'Цену этой запчасти уже указали. Проверьте её в заказе.',
  part_price_required: ({ name }) =>
    `У запчасти «${String(name)}» нет цены. Попросите администратора указать её, затем повторите.`,
};
