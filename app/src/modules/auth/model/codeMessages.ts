import type { AuthResponseCode } from '@domkrat/core/auth/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const authCodeMessages: CodeMessages<AuthResponseCode> = {
  no_access: 'Нет доступа, обратитесь к директору.',
  phone_sign_in_unavailable: 'Вход по телефону не подключён. Введите свою почту.',
  code_delivery_failed: 'Не удалось отправить код. Повторите через минуту.',
  code_incorrect: ({ remaining_attempt_count }) =>
    remaining_attempt_count
      ? `Неверный код. Осталось попыток: ${Number(remaining_attempt_count)}.`
      : 'Неверный код. Попытки закончились, запросите новый.',
  code_expired: 'Код больше не действует. Запросите новый.',
};
