import {
  commonFieldFormats,
  formatDecimal,
  formatKopecks,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';

export const stockFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  category_id: ['Категория', (id, tables) => tables.categories.get(String(id))?.name],
  sku: ['Артикул', formatText],
  barcode: ['Штрихкод', formatText],
  manufacturer: ['Производитель', formatText],
  storage_location: ['Место хранения', formatText],
  opening_qty: ['Начальный остаток', formatDecimal],
  min_qty: ['Минимальный остаток', formatDecimal],
  cost: ['Себестоимость', formatKopecks],
  expected_cost: ['Закупочная цена', formatKopecks],
  promo_pct: ['Процент механику', formatDecimal],
};
