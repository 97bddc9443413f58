import { uniq } from 'es-toolkit';
import type { Permission } from '../employees/permissions';

export const IMPORT_ENTITY_TYPES = ['items', 'services', 'clients'] as const;
export type ImportEntityType = (typeof IMPORT_ENTITY_TYPES)[number];

export const IMPORT_ENTITY_LABELS: Record<ImportEntityType, string> = {
  items: 'Товары',
  services: 'Работы',
  clients: 'Клиенты',
};

/** Needed to import and to export. */
export const IMPORT_PERMISSIONS: Record<ImportEntityType, Permission> = {
  items: 'stock.edit',
  services: 'stock.edit',
  clients: 'clients.edit',
};
export const ANY_IMPORT_PERMISSION = uniq(Object.values(IMPORT_PERMISSIONS));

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
  labour_hours: 'Нормо-часы',
  last_name: 'Фамилия',
  middle_name: 'Отчество',
  phone: 'Телефон',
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
    'id',
  ],
  services: ['name', 'price', 'unit', 'labour_hours', 'id'],
  clients: [
    'name',
    'last_name',
    'middle_name',
    'phone',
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
    'id',
  ],
};

const COST_FIELDS: ImportField[] = ['cost', 'total_cost'];

export interface ImportScope {
  entityType: ImportEntityType;
  canViewCost: boolean;
}

export function listImportFields({ entityType, canViewCost }: ImportScope): ImportField[] {
  return ENTITY_FIELDS[entityType].filter((field) => canViewCost || !COST_FIELDS.includes(field));
}

export function getFieldLabel(entityType: ImportEntityType, field: ImportField): string {
  return entityType === 'clients' && field === 'name' ? 'Имя или ФИО' : IMPORT_FIELD_LABELS[field];
}
