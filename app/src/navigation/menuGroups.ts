/** The groups of the «Ещё» tab, in their order. */
export const MORE_GROUP_TITLES = {
  work: 'Работа',
  money: 'Деньги',
  stock: 'Склад',
  clients: 'Клиенты',
  management: 'Управление',
  app: 'Приложение',
};

/** The groups of «Настройки», in their order. */
export const SETTINGS_GROUP_TITLES = {
  shopSettings: 'Автосервис',
  paymentSettings: 'Касса и оплата',
  clientSettings: 'Клиенты',
};

export type MenuGroupName = keyof typeof MORE_GROUP_TITLES | keyof typeof SETTINGS_GROUP_TITLES;
