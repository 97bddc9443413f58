import { uniq } from 'es-toolkit';

export const TEMPLATE_NAMES = [
  'car_ready',
  'instalment_reminder',
  'booking_reminder',
  'review_request',
  'order_link',
  'winback',
] as const;
export type TemplateName = (typeof TEMPLATE_NAMES)[number];

/** The templates that the server sends by itself while their switch is on. */
export type AutomaticTemplateName = 'instalment_reminder' | 'booking_reminder' | 'review_request';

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
};
export type Placeholder = keyof typeof PLACEHOLDER_TOKENS;
export type PlaceholderValues = Partial<Record<Placeholder, string>>;

const TOKEN_PATTERN = /\{[^{}]*\}/g;
const COMMON_PLACEHOLDERS: Placeholder[] = ['client', 'shop', 'shop_phone', 'shop_address'];

export const TEMPLATE_PLACEHOLDERS: Record<TemplateName, Placeholder[]> = {
  car_ready: ['vehicle', 'order_number', 'amount', ...COMMON_PLACEHOLDERS],
  instalment_reminder: ['amount', 'date', 'vehicle', 'order_number', ...COMMON_PLACEHOLDERS],
  booking_reminder: ['date', 'time', ...COMMON_PLACEHOLDERS],
  review_request: ['link', 'vehicle', 'order_number', ...COMMON_PLACEHOLDERS],
  order_link: ['link', 'vehicle', 'order_number', 'amount', ...COMMON_PLACEHOLDERS],
  winback: COMMON_PLACEHOLDERS,
};

const GREETING = 'Здравствуйте, {клиент}! Это {автосервис}.';

/** These are also the approved WhatsApp templates, so a change needs a new approval by Meta. */
export const DEFAULT_TEMPLATE_TEXTS: Record<TemplateName, string> = {
  car_ready: `${GREETING} Ваш автомобиль {автомобиль} готов, к оплате {сумма}. Ждём вас!`,
  instalment_reminder: `${GREETING} Напоминаем о платеже по заказу № {заказ}: {сумма}, срок — {дата}. Спасибо!`,
  booking_reminder: `${GREETING} Напоминаем о записи: ждём вас {дата} в {время}. Если планы изменились, позвоните нам.`,
  review_request: `${GREETING} Оцените, пожалуйста, нашу работу: {ссылка} Спасибо!`,
  order_link: `${GREETING} Состав и статус заказа № {заказ}: {ссылка} Там же можно согласовать дополнительные работы.`,
  winback: `${GREETING} Вы давно у нас не были: возможно, автомобилю пора на обслуживание. Будем рады записать вас! Чтобы отказаться от рассылки, ответьте СТОП.`,
};

export interface TemplateSettings {
  text: string;
  is_enabled: boolean;
}

/** A template that the organisation has never changed has no row and takes the defaults. */
export function getTemplateSettings(
  rows: readonly (TemplateSettings & { template: TemplateName })[],
  template: TemplateName,
): TemplateSettings {
  const defaults = { text: DEFAULT_TEMPLATE_TEXTS[template], is_enabled: true };
  return rows.find((row) => row.template === template) ?? defaults;
}

function listTokens(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

function findPlaceholder(template: TemplateName, token: string): Placeholder | undefined {
  return TEMPLATE_PLACEHOLDERS[template].find(
    (placeholder) => PLACEHOLDER_TOKENS[placeholder] === token.toLowerCase(),
  );
}

export function listUnknownTokens(template: TemplateName, text: string): string[] {
  return uniq(listTokens(text)).filter((token) => !findPlaceholder(template, token));
}

export function hasUnpairedBrace(text: string): boolean {
  return /[{}]/.test(text.replace(TOKEN_PATTERN, ''));
}

/** Replaces each placeholder of `template` in `text`. An unknown token stays as it is. */
export function renderTemplate(
  template: TemplateName,
  text: string,
  values: PlaceholderValues,
): string {
  return text.replace(TOKEN_PATTERN, (token) => {
    const placeholder = findPlaceholder(template, token);
    return placeholder ? (values[placeholder] ?? '') : token;
  });
}

/** Returns the values in the order of the default text, as WhatsApp's `{{1}}`, `{{2}}` and so on. */
export function listTemplateParameters(
  template: TemplateName,
  values: PlaceholderValues,
): string[] {
  return listTokens(DEFAULT_TEMPLATE_TEXTS[template]).map((token) =>
    renderTemplate(template, token, values),
  );
}
