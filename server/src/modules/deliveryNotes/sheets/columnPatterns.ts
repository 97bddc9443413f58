const AMOUNT = '(общая)?(сумма|стоимость)';
const PRICE = '(цена|закупочнаяцена|стоимость(за)?ед)';
const SUFFIX = '(в?руб(лей|лях)?|коп|р|rub|за(1|ед|единицу|шт)+|товара|закупки)*$';
const WITH_VAT = '(с|сучетом|вкл|включая|втч)(ндс|налог)';
const WITHOUT_VAT = 'без(учета)?(ндс|налог)';
const NOT_PURCHASE = '(?!.*(розн|производител|изготовител|рекоменд|безскидки|продаж|usd|eur|[$€]))';

/**
 * The patterns of each field's compacted titles, from the most specific to the least. A title
 * belongs to the first field that matches it. `amount` and `price` do not say whether VAT is included.
 */
const TITLE_SOURCES = {
  lineNumber: ['(№|n|no|#|пп)(пп|поз|строки)?$|(номер|№)(попорядку|пп)'],
  name: [
    '(товар|полное)?(наименование|название)(?!стран|ед|поставщ|покупат|производ|бренд)',
    '(товары?(работы|и?услуг[аи])*|номенклатура|запчасть|деталь|продукция|name)$',
    'описание|description$',
  ],
  sku: [
    '(товар)?артикул(?!.*(получател|покупател))|(арт|sku)$',
    '(каталожный|кат)(номер|№)|(номер|№|код)(детали|запчасти|покаталогу|производителя)|oem',
    '(товар)?код(товара.*|номенклатуры|поставщика)?$',
  ],
  barcode: ['штрихкод|(шк|ean|ean13)$'],
  manufacturer: ['(производитель|изготовитель|бр[еэ]нд|фирма|brand)$'],
  countryCode: ['страна.*код|кодстраны'],
  customsDeclaration: ['(регистрационный)?(номер|№)(таможенной)?декларации|(номер|№)?гтд'],
  unit: ['(ед|единицы?|единица)($|изм)(?!.*(код|океи))'],
  qty: [
    '(количество|колво)(массанетто|отпущено|отгружено|факт)|(отгружено|отпущено)$',
    '(количество|колво|колич|кол|кво|qty|quantity)(объем|шт|штук|ед|единиц|товара)?$',
  ],
  vatRate: ['(ндс|налоговая)?ставка|(ндс%|%ндс)$'],
  vat: ['сумма(ндс|налога)|(втч|втомчисле)?ндс'],
  grossPrice: [`${NOT_PURCHASE}${PRICE}.*${WITH_VAT}`],
  netPrice: [`${NOT_PURCHASE}${PRICE}.*${WITHOUT_VAT}|ценатариф`],
  price: [`цена(соскидкой|сучетомскидки)${SUFFIX}`, `(${PRICE}|price)${SUFFIX}`],
  grossAmount: [`${NOT_PURCHASE}(${AMOUNT}|всего|итого).*${WITH_VAT}`],
  netAmount: [`${NOT_PURCHASE}(${AMOUNT}|всего|итого).*${WITHOUT_VAT}`],
  amount: [
    `${AMOUNT}(соскидкой|сучетомскидки)${SUFFIX}`,
    `(всего|итого)${SUFFIX}`,
    `(${AMOUNT}|total|amount)${SUFFIX}`,
  ],
};

export type NoteField = keyof typeof TITLE_SOURCES;

export const COLUMN_PATTERNS = (Object.keys(TITLE_SOURCES) as NoteField[]).flatMap((field) =>
  TITLE_SOURCES[field].map((source) => ({ field, pattern: new RegExp(`^(${source})`) })),
);

/** The columns that give a line's total, from the most reliable to the least. */
export const AMOUNT_FIELDS = ['grossAmount', 'amount', 'netAmount'] as const;
export const PRICE_FIELDS = ['grossPrice', 'price', 'netPrice'] as const;
export const MONEY_FIELDS = [...AMOUNT_FIELDS, ...PRICE_FIELDS];
