import type { Permission } from '@domkrat/core/employees/permissions';

export const PERMISSION_LABELS: Record<Permission, { title: string; description: string }> = {
  'orders.edit': {
    title: 'Заказы',
    description: 'Создавать заказы, добавлять работы и запчасти, менять этап',
  },
  'orders.manage': {
    title: 'Скидки и отмена',
    description: 'Давать скидки, менять цены, отменять заказы, передавать чужие работы',
  },
  'clients.view_contacts': {
    title: 'Контакты клиентов',
    description: 'Видеть телефоны и адреса всех клиентов. Позвонить по заказу в работе можно и так',
  },
  'clients.edit': { title: 'Клиенты', description: 'Менять данные клиентов и автомобилей' },
  'schedule.edit': { title: 'Расписание', description: 'Записывать клиентов и переносить записи' },
  'marketing.manage': { title: 'Маркетинг', description: 'Делать рассылки, работать с отзывами' },
  'stock.edit': {
    title: 'Склад и прайс',
    description: 'Заводить товары и работы, списывать, проводить инвентаризацию',
  },
  'suppliers.manage': {
    title: 'Поставщики',
    description: 'Заказывать запчасти, принимать и оплачивать поставки',
  },
  'cost.view': { title: 'Себестоимость', description: 'Видеть закупочные цены и наценку' },
  'till.operate': {
    title: 'Касса',
    description: 'Вести смену, принимать оплату и выдавать автомобили',
  },
  'revenue.view': { title: 'Выручка', description: 'Видеть выручку за последние 7 дней' },
  'payments.refund': { title: 'Возвраты', description: 'Возвращать деньги клиентам' },
  'invoices.manage': {
    title: 'Счета и переводы',
    description: 'Выставлять счета организациям, вносить переводы и загружать выписку',
  },
  'balances.adjust': {
    title: 'Списание долгов',
    description: 'Списывать долги, вносить начальные остатки клиентов и менять баллы',
  },
  'finance.view': { title: 'Финансы', description: 'Видеть прибыль, расходы и аналитику' },
  'payroll.manage': {
    title: 'Зарплата',
    description: 'Видеть зарплату всех сотрудников, менять ставки и выплачивать',
  },
  'knowledge.edit': {
    title: 'База знаний',
    description: 'Писать регламенты и статьи, проверять, кто ознакомился',
  },
  'settings.manage': {
    title: 'Настройки',
    description: 'Менять реквизиты, этапы доски, режим кассы и подключения',
  },
  'team.manage': {
    title: 'Команда',
    description: 'Добавлять сотрудников, выдавать им свои права, читать журнал действий',
  },
};

export const PERMISSION_GROUPS: { title: string; permissions: Permission[] }[] = [
  {
    title: 'Заказы и клиенты',
    permissions: [
      'orders.edit',
      'orders.manage',
      'clients.view_contacts',
      'clients.edit',
      'schedule.edit',
      'marketing.manage',
    ],
  },
  { title: 'Склад', permissions: ['stock.edit', 'suppliers.manage', 'cost.view'] },
  {
    title: 'Деньги',
    permissions: [
      'till.operate',
      'revenue.view',
      'payments.refund',
      'invoices.manage',
      'balances.adjust',
      'finance.view',
      'payroll.manage',
    ],
  },
  { title: 'Управление', permissions: ['knowledge.edit', 'settings.manage', 'team.manage'] },
];

/** Formats a list of permission names from the server as `«Касса», «Выручка»`. */
export function formatPermissionList(names: unknown): string {
  return Object.entries(PERMISSION_LABELS)
    .filter(([name]) => Array.isArray(names) && names.includes(name))
    .map(([, { title }]) => `«${title}»`)
    .join(', ');
}
