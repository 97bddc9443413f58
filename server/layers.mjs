const FOUNDATION = 1;
const RECORDS = 2;
const OPERATIONS = 3;
const ACCOUNTS = 4;
const WORKFLOWS = 5;

/** The layer of each directory in src/modules. A module imports only lower layers. */
export const serverLayers = {
  audit: FOUNDATION,
  auth: FOUNDATION,
  dailyTotals: FOUNDATION,
  notifications: FOUNDATION,
  organisations: FOUNDATION,

  board: RECORDS,
  catalogue: RECORDS,
  clients: RECORDS,
  employees: RECORDS,
  fiscal: RECORDS,
  instalments: RECORDS,
  knowledge: RECORDS,
  media: RECORDS,
  orderLinks: RECORDS,
  recommendations: RECORDS,
  schedule: RECORDS,
  stock: RECORDS,
  telephony: RECORDS,

  messages: OPERATIONS,
  orders: OPERATIONS,
  reviews: OPERATIONS,
  shifts: OPERATIONS,

  dashboard: ACCOUNTS,
  finance: ACCOUNTS,
  marketing: ACCOUNTS,
  offers: ACCOUNTS,
  payroll: ACCOUNTS,
  suppliers: ACCOUNTS,

  arrival: WORKFLOWS,
  clientPage: WORKFLOWS,
  fiscalRegister: WORKFLOWS,
  imports: WORKFLOWS,
  inboundMessages: WORKFLOWS,
  onboarding: WORKFLOWS,
  payments: WORKFLOWS,
  sync: WORKFLOWS,
};
