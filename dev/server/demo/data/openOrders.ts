import type { MechanicKey } from '../demoShop';
import type { ClientProfile } from './clients';
import { REPAIRS, type Repair } from './repairs';

export interface OpenOrder {
  column: 'intake' | 'in_progress' | 'ready';
  repair: Repair;
  mechanic?: MechanicKey;
  profile?: ClientProfile;
  /** The hour at which today's booking starts. */
  bookingHour?: number;
  /** Working hours from now. Negative for a late order. */
  promisedInHours?: number;
  prepaidPercent?: number;
  visibleDamage?: string;
  recommendation?: { repair: Repair; comment: string };
}

/** Oldest first. */
export const OPEN_ORDERS: OpenOrder[] = [
  { column: 'ready', repair: REPAIRS.automaticOil, mechanic: 'sergey' },
  { column: 'ready', repair: REPAIRS.misfire, mechanic: 'artem', prepaidPercent: 100 },
  {
    column: 'ready',
    repair: REPAIRS.majorService,
    mechanic: 'artem',
    profile: { name: 'Зуев Константин', plate: 'М554АУ96', model: 'Duster' },
    bookingHour: 9,
  },
  {
    column: 'in_progress',
    repair: REPAIRS.oilChange,
    mechanic: 'sergey',
    profile: { name: 'Фёдоров Игорь', plate: 'А123ВС77', model: 'Camry' },
    bookingHour: 11.5,
    promisedInHours: 1,
    prepaidPercent: 30,
    recommendation: {
      repair: REPAIRS.frontPads,
      comment: 'Осталось 3 мм накладки. Хватит примерно на 2 000 км.',
    },
  },
  {
    column: 'in_progress',
    repair: REPAIRS.frontStruts,
    mechanic: 'artem',
    profile: { name: 'Орлова Мария', plate: 'Н845ОР196', model: 'Rio' },
    bookingHour: 11.5,
    promisedInHours: -1,
    visibleDamage: 'Царапина на заднем бампере слева',
    recommendation: {
      repair: REPAIRS.wheelBearing,
      comment: 'Правый передний подшипник шумит и начал люфтить.',
    },
  },
  {
    column: 'in_progress',
    repair: REPAIRS.timingBelt,
    mechanic: 'denis',
    profile: { name: 'Гусев Пётр', plate: 'К902МТ96', model: 'Vesta' },
    bookingHour: 12,
    promisedInHours: 2,
    prepaidPercent: 100,
  },
  {
    column: 'in_progress',
    repair: REPAIRS.misfire,
    mechanic: 'sergey',
    profile: { name: 'Белова Алина', plate: 'Е317КХ66', model: 'Octavia' },
    bookingHour: 9,
    promisedInHours: 3,
  },
  {
    column: 'in_progress',
    repair: REPAIRS.clutch,
    mechanic: 'denis',
    bookingHour: 15.5,
    promisedInHours: 14,
    prepaidPercent: 50,
  },
  {
    column: 'in_progress',
    repair: REPAIRS.radiator,
    mechanic: 'artem',
    promisedInHours: 6,
    visibleDamage: 'Трещина на решётке радиатора',
  },
  { column: 'in_progress', repair: REPAIRS.stabiliser, mechanic: 'sergey', promisedInHours: 5 },
  {
    column: 'intake',
    repair: REPAIRS.brakeDiscs,
    mechanic: 'sergey',
    bookingHour: 14.5,
    promisedInHours: 7,
  },
  {
    column: 'intake',
    repair: REPAIRS.steering,
    mechanic: 'artem',
    bookingHour: 15.5,
    promisedInHours: 9,
  },
  {
    column: 'intake',
    repair: REPAIRS.cvJoint,
    mechanic: 'sergey',
    bookingHour: 17,
    promisedInHours: 13,
    visibleDamage: 'Скол на лобовом стекле',
  },
  { column: 'intake', repair: REPAIRS.diagnostics, profile: { plate: '', model: 'Jolion' } },
];
