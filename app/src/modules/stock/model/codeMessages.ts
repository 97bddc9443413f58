import { unitSchema } from '@domkrat/core/common/fieldSchemas';
import { formatQuantity } from '@domkrat/core/common/numberFormat';
import type { StockResponseCode } from '@domkrat/core/stock/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const stockCodeMessages: CodeMessages<StockResponseCode> = {
  negative_stock: ({ name, qty, unit, source }) => {
    if (source === 'order') {
      return `«${String(name)}»: на складе не хватает. Закажите или оформите приход.`;
    }

    const quantityText = formatQuantity(Number(qty), unitSchema.catch('piece').parse(unit));
    return `«${String(name)}»: остаток ${quantityText}. Оформите приход или пересчитайте товар.`;
  },
  duplicate_barcode: ({ name }) => `Такой штрихкод уже есть у товара «${String(name)}».`,
  cost_from_lots: ({ name }) =>
    `Закупка «${String(name)}» не изменилась: она взята со склада. Исправьте приход или себестоимость товара.`,
  duplicate_sku: ({ name }) => `Такой артикул уже есть у товара «${String(name)}».`,
  duplicate_category: 'Такая категория уже есть. Введите другое название.',
  category_deleted: ({ name }) =>
    `Категорию «${String(name)}» удалили. Товар сохранён без категории.`,
  counts_skipped: ({ skipped_count }) =>
    `Пропущено товаров: ${Number(skipped_count)}. Их уже пересчитали позже вас.`,
};
