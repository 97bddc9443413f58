import { REPAIRS, type Repair } from './repairs';

/** Each plan has three monthly instalments, so the second and the third plan are overdue. */
export const CREDIT_ORDERS: { daysAgo: number; repairs: Repair[]; paidCount: number }[] = [
  { daysAgo: 98, repairs: [REPAIRS.clutch], paidCount: 3 },
  { daysAgo: 73, repairs: [REPAIRS.timingBelt, REPAIRS.radiator], paidCount: 1 },
  { daysAgo: 35, repairs: [REPAIRS.clutch, REPAIRS.cvJoint], paidCount: 0 },
  { daysAgo: 42, repairs: [REPAIRS.frontStruts, REPAIRS.rearShocks], paidCount: 1 },
  { daysAgo: 12, repairs: [REPAIRS.alternator, REPAIRS.brakeDiscs], paidCount: 0 },
];

export const REFUNDED_ORDERS = [
  { daysAgo: 61, repairs: [REPAIRS.battery], reason: 'Аккумулятор не подошёл по полярности' },
  { daysAgo: 27, repairs: [REPAIRS.misfire], reason: 'Старая катушка оказалась исправной' },
  { daysAgo: 2, repairs: [REPAIRS.driveBelt], reason: 'Клиент привёз свой ролик' },
];

/** The only visit of each client whom the win-back list shows. */
export const LAPSED_ORDERS = [262, 238, 214, 196].flatMap((daysAgo) =>
  [REPAIRS.minorService, REPAIRS.brakeDiscs, REPAIRS.stabiliser].map((repair) => ({
    daysAgo,
    repairs: [repair],
  })),
);
