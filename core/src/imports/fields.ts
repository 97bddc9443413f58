import type { Permission } from '../employees/permissions';

export const IMPORT_ENTITY_TYPES = ['items', 'services', 'clients', 'suppliers', 'orders'] as const;
export type ImportEntityType = (typeof IMPORT_ENTITY_TYPES)[number];

export const IMPORT_ENTITY_LABELS: Record<ImportEntityType, string> = {
  items: 'Товары',
  services: 'Работы',
  clients: 'Клиенты',
  suppliers: 'Поставщики',
  orders: 'Прошлые заказы',
};

/** An import and an export need all permissions of their type. */
export const IMPORT_PERMISSIONS: Record<ImportEntityType, Permission[]> = {
  items: ['stock.edit'],
  services: ['stock.edit'],
  clients: ['clients.edit'],
  suppliers: ['suppliers.manage'],
  orders: ['clients.edit', 'orders.manage'],
};
export const ANY_IMPORT_PERMISSION: Permission[] = [
  'stock.edit',
  'clients.edit',
  'suppliers.manage',
];

/** Also the column titles of an export. */
export const IMPORT_FIELD_LABELS = {
  name: 'Наименование',
  sku: 'Артикул',
  manufacturer: 'Производитель',
  barcode: 'Штрихкод',
  category: 'Категория',
  unit: 'Единица',
  qty: 'Остаток',
  min_qty: 'Минимальный остаток',
  price: 'Цена',
  cost: 'Закупочная цена',
  total_cost: 'Сумма закупки',
  storage_location: 'Место хранения',
  warehouse: 'Склад',
  currency: 'Валюта',
  labour_hours: 'Нормо-часы',
  last_name: 'Фамилия',
  middle_name: 'Отчество',
  phone: 'Телефон',
  extra_phones: 'Другие телефоны',
  kind: 'Тип клиента',
  tax_id: 'ИНН',
  kpp: 'КПП',
  payment_term_days: 'Отсрочка, дней',
  discount_pct: 'Скидка на всё, %',
  service_discount_pct: 'Скидка на работы, %',
  goods_discount_pct: 'Скидка на товары, %',
  debt: 'Долг',
  due_date: 'Срок оплаты долга',
  advance: 'Аванс',
  points: 'Баллы',
  last_visit_at: 'Последний визит',
  messenger: 'Мессенджер',
  marketing_consent_at: 'Согласие на рассылку',
  address: 'Адрес',
  notes: 'Заметка',
  plate: 'Госномер',
  make: 'Марка',
  model: 'Модель',
  year: 'Год выпуска',
  vin: 'VIN',
  mileage: 'Пробег',
  order_number: 'Номер заказа',
  date: 'Дата',
  complaint: 'Причина обращения',
  line_kind: 'Работа или товар',
  line_name: 'Наименование',
  total: 'Сумма',
  id: 'Код в Домкрате',
};
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

const ENTITY_FIELDS: Record<ImportEntityType, ImportField[]> = {
  items: [
    'name',
    'price',
    'qty',
    'unit',
    'sku',
    'manufacturer',
    'cost',
    'total_cost',
    'barcode',
    'category',
    'min_qty',
    'storage_location',
    'warehouse',
    'currency',
    'id',
  ],
  services: ['name', 'price', 'unit', 'labour_hours', 'id'],
  clients: [
    'name',
    'last_name',
    'middle_name',
    'phone',
    'extra_phones',
    'plate',
    'make',
    'model',
    'year',
    'vin',
    'mileage',
    'messenger',
    'marketing_consent_at',
    'address',
    'notes',
    'kind',
    'tax_id',
    'kpp',
    'payment_term_days',
    'discount_pct',
    'service_discount_pct',
    'goods_discount_pct',
    'debt',
    'due_date',
    'advance',
    'points',
    'last_visit_at',
    'id',
  ],
  suppliers: ['name', 'phone', 'tax_id', 'debt', 'notes', 'id'],
  orders: [
    'order_number',
    'date',
    'name',
    'phone',
    'plate',
    'make',
    'model',
    'vin',
    'mileage',
    'line_kind',
    'line_name',
    'sku',
    'qty',
    'unit',
    'price',
    'total',
    'complaint',
    'notes',
    'id',
  ],
};

/** The permission that the form of a value needs, beyond those of its entity type. */
const FIELD_PERMISSIONS: Partial<Record<ImportField, Permission>> = {
  cost: 'cost.view',
  total_cost: 'cost.view',
  discount_pct: 'orders.manage',
  service_discount_pct: 'orders.manage',
  goods_discount_pct: 'orders.manage',
  debt: 'balances.adjust',
  due_date: 'balances.adjust',
  advance: 'balances.adjust',
  points: 'balances.adjust',
};

const ENTITY_FIELD_LABELS: Partial<Record<ImportEntityType, Partial<Record<ImportField, string>>>> =
  {
    clients: { name: 'Имя или ФИО' },
    suppliers: { name: 'Поставщик' },
    orders: { name: 'Клиент', qty: 'Количество' },
  };

export const MONEY_FIELDS: ImportField[] = [
  'price',
  'cost',
  'total_cost',
  'total',
  'debt',
  'advance',
];
export const DECIMAL_FIELDS: ImportField[] = [...MONEY_FIELDS, 'qty', 'min_qty', 'labour_hours'];
export const DATE_FIELDS: ImportField[] = ['date', 'due_date', 'last_visit_at'];

export interface ImportScope {
  entityType: ImportEntityType;
  permissions: ReadonlySet<Permission>;
}

export function isImportPermitted({ entityType, permissions }: ImportScope): boolean {
  return IMPORT_PERMISSIONS[entityType].every((permission) => permissions.has(permission));
}

export function listEntityFields(entityType: ImportEntityType): ImportField[] {
  return ENTITY_FIELDS[entityType];
}

export function listPermittedFields({ entityType, permissions }: ImportScope): ImportField[] {
  return ENTITY_FIELDS[entityType].filter((field) => {
    const permission = FIELD_PERMISSIONS[field];
    return !permission || permissions.has(permission);
  });
}

/** Returns the required fields for which `mapping` has neither a column nor a substitute. */
export function listMissingFields(
  entityType: ImportEntityType,
  mapping: Partial<Record<string, number | null>>,
): ImportField[] {
  const requirements: [ImportField, ...ImportField[]][] =
    entityType === 'orders'
      ? [['date'], ['name', 'phone', 'plate', 'vin']]
      : [['name', 'last_name']];

  return requirements
    .filter((fields) => fields.every((field) => typeof mapping[field] !== 'number'))
    .map(([field]) => field);
}

export function getFieldLabel(entityType: ImportEntityType, field: ImportField): string {
  return ENTITY_FIELD_LABELS[entityType]?.[field] ?? IMPORT_FIELD_LABELS[field];
}
