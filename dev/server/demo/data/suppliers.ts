import { randomUUID } from 'node:crypto';

export const SUPPLIERS = [
  {
    fields: {
      id: randomUUID(),
      name: 'Автодеталь-Север',
      phone: '+79070001122',
      tax_id: '5000318473',
      notes: 'Менеджер Ирина. Заказ до 16:00 привозят на следующее утро. Отсрочка 14 дней',
    },
    categoryNames: ['Тормоза', 'Подвеска', 'Двигатель', 'Трансмиссия'],
    invoicePrefix: 'АС',
  },
  {
    fields: {
      id: randomUUID(),
      name: 'МаслоОпт Химки',
      phone: '+79070004455',
      tax_id: '5000472098',
      notes: 'Доставка бесплатно от 15 000 ₽',
    },
    categoryNames: ['Масла', 'Фильтры', 'Жидкости', 'Расходники'],
    invoicePrefix: 'МО',
  },
  {
    fields: {
      id: randomUUID(),
      name: 'Искра-Автоэлектрика',
      phone: '+79070007788',
      tax_id: '5000583168',
      notes: 'Принимают старые аккумуляторы в зачёт',
    },
    categoryNames: ['Электрика'],
    invoicePrefix: 'ИА',
  },
];

export type DemoSupplier = (typeof SUPPLIERS)[number];
