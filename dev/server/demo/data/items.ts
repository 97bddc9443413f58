import { randomUUID } from 'node:crypto';
import { convertToKopecks } from '@domkrat/core/common/money';
import type { Unit } from '@domkrat/core/common/quantity';
import { mapValues } from 'es-toolkit';

export interface DemoItem {
  id: string;
  category: { id: string; name: string };
  name: string;
  manufacturer: string;
  sku: string;
  unit: Unit;
  /** The current price. */
  price: number;
  /** The quantity that the planned deliveries leave in stock today. */
  targetQty: number;
  minQty: number;
}

type ItemRow = [
  name: string,
  manufacturer: string,
  sku: string,
  roubles: number,
  targetQty: number,
  minQty: number,
  unit?: Unit,
];

function defineCategory<Key extends string>(
  categoryName: string,
  rows: Record<Key, ItemRow>,
): Record<Key, DemoItem> {
  const category = { id: randomUUID(), name: categoryName };

  return mapValues(rows, (row: ItemRow) => {
    const [name, manufacturer, sku, roubles, targetQty, minQty, unit = 'piece'] = row;
    const price = convertToKopecks(roubles);
    return { id: randomUUID(), category, name, manufacturer, sku, unit, price, targetQty, minQty };
  });
}

export const ITEMS = {
  ...defineCategory('Масла', {
    oil5w30: ['Масло моторное 5W-30', 'Лукойл', '3149287', 899.9, 42, 20, 'liter'],
    oil5w40: ['Масло моторное 5W-40', 'ZIC', '162613', 1050, 36, 20, 'liter'],
    oil0w20: ['Масло моторное 0W-20', 'Idemitsu', '3583-004', 1400, 18, 8, 'liter'],
    oil10w40: ['Масло моторное 10W-40', 'Rolf', '322230', 520, 24, 8, 'liter'],
    automaticOil: ['Масло для АКПП', 'ZIC', '162665', 1150, 22, 10, 'liter'],
    cvtOil: ['Масло для вариатора', 'Idemitsu', '30455013', 1450, 16, 8, 'liter'],
    manualOil: ['Масло для МКПП 75W-90', 'Лукойл', '19545', 980, 9, 4, 'liter'],
  }),
  ...defineCategory('Фильтры', {
    oilFilter: ['Фильтр масляный', 'MANN', 'W712/95', 649.5, 2, 5],
    kiaOilFilter: ['Фильтр масляный Kia', 'Mobis', '26300-35505', 720, 11, 4],
    toyotaOilFilter: ['Фильтр масляный Toyota', 'Toyota', '04152-YZZA1', 890, 7, 3],
    ladaOilFilter: ['Фильтр масляный Lada', 'BIG Filter', 'GB-102M', 380, 12, 4],
    airFilter: ['Фильтр воздушный', 'Filtron', 'AP 139/5', 940, 10, 4],
    cabinFilter: ['Фильтр салона', 'MANN', 'CU1919', 860, 9, 4],
    carbonFilter: ['Фильтр салона угольный', 'MANN', 'CUK26009', 1650, 6, 2],
    fuelFilter: ['Фильтр топливный', 'Mahle', 'KL 756', 1850, 4, 2],
    gearboxFilter: ['Фильтр АКПП', 'JS Asakashi', 'JT21001K', 2400, 3, 1],
  }),
  ...defineCategory('Тормоза', {
    brakeDisc: ['Диск тормозной', 'TRW', 'DF4823', 4280, 6, 2],
    rearBrakeDisc: ['Диск тормозной задний', 'NiBK', 'RN1382', 3350, 4, 2],
    frontPads: ['Колодки передние', 'Sangsin', 'SP1399', 2950, 2, 3, 'set'],
    rearPads: ['Колодки задние', 'TRW', 'GDB1621', 2480, 5, 2, 'set'],
    caliperKit: ['Ремкомплект суппорта', 'Frenkit', '254045', 980, 6, 2],
    brakeHose: ['Шланг тормозной', 'TRW', 'PHB415', 1120, 4, 2],
    handbrakeCable: ['Трос ручного тормоза', 'Cofle', '10.7502', 1540, 2, 0],
  }),
  ...defineCategory('Подвеска', {
    frontShock: ['Амортизатор передний', 'KYB', '338106', 5900, 4, 2],
    rearShock: ['Амортизатор задний', 'KYB', '349098', 3950, 4, 2],
    strutMount: ['Опора стойки', 'SNR', 'KB657.27', 2150, 6, 2],
    stabiliserLink: ['Стойка стабилизатора', 'CTR', 'CLKH-46', 1180, 2, 4],
    stabiliserBush: ['Втулка стабилизатора', 'CTR', 'CVKH-104', 340, 14, 4],
    ballJoint: ['Опора шаровая', '555', 'SB-8002', 1690, 5, 2],
    controlArm: ['Рычаг передний', 'Lemförder', '35478 01', 6800, 2, 1],
    bushing: ['Сайлентблок рычага', 'Febi', '19958', 920, 10, 4],
    tieRodEnd: ['Наконечник рулевой', 'CTR', 'CEKH-48', 1390, 6, 2],
    wheelBearing: ['Подшипник ступицы', 'SKF', 'VKBA 3596', 4350, 3, 1],
    spring: ['Пружина задняя', 'Lesjöfors', '4237245', 2900, 2, 0],
  }),
  ...defineCategory('Двигатель', {
    timingKit: ['Ремень ГРМ с роликами', 'Gates', 'K015631XS', 8450, 3, 1, 'set'],
    driveBelt: ['Ремень приводной', 'Contitech', '6PK1823', 1480, 5, 2],
    tensioner: ['Ролик натяжной', 'INA', '531 0876 10', 2250, 3, 1],
    waterPump: ['Помпа', 'Luzar', 'LWP 0127', 3700, 3, 1],
    thermostat: ['Термостат', 'Vernet', 'TH6047.89J', 1950, 3, 1],
    radiator: ['Радиатор охлаждения', 'Luzar', 'LRc 08L4', 9800, 1, 0],
    valveCoverGasket: ['Прокладка крышки ГБЦ', 'Elring', '354.030', 1350, 4, 1],
    crankshaftSeal: ['Сальник коленвала', 'Corteco', '19036709B', 780, 5, 2],
    engineMount: ['Опора двигателя', 'Febest', 'HYM-SBRH', 4600, 2, 0],
  }),
  ...defineCategory('Трансмиссия', {
    clutchKit: ['Комплект сцепления', 'Valeo', '826818', 14_900, 2, 1, 'set'],
    cvJoint: ['ШРУС наружный', 'HDK', 'HY-019', 4700, 3, 1],
    cvBoot: ['Пыльник ШРУСа', 'Maruichi', '02-144', 890, 6, 2],
    driveSeal: ['Сальник привода', 'Corteco', '19033885B', 560, 6, 2],
  }),
  ...defineCategory('Электрика', {
    sparkPlug: ['Свеча зажигания', 'NGK', 'BKR6E', 390, -1, 4],
    iridiumPlug: ['Свеча иридиевая', 'Denso', 'IK20TT', 1150, 12, 4],
    ignitionCoil: ['Катушка зажигания', 'NGK', 'U5153', 3900, 3, 1],
    battery60: ['Аккумулятор 60 А·ч', 'АКОМ', '6СТ-60', 7900, 3, 1],
    battery75: ['Аккумулятор 75 А·ч', 'Тюмень', '6СТ-75L', 9600, 2, 1],
    alternator: ['Генератор 120 А', 'СтартВольт', 'LG 08L4', 13_400, 1, 0],
    starter: ['Стартер', 'СтартВольт', 'LSt 0801', 8700, 1, 0],
    h7Bulb: ['Лампа H7', 'Osram', '64210', 540, 3, 6],
    h4Bulb: ['Лампа H4', 'Philips', '12342PR', 420, 12, 4],
    w5wBulb: ['Лампа W5W', 'Osram', '2825', 70, 34, 10],
    absSensor: ['Датчик ABS', 'Bosch', '0 265 007 928', 2300, 2, 0],
    oxygenSensor: ['Датчик кислорода', 'Denso', 'DOX-0109', 5400, 2, 0],
  }),
  ...defineCategory('Жидкости', {
    coolant: ['Антифриз G12+', 'Sintec', '990464', 310, 28, 15, 'liter'],
    greenCoolant: ['Антифриз G11', 'Felix', '430206031', 260, 20, 10, 'liter'],
    brakeFluid: ['Тормозная жидкость DOT 4', 'Rosdot', '430101H03', 690, 8, 3, 'liter'],
    steeringFluid: ['Жидкость ГУР', 'Febi', '06161', 1250, 4, 2, 'liter'],
    washerFluid: ['Омыватель стёкол, 4 л', 'Lavr', 'Ln1314', 480, 15, 6],
  }),
  ...defineCategory('Расходники', {
    brakeCleaner: ['Очиститель тормозов', 'Lavr', 'Ln1495', 450, 17, 6],
    throttleCleaner: ['Очиститель дросселя', 'Abro', 'CC-200', 520, 8, 3],
    injectorCleaner: ['Очиститель форсунок', 'Lavr', 'ML101', 980, 6, 2],
    caliperGrease: ['Смазка для суппортов', 'ВМПАВТО', 'МС 1600', 350, 11, 4],
    sealant: ['Герметик прокладок', 'Reinz', '70-31414-10', 760, 5, 2],
    drainWasher: ['Шайба сливной пробки', 'Elring', '115.100', 60, 46, 20],
    hoseClamp: ['Хомут 25–40 мм', 'Norma', 'TORRO 25-40', 90, 38, 10],
    wipers: ['Щётки стеклоочистителя', 'Bosch', 'AR601S', 2100, 7, 3, 'set'],
  }),
};

/** The seller of one of these items earns a share of its price. */
export const PROMO_ITEMS = [
  ITEMS.wipers,
  ITEMS.carbonFilter,
  ITEMS.injectorCleaner,
  ITEMS.washerFluid,
];
