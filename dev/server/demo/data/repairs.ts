import { ITEMS, type DemoItem } from './items';
import { SERVICES, type DemoService } from './services';

export interface Repair {
  complaint: string;
  /** The relative frequency in the history. */
  weight: number;
  services: DemoService[];
  parts: { item: DemoItem; qty: number }[];
}

function defineRepair(
  complaint: string,
  weight: number,
  serviceKeys: (keyof typeof SERVICES)[],
  qtyByItemKey: Partial<Record<keyof typeof ITEMS, number>> = {},
): Repair {
  return {
    complaint,
    weight,
    services: serviceKeys.map((key) => SERVICES[key]),
    parts: Object.entries(qtyByItemKey).map(([key, qty]) => ({
      item: ITEMS[key as keyof typeof ITEMS],
      qty,
    })),
  };
}

export const REPAIRS = {
  oilChange: defineRepair('Замена масла', 8, ['engineOil'], { oil5w30: 4.3, oilFilter: 1 }),
  minorService: defineRepair('Плановое ТО', 8, ['engineOil', 'airFilter', 'cabinFilter'], {
    oil5w40: 4,
    kiaOilFilter: 1,
    airFilter: 1,
    cabinFilter: 1,
    drainWasher: 1,
  }),
  majorService: defineRepair(
    'Большое ТО',
    5,
    ['engineOil', 'cabinFilter', 'sparkPlugs', 'brakeFluid'],
    { oil0w20: 4.5, toyotaOilFilter: 1, carbonFilter: 1, iridiumPlug: 4, brakeFluid: 1 },
  ),
  frontPads: defineRepair('Скрипят тормоза', 5, ['frontPads'], { frontPads: 1, brakeCleaner: 1 }),
  brakeDiscs: defineRepair('Биение при торможении', 5, ['brakeDiscs', 'frontPads'], {
    brakeDisc: 2,
    frontPads: 1,
    brakeCleaner: 1,
  }),
  calipers: defineRepair('Греется заднее колесо', 4, ['calipers', 'rearPads'], {
    rearPads: 1,
    caliperKit: 2,
    caliperGrease: 1,
  }),
  frontStruts: defineRepair('Стук в подвеске', 4, ['frontStruts', 'alignment'], {
    frontShock: 2,
    strutMount: 2,
  }),
  rearShocks: defineRepair('Раскачка кузова', 3, ['rearShocks'], { rearShock: 2 }),
  stabiliser: defineRepair('Стук на кочках', 5, ['chassisDiagnostics', 'stabiliserLinks'], {
    stabiliserLink: 2,
    stabiliserBush: 2,
  }),
  controlArm: defineRepair('Попал в яму', 3, ['controlArm', 'ballJoint', 'alignment'], {
    controlArm: 1,
    ballJoint: 1,
  }),
  bushings: defineRepair('Скрип подвески', 3, ['bushings', 'alignment'], { bushing: 4 }),
  steering: defineRepair('Люфт руля', 3, ['tieRodEnds', 'alignment'], { tieRodEnd: 2 }),
  wheelBearing: defineRepair('Гул на скорости', 4, ['wheelBearing'], { wheelBearing: 1 }),
  timingBelt: defineRepair('Ремень ГРМ', 4, ['timingBelt', 'waterPump'], {
    timingKit: 1,
    waterPump: 1,
    coolant: 2,
  }),
  driveBelt: defineRepair('Свист при запуске', 3, ['driveBelt'], { driveBelt: 1, tensioner: 1 }),
  thermostat: defineRepair('Долго прогревается', 3, ['thermostat', 'coolant'], {
    thermostat: 1,
    coolant: 6,
  }),
  radiator: defineRepair('Уходит антифриз', 2, ['radiator', 'coolant'], {
    radiator: 1,
    coolant: 6,
    hoseClamp: 4,
  }),
  oilLeak: defineRepair('Течь масла', 3, ['valveCoverGasket'], { valveCoverGasket: 1, sealant: 1 }),
  misfire: defineRepair('Троит двигатель', 4, ['engineDiagnostics', 'sparkPlugs', 'ignitionCoil'], {
    sparkPlug: 4,
    ignitionCoil: 1,
  }),
  fuelSystem: defineRepair('Плавают обороты', 3, ['injectors', 'throttle', 'fuelFilter'], {
    injectorCleaner: 1,
    throttleCleaner: 1,
    fuelFilter: 1,
  }),
  clutch: defineRepair('Буксует сцепление', 3, ['clutch', 'manualOil'], {
    clutchKit: 1,
    manualOil: 2,
    crankshaftSeal: 1,
  }),
  automaticOil: defineRepair('Толчки АКПП', 4, ['automaticOil'], {
    automaticOil: 7,
    gearboxFilter: 1,
  }),
  cvJoint: defineRepair('Хруст в повороте', 3, ['cvJoint'], { cvJoint: 1, cvBoot: 1 }),
  battery: defineRepair('Сел аккумулятор', 2, ['battery'], { battery60: 1 }),
  alternator: defineRepair('Нет зарядки', 1, ['alternator'], { alternator: 1 }),
  starter: defineRepair('Не заводится', 1, ['starter'], { starter: 1 }),
  headlight: defineRepair('Не горит фара', 3, ['bulbs'], { h7Bulb: 2, wipers: 1, washerFluid: 1 }),
  diagnostics: defineRepair('Диагностика', 2, ['engineDiagnostics']),
  inspection: defineRepair('Осмотр перед покупкой', 1, ['purchaseInspection']),
  tyres: defineRepair('Шиномонтаж', 3, ['tyres']),
};

export const PACKAGES = {
  'Замена масла': REPAIRS.oilChange,
  'ТО-1: масло и фильтры': REPAIRS.minorService,
  'ТО-2: большое обслуживание': REPAIRS.majorService,
  'Передние диски и колодки': REPAIRS.brakeDiscs,
  'ГРМ с помпой': REPAIRS.timingBelt,
};
