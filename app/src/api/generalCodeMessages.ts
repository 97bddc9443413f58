import type { GeneralErrorCode } from '@domkrat/core/api/codes';
import type { Details } from '@domkrat/core/api/envelope';
import { formatDuration } from '@domkrat/core/common/dateFormat';
import { z } from 'zod';
import type { LocalErrorCode } from './ApiError';
import type { CodeMessages } from './codeMessage';

const issuesSchema = z.array(z.object({ message: z.string() })).catch([]);

function describeRateLimit({ limit, retry_after_seconds = 60 }: Details): string {
  if (limit === 'organisation_file_tasks') {
    return 'Сервер ещё обрабатывает ваши прошлые файлы. Дождитесь результата и повторите.';
  }
  if (limit === 'session_uploads' || limit === 'organisation_uploads') {
    return 'Отправляется слишком много файлов сразу. Дождитесь конца отправки и повторите.';
  }

  const seconds = Number(retry_after_seconds);
  return seconds <= 1
    ? 'Слишком много запросов подряд. Повторите через пару секунд.'
    : `Слишком много попыток. Повторите через ${formatDuration(Math.ceil(seconds / 60))}.`;
}

export const generalCodeMessages: CodeMessages<GeneralErrorCode | LocalErrorCode> = {
  network_failure: 'Сервер не ответил. Проверьте интернет и повторите.',
  offline: 'Нет связи с сервером. Это действие доступно только при подключении к интернету.',
  order_has_rejected_edits:
    'Часть правок этого заказа не сохранилась. Сначала разберите список «Не отправлено».',
  write_in_progress: 'Прошлая операция ещё отправляется. Дождитесь её результата.',
  write_unconfirmed: 'Прошлая операция ещё не подтверждена. Сначала проверьте, прошла ли она.',
  malformed_request: 'Сервер не понял запрос. Обновите приложение и повторите.',
  unauthenticated: 'Сеанс завершён. Войдите заново.',
  permission_denied: 'У вас нет прав на это действие. Обратитесь к директору.',
  organisation_suspended: 'Доступ организации приостановлен. Напишите в поддержку «Домкрата».',
  not_found: 'Данные не найдены: возможно, их удалили на другом устройстве.',
  already_exists: 'Такая запись уже есть.',
  payload_too_large: 'Слишком большой объём данных. Уменьшите его и повторите.',
  invalid_value: ({ issues }) => {
    const russianIssue = issuesSchema.parse(issues).find(({ message }) => /[а-я]/.test(message));
    return russianIssue
      ? `Проверьте данные. ${russianIssue.message}.`
      : 'Проверьте введённые данные.';
  },
  idempotency_key_reused: 'Этот запрос уже был отправлен с другими данными. Откройте форму заново.',
  write_discarded: 'Эту операцию отменили, она не проведена. Если она нужна, введите её заново.',
  rate_limited: describeRateLimit,
  request_timeout: 'Данные отправлялись слишком долго. Проверьте интернет и повторите.',
  internal_error: 'На сервере произошла ошибка. Повторите чуть позже.',
  app_update_required: 'Эта версия приложения устарела. Обновите его: ваши правки сохранятся.',
  service_unavailable: 'Сервер временно занят. Повторите через минуту.',
};
