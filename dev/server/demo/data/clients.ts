export const FIRST_NAMES = {
  male: 'Александр Алексей Андрей Антон Вадим Валерий Владимир Дмитрий Евгений Егор Иван Илья Кирилл Константин Максим Михаил Никита Николай Олег Павел Роман Руслан Тимур Юрий'.split(
    ' ',
  ),
  female:
    'Алина Анастасия Виктория Дарья Екатерина Елена Ирина Ксения Марина Наталья Светлана Татьяна Юлия'.split(
      ' ',
    ),
};

export const PHONE_CODES = ['907', '935', '972', '975'];
export const PLATE_REGIONS = [
  '50',
  '77',
  '90',
  '97',
  '150',
  '177',
  '190',
  '750',
  '777',
  '790',
  '799',
];

export const VEHICLE_MODELS: [
  make: string,
  model: string,
  vinPrefix: string,
  minYear: number,
  maxYear: number,
][] = [
  ['Lada', 'Vesta', 'XTAGFL11', 2016, 2024],
  ['Lada', 'Granta', 'XTA21904', 2013, 2024],
  ['Lada', 'Largus', 'XTAKS045', 2014, 2021],
  ['Kia', 'Rio', 'Z94C241B', 2013, 2022],
  ['Kia', 'Sportage', 'XWEPH81A', 2014, 2022],
  ['Kia', 'Ceed', 'XWEHM512', 2013, 2021],
  ['Hyundai', 'Solaris', 'Z94K241C', 2012, 2022],
  ['Hyundai', 'Creta', 'Z94G2811', 2016, 2022],
  ['Toyota', 'Camry', 'XW7BF4FK', 2012, 2021],
  ['Toyota', 'RAV4', 'XW7RDREV', 2016, 2021],
  ['Volkswagen', 'Polo', 'XW8ZZZ61', 2012, 2021],
  ['Volkswagen', 'Tiguan', 'XW8ZZZ5N', 2013, 2021],
  ['Skoda', 'Octavia', 'XW8AC4NE', 2014, 2021],
  ['Skoda', 'Rapid', 'XW8AG2NH', 2015, 2021],
  ['Renault', 'Duster', 'X7LHSRGA', 2013, 2021],
  ['Renault', 'Logan', 'X7L4SRAT', 2012, 2021],
  ['Nissan', 'Qashqai', 'Z8NFBAJ1', 2015, 2021],
  ['Ford', 'Focus', 'X9FMXXEE', 2011, 2019],
  ['Mazda', 'CX-5', 'RUMKE897', 2014, 2021],
  ['Mitsubishi', 'Outlander', 'Z8TXTGF2', 2013, 2021],
  ['Haval', 'Jolion', 'XZGEE04A', 2021, 2025],
  ['Chery', 'Tiggo 7 Pro', 'LVVDB21B', 2021, 2024],
  ['Geely', 'Coolray', 'Y4K8622Z', 2020, 2024],
];

export const CLIENT_NOTES = [
  'Звонить после 18:00',
  'Просит сохранять снятые детали',
  'Ставит только оригинальные запчасти',
  'Любые доплаты согласовывать заранее',
  'Секретка от колёс в бардачке',
  'Обычно ждёт в сервисе',
];

/** Replaces the generated values of a client and their vehicle. */
export interface ClientProfile {
  name?: string;
  plate?: string;
  model?: string;
  notes?: string;
  /** Makes the client a company. */
  taxId?: string;
}

/** Companies and owners of foreign plates. */
export const SPECIAL_PROFILES: ClientProfile[] = [
  {
    name: 'ООО «Химки-Курьер»',
    taxId: '5047001016',
    model: 'Largus',
    notes: 'Акт отдавать водителю в двух экземплярах',
  },
  { name: 'Ковалевич Андрей', plate: '4821AB7', model: 'Coolray', notes: 'Номера Беларуси' },
  {
    name: 'ООО «Такси Левобережье»',
    taxId: '5047002027',
    model: 'Rapid',
    notes: 'Машина на линии, брать без очереди',
  },
  { name: 'Саркисян Арам', plate: '35OS777', model: 'Camry', notes: 'Номера Армении' },
  { name: 'ИП Ветрова Н. С.', taxId: '504700303019', model: 'Largus', notes: 'Доставка цветов' },
  { name: 'Ахметов Ерлан', plate: '512KZA02', model: 'RAV4', notes: 'Номера Казахстана' },
];
