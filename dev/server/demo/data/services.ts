import { randomUUID } from 'node:crypto';
import { convertToKopecks } from '@domkrat/core/common/money';

export interface DemoService {
  id: string;
  name: string;
  price: number;
  labour_hours: number;
}

function defineService(name: string, roubles: number, labour_hours: number): DemoService {
  return { id: randomUUID(), name, price: convertToKopecks(roubles), labour_hours };
}

export const SERVICES = {
  engineOil: defineService('Замена масла и фильтра', 1500, 0.5),
  airFilter: defineService('Замена воздушного фильтра', 400, 0.2),
  cabinFilter: defineService('Замена салонного фильтра', 600, 0.3),
  fuelFilter: defineService('Замена топливного фильтра', 2200, 0.8),
  sparkPlugs: defineService('Замена свечей зажигания', 1400, 0.5),
  ignitionCoil: defineService('Замена катушки зажигания', 700, 0.3),
  engineDiagnostics: defineService('Компьютерная диагностика', 2000, 0.7),
  chassisDiagnostics: defineService('Диагностика ходовой', 1200, 0.5),
  purchaseInspection: defineService('Осмотр перед покупкой', 4500, 1.5),
  frontPads: defineService('Замена передних колодок', 1800, 0.7),
  rearPads: defineService('Замена задних колодок', 2100, 0.8),
  brakeDiscs: defineService('Замена тормозных дисков', 3400, 1.2),
  brakeFluid: defineService('Замена тормозной жидкости', 1800, 0.7),
  calipers: defineService('Обслуживание суппортов', 2800, 1),
  frontStruts: defineService('Замена передних стоек', 5600, 2),
  rearShocks: defineService('Замена задних амортизаторов', 3600, 1.3),
  stabiliserLinks: defineService('Замена стоек стабилизатора', 1800, 0.7),
  ballJoint: defineService('Замена шаровой опоры', 1900, 0.7),
  controlArm: defineService('Замена рычага подвески', 2700, 1),
  bushings: defineService('Замена сайлентблоков', 4200, 1.6),
  wheelBearing: defineService('Замена подшипника ступицы', 3500, 1.3),
  tieRodEnds: defineService('Замена рулевых наконечников', 2200, 0.8),
  alignment: defineService('Сход-развал', 2900, 1),
  timingBelt: defineService('Замена ремня ГРМ', 7500, 2.5),
  driveBelt: defineService('Замена приводного ремня', 1700, 0.6),
  waterPump: defineService('Замена помпы', 2600, 1),
  thermostat: defineService('Замена термостата', 2500, 1),
  radiator: defineService('Замена радиатора', 4800, 1.8),
  coolant: defineService('Замена антифриза', 1800, 0.7),
  valveCoverGasket: defineService('Замена прокладки клапанной крышки', 2900, 1.1),
  injectors: defineService('Промывка форсунок', 3800, 1.3),
  throttle: defineService('Чистка дроссельной заслонки', 1900, 0.7),
  clutch: defineService('Замена сцепления', 12_500, 4),
  automaticOil: defineService('Замена масла в АКПП', 4200, 1.5),
  manualOil: defineService('Замена масла в МКПП', 1200, 0.4),
  cvJoint: defineService('Замена ШРУСа', 3600, 1.3),
  battery: defineService('Замена аккумулятора', 600, 0.3),
  alternator: defineService('Замена генератора', 3500, 1.3),
  starter: defineService('Замена стартера', 3200, 1.2),
  bulbs: defineService('Замена ламп в фарах', 800, 0.3),
  airConditioner: defineService('Заправка кондиционера', 3500, 1),
  tyres: defineService('Шиномонтаж с балансировкой', 3200, 1),
};
