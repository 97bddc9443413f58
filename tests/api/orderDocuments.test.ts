import { formatAmountInWords } from '@domkrat/app/modules/documents/model/amountInWords';
import { buildCompletionActDocument } from '@domkrat/app/modules/orderDocuments/model/completionActDocument';
import { buildWorkOrderDocument } from '@domkrat/app/modules/orderDocuments/model/workOrderDocument';
import { printPdf } from '@domkrat/dev/printPdf';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestClientWithVehicle } from '../support/clientFixtures';
import { buildGoodsLine, createTestOrder, SERVICE_LINE } from '../support/orderFixtures';
import { readPdf } from '../support/readPdf';
import { createTestItem } from '../support/stockFixtures';
import { requireData } from '../support/testClient';
import { createTestOrganisation } from '../support/testOrganisation';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

// 00:30 on 15 January in the organisation's time zone.
server.clock.setTime(new Date('2027-01-14T21:30:00Z'));
const { director } = await createTestOrganisation(server);
const item = await createTestItem(director);
const { client, vehicle } = await createTestClientWithVehicle(
  director,
  { address: 'ул. Мира, 5' },
  { year: 2019, vin: 'XW7BF4FK30S123456' },
);
const organisation = await requireData(
  director.patch('/organisation', {
    name: 'Автосервис на Репина',
    legal_name: 'ИП Соколов Андрей Викторович',
    tax_id: '123456789047',
    registration_number: '304500116000157',
    address: 'Химки, ул. Репина, 94',
    phone: '+74951234567',
    vat_rate: 'vat22',
    warranty_text: '30 дней на работы.',
  }),
);
const { changes } = await requireData(director.get('/sync'));
const printedBy = {
  ...changes.employees.find(({ id }) => id === director.id),
  name: 'Андрей Соколов',
};

const referenceOrder = await createOrder({
  mileage: 84_500,
  complaint: 'Плановая замена масла',
  visible_damage: 'Скол на капоте',
  promised_at: '2027-01-15T12:00:00Z',
  lines: [
    {
      ...SERVICE_LINE,
      unit: 'hour',
      qty: 1.5,
      price: 185_000,
      discount_pct: 7,
      mechanic_id: director.id,
    },
    { kind: 'goods', name: 'Масло 5W-30', unit: 'liter', qty: 4.3, price: 89_990, discount_pct: 7 },
    { ...buildGoodsLine(item), discount_pct: 7 },
    { kind: 'goods', name: 'Фильтр салона', qty: 1, price: 0, is_client_part: true },
  ],
});

function createOrder(fields: object) {
  return createTestOrder(director, { client_id: client.id, vehicle_id: vehicle.id, ...fields });
}

function buildDocumentData(order) {
  const employees = new Map([[printedBy.id, printedBy]]);
  return {
    order,
    client,
    vehicle,
    organisation,
    employees,
    printedBy,
    printedAt: '2027-01-16T09:00:00Z',
  };
}

async function printDocument(buildDocument: typeof buildWorkOrderDocument, order) {
  return readPdf(await printPdf(buildDocument(buildDocumentData(order)).markup));
}

describe('the work order PDF', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await printDocument(buildWorkOrderDocument, referenceOrder);
  });

  it.each([
    ['number and local date', 'Заказ-наряд № 1 от 15 января 2027 г.'],
    ['contractor', 'ИП Соколов Андрей Викторович ИНН 123456789047, ОГРНИП 304500116000157'],
    ["contractor's address", 'Химки, ул. Репина, 94'],
    ['client', 'Фёдоров Игорь Телефон +7 900 123-45-67 Адрес ул. Мира, 5'],
    ['vehicle', 'Toyota Camry, 2019 Госномер А123ВС77 VIN, № кузова XW7BF4FK30S123456'],
    ['deadline', 'Срок готовности 15.01.2027 15:00'],
    ['visible damage', 'Повреждения Скол на капоте'],
    ['service line', 'Замена масла Андрей Соколов 1,5 ч 1 850,00 7% 2 580,75'],
    ['goods line', 'Фильтр масляный W712/95, MANN 1 шт 649,50 7% 604,04'],
    ["client's part", 'соответствия 1 Фильтр салона 1 шт'],
    ['total and included VAT', 'Итого 6 783,49 ₽ В том числе НДС 22% 1 223,25 ₽'],
    ['payment procedure', 'Порядок оплаты: наличными'],
    ['warranty', 'Гарантия: 30 дней на работы.'],
    ["employee's position and name", 'Исполнитель: директор Андрей Соколов'],
  ])('prints the %s', (_fieldName, expectedText) => {
    expect(pdf.text).toContain(expectedText);
  });

  it('fits the reference order on one page', () => {
    expect(pdf.pages).toHaveLength(1);
  });
});

describe('a work order PDF with markup in a name and a half-kopeck total', () => {
  const name = 'Замена ШРУСа № 2 <b>, 1 500,00 ₽';
  let pdf;
  beforeAll(async () => {
    const order = await createOrder({
      lines: [{ ...SERVICE_LINE, name, price: 230, discount_pct: 5 }],
    });
    pdf = await printDocument(buildWorkOrderDocument, order);
  });

  it('prints every character as typed', () => {
    expect(pdf.text).toContain(name);
  });

  it('rounds the line and the total half up', () => {
    expect(pdf.text).toContain('2,30 5% 2,19 Всего 2,19 Итого 2,19 ₽');
  });
});

describe('a work order PDF with 60 long lines', () => {
  let pages: string[];
  beforeAll(async () => {
    const name = `Снятие ${'и установка переднего подрамника '.repeat(4)}в сборе`;
    const order = await createOrder({ lines: Array(60).fill({ ...SERVICE_LINE, name }) });
    ({ pages } = await printDocument(buildWorkOrderDocument, order));
  });

  function countPerPage(text: string) {
    return pages.map((page) => page.split(text).length - 1);
  }

  it('prints every line', () => {
    expect(pages.join().match(/Снятие/g)).toHaveLength(60);
  });

  it('splits no row between pages', () => {
    expect(countPerPage('сборе')).toEqual(countPerPage('Снятие'));
  });

  it('repeats the table header on the second page', () => {
    expect(pages[1]).toContain('№ Наименование Механик Кол-во');
  });

  it('keeps the totals on the page of the signatures', () => {
    expect(pages.at(-1)).toMatch(/Итого 120 000,00 ₽.*подпись/);
  });
});

describe('a work order PDF with marked damage, accepted after its estimate', () => {
  let pdf;
  beforeAll(async () => {
    pdf = await printDocument(buildWorkOrderDocument, {
      ...referenceOrder,
      created_at: '2027-01-08T09:00:00Z',
      damage_marks: [{ body_part: 'front_left_door', kind: 'dent' }],
    });
  });

  it.each(['№ 1 от 15 января 2027 г.', 'Принят 15.01.2027', 'Передняя левая дверь: вмятина'])(
    'prints %s',
    (expectedText) => {
      expect(pdf.text).toContain(expectedText);
    },
  );
});

describe('an order of 44 lines with a warranty text of a whole page', () => {
  it.each([
    ['work order', buildWorkOrderDocument],
    ['act', buildCompletionActDocument],
  ])('keeps the totals on the page of the signatures in its %s', async (_name, buildDocument) => {
    const data = buildDocumentData(await createOrder({ lines: Array(44).fill(SERVICE_LINE) }));
    const warranty_text = 'На работы 30 дней.\n'.repeat(60);

    const { markup } = buildDocument({ ...data, organisation: { ...organisation, warranty_text } });

    expect((await readPdf(await printPdf(markup))).pages.at(-1)).toMatch(
      /Итого 88 000,00 ₽.*подпись/,
    );
  });
});

describe('the completion act PDF', () => {
  let pdf;
  beforeAll(async () => {
    const balance = { points_spent: 500, paid: 200_000, amount_due: 428_349 };
    pdf = await printDocument(buildCompletionActDocument, { ...referenceOrder, ...balance });
  });

  it.each([
    ['print date before handover', 'Акт выполненных работ № 1 от 16 января 2027 г.'],
    ['total net of points', 'Скидка баллами −500,00 ₽ Итого 6 283,49 ₽'],
    ['amount in words', 'Шесть тысяч двести восемьдесят три рубля 49 копеек'],
    ['balance', 'Оплачено 2 000,00 ₽ К оплате 4 283,49 ₽'],
  ])('prints the %s', (_fieldName, expectedText) => {
    expect(pdf.text).toContain(expectedText);
  });
});

describe('buildWorkOrderDocument', () => {
  it('names the unpriced parts that the total omits', () => {
    const data = { ...buildDocumentData(referenceOrder), unpricedLines: [{ name: 'Стойка' }] };

    expect(buildWorkOrderDocument(data).markup).toContain('цена которых уточняется: Стойка.');
  });

  it.each([
    [{ status: 'draft' }, 'Предварительный расчёт 1.pdf'],
    [{ number: null }, 'Заказ-наряд без номера.pdf'],
  ])('names the file of an order with %o', (fields, expectedName) => {
    const data = buildDocumentData({ ...referenceOrder, ...fields });

    expect(buildWorkOrderDocument(data).fileName).toBe(expectedName);
  });
});

describe('formatAmountInWords', () => {
  it.each([
    [0, 'Ноль рублей 00 копеек'],
    [2_100_101, 'Двадцать одна тысяча один рубль 01 копейка'],
    [200_050, 'Две тысячи рублей 50 копеек'],
  ])('spells %i kopecks', (amount, expectedText) => {
    expect(formatAmountInWords(amount)).toBe(expectedText);
  });
});
