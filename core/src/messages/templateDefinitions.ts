export const TEMPLATE_NAMES = [
  'car_ready',
  'instalment_reminder',
  'booking_confirmation',
  'booking_declined',
  'booking_reminder',
  'review_request',
  'order_link',
  'winback',
  'service_reminder',
  'tyre_invitation',
] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

/** The spelling of each placeholder in a template's text. */
export const PLACEHOLDER_TOKENS = {
  client: '{клиент}',
  shop: '{автосервис}',
  shop_phone: '{телефон}',
  shop_address: '{адрес}',
  vehicle: '{автомобиль}',
  order_number: '{заказ}',
  amount: '{сумма}',
  date: '{дата}',
  time: '{время}',
  link: '{ссылка}',
  due_services: '{работы}',
  booking_method: '{запись}',
};
export type Placeholder = keyof typeof PLACEHOLDER_TOKENS;

export interface TemplateDefinition {
  label: string;
  /** In addition to the client's name and the shop's details. */
  placeholders: Placeholder[];
  /** A text without it is rejected. */
  requiredPlaceholder?: Placeholder;
  /** Also the approved WhatsApp template, so a change needs a new approval by Meta. */
  defaultText: string;
  /** Says when the server sends the message by itself. It adds a switch to Settings. */
  automaticHint?: string;
  /** The message needs the client's marketing consent. */
  isAdvertising?: boolean;
}

const GREETING = 'Здравствуйте, {клиент}! Это {автосервис}.';
const OPT_OUT_HINT = 'Чтобы отказаться от рассылки, ответьте СТОП.';

export const TEMPLATES: Record<TemplateName, TemplateDefinition> = {
  car_ready: {
    label: 'Автомобиль готов',
    placeholders: ['vehicle', 'order_number', 'amount'],
    defaultText: `${GREETING} Ваш автомобиль {автомобиль} готов, к оплате {сумма}. Ждём вас!`,
  },
  instalment_reminder: {
    label: 'Напоминание о платеже',
    placeholders: ['amount', 'date', 'vehicle', 'order_number'],
    defaultText: `${GREETING} Напоминаем о платеже по заказу № {заказ}: {сумма}, срок — {дата}. Спасибо!`,
    automaticHint: 'При просрочке, раз в 3 дня',
  },
  booking_confirmation: {
    label: 'Подтверждение онлайн-записи',
    placeholders: ['date', 'time'],
    defaultText: `${GREETING} Ваша запись подтверждена: ждём вас {дата} в {время}. До встречи!`,
  },
  booking_declined: {
    label: 'Отказ по заявке с сайта',
    placeholders: ['date', 'time', 'booking_method'],
    defaultText: `${GREETING} К сожалению, {дата} в {время} принять вас не получится. Выбрать другое время можно {запись} Извините за неудобство!`,
  },
  booking_reminder: {
    label: 'Напоминание о записи',
    placeholders: ['date', 'time'],
    defaultText: `${GREETING} Напоминаем о записи: ждём вас {дата} в {время}. Если планы изменились, позвоните нам.`,
    automaticHint: 'Накануне визита',
  },
  review_request: {
    label: 'Просьба об отзыве',
    placeholders: ['link', 'vehicle', 'order_number'],
    requiredPlaceholder: 'link',
    defaultText: `${GREETING} Оцените, пожалуйста, нашу работу: {ссылка} Спасибо!`,
    automaticHint: 'После выдачи, не чаще раза в 30 дней',
  },
  order_link: {
    label: 'Ссылка на заказ',
    placeholders: ['link', 'vehicle', 'order_number', 'amount'],
    requiredPlaceholder: 'link',
    defaultText: `${GREETING} Состав и статус заказа № {заказ}: {ссылка} Там же можно согласовать дополнительные работы.`,
  },
  winback: {
    label: 'Давно не были',
    placeholders: [],
    defaultText: `${GREETING} Вы давно у нас не были: возможно, автомобилю пора на обслуживание. Будем рады записать вас! ${OPT_OUT_HINT}`,
    isAdvertising: true,
  },
  service_reminder: {
    label: 'Пора на ТО',
    placeholders: ['vehicle', 'due_services', 'date', 'booking_method'],
    defaultText: `${GREETING} Вашему автомобилю {автомобиль} скоро на обслуживание: {работы}, срок — {дата}. Записаться можно {запись} ${OPT_OUT_HINT}`,
    automaticHint: 'За 14 дней до срока, с согласия клиента',
    isAdvertising: true,
  },
  tyre_invitation: {
    label: 'Приглашение на шиномонтаж',
    placeholders: ['booking_method'],
    defaultText: `${GREETING} Пора менять шины: ваш комплект у нас на хранении. Записаться можно {запись} ${OPT_OUT_HINT}`,
    isAdvertising: true,
  },
};
