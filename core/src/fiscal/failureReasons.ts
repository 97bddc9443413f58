/** These stop every document of the organisation. */
const REGISTER_FAILURE_REASONS = [
  'register_not_configured',
  'register_unreachable',
  'register_access_denied',
  'register_disconnected',
  'register_busy',
  'queue_blocked',
  'no_paper',
  'cover_open',
  'document_open',
  'fiscal_storage_failure',
  'ofd_overdue',
  'licence_missing',
  'register_error',
] as const;

/** A receipt that fails for one of these can have its marking codes replaced or removed. */
const MARKING_FAILURE_REASONS = [
  'marking_code_rejected',
  'marking_unavailable',
  'ffd_outdated',
  'content_rejected',
] as const;

/** These stop only the documents of one order. */
export const CONTENT_FAILURE_REASONS = [
  ...MARKING_FAILURE_REASONS,
  'tax_settings_rejected',
  'possible_duplicate',
  'earlier_receipt_rejected',
] as const;

export const FAILURE_REASONS = [...REGISTER_FAILURE_REASONS, ...CONTENT_FAILURE_REASONS] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

export function isContentFailure(reason: string | null): boolean {
  return CONTENT_FAILURE_REASONS.some((contentReason) => contentReason === reason);
}

export function isMarkingFailure(reason: string | null): boolean {
  return MARKING_FAILURE_REASONS.some((markingReason) => markingReason === reason);
}

export interface FailureText {
  cause: string;
  remedy: string;
}

const FAILURE_TEXTS: Record<FailureReason, FailureText> = {
  register_not_configured: {
    cause: 'Касса не подключена',
    remedy: 'Её подключит поддержка «Домкрата».',
  },
  register_unreachable: {
    cause: 'Нет связи с кассой',
    remedy: 'Проверьте, что компьютер у кассы включён и в сети.',
  },
  register_access_denied: {
    cause: 'Касса отказала в доступе',
    remedy: 'Попросите поддержку «Домкрата» проверить подключение.',
  },
  register_disconnected: {
    cause: 'Касса не отвечает компьютеру',
    remedy: 'Проверьте её питание и кабель.',
  },
  register_busy: {
    cause: 'Касса долго занята',
    remedy: 'Если она ничего не печатает, выключите и включите её.',
  },
  queue_blocked: {
    cause: 'Касса остановилась посреди чека',
    remedy: 'Проверьте её питание и кабель. Не пробивайте этот чек вручную.',
  },
  no_paper: { cause: 'В кассе закончилась бумага', remedy: 'Вставьте новый рулон.' },
  cover_open: { cause: 'У кассы открыта крышка', remedy: 'Закройте её до щелчка.' },
  document_open: {
    cause: 'На кассе остался незакрытый чек',
    remedy: 'Отмените его на самой кассе.',
  },
  fiscal_storage_failure: {
    cause: 'Фискальный накопитель заполнен или просрочен',
    remedy: 'Замените его в сервисном центре.',
  },
  ofd_overdue: {
    cause: 'Касса давно не передавала чеки в налоговую',
    remedy: 'Проверьте интернет на кассе и оплату ОФД.',
  },
  licence_missing: {
    cause: 'На кассе нет лицензии АТОЛ',
    remedy: 'Продлите её у поставщика кассы.',
  },
  register_error: {
    cause: 'Касса сообщила об ошибке',
    remedy: 'Выключите и включите её. Если не поможет, напишите в поддержку «Домкрата».',
  },
  tax_settings_rejected: {
    cause: 'Касса не приняла налоговые настройки',
    remedy: 'Директору нужно проверить систему налогообложения и НДС в настройках.',
  },
  content_rejected: {
    cause: 'Касса отклонила чек',
    remedy: 'Покажите директору ответ кассы: он есть на экране чека.',
  },
  marking_code_rejected: {
    cause: 'Касса не приняла код маркировки',
    remedy: 'Возьмите другую штуку и отсканируйте её код.',
  },
  marking_unavailable: {
    cause: 'Касса не может проверить коды маркировки',
    remedy: 'Проверьте интернет на кассе и её регистрацию для маркированных товаров.',
  },
  ffd_outdated: {
    cause: 'На кассе устаревший формат чеков',
    remedy: 'Для маркировки и чеков коррекции перейдите на ФФД 1.2 в сервисном центре.',
  },
  possible_duplicate: {
    cause: 'На кассе уже есть чек на эту сумму',
    remedy: 'Директору нужно проверить, не та ли это оплата.',
  },
  earlier_receipt_rejected: {
    cause: 'Не пробит предыдущий чек этого заказа',
    remedy: 'Сначала разберитесь с ним.',
  },
};

/** An unknown reason gets the text of a generic register error. */
export function getFailureText(reason: string | null): FailureText {
  return FAILURE_TEXTS[FAILURE_REASONS.find((known) => known === reason) ?? 'register_error'];
}

/** Returns the cause and the remedy in the cashier's words. */
export function describeFailure(reason: string | null): string {
  const { cause, remedy } = getFailureText(reason);
  return `${cause}. ${remedy}`;
}
