import { getMarkingSerial } from '@domkrat/core/marking/markingCode';
import {
  commonFieldFormats,
  formatDecimal,
  formatFlag,
  formatKopecks,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';

export const stockFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  category_id: ['Категория', (id, tables) => tables.categories.get(String(id))?.name],
  sku: ['Артикул', formatText],
  alternative_skus: ['Другие артикулы', (skus) => [skus].flat().join(', ')],
  supplier_id: ['Поставщик', (id, tables) => tables.suppliers.get(String(id))?.name],
  barcode: ['Штрихкод', formatText],
  manufacturer: ['Производитель', formatText],
  storage_location: ['Место хранения', formatText],
  opening_qty: ['Начальный остаток', formatDecimal],
  min_qty: ['Минимальный остаток', formatDecimal],
  cost: ['Себестоимость', formatKopecks],
  expected_cost: ['Закупочная цена', formatKopecks],
  is_marked: ['Маркированный товар', formatFlag],
  is_excisable: ['Подакцизный товар', formatFlag],
  country_code: ['Код страны', formatText],
  customs_declaration: ['Таможенная декларация', formatText],
  open_container_code: ['Открытая тара', (code) => getMarkingSerial(String(code))],
  promo_pct: ['Процент механику', formatDecimal],
};
