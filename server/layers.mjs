const FOUNDATION = 1;
const LINES = 2;
const RECORDS = 3;
const OPERATIONS = 4;
const ACCOUNTS = 5;
const WORKFLOWS = 6;

/** The layer of each directory in src/modules. A module imports only lower layers. */
export const serverLayers = {
  audit: FOUNDATION,
  auth: FOUNDATION,
  dailyTotals: FOUNDATION,
  dueServices: FOUNDATION,
  notifications: FOUNDATION,
  organisations: FOUNDATION,

  // Both orders and stock change order lines and their sale entries.
  orderLines: LINES,
  // Both the till and the allocation of transfers write payments.
  paymentEntries: LINES,

  board: RECORDS,
  catalogue: RECORDS,
  checkHistories: RECORDS,
  clients: RECORDS,
  deliveryNotes: RECORDS,
  employees: RECORDS,
  fiscal: RECORDS,
  instalments: RECORDS,
  invoices: RECORDS,
  knowledge: RECORDS,
  media: RECORDS,
  orderLinks: RECORDS,
  recommendations: RECORDS,
  schedule: RECORDS,
  stock: RECORDS,
  telephony: RECORDS,
  tyreStorage: RECORDS,

  inspections: OPERATIONS,
  installation: OPERATIONS,
  messages: OPERATIONS,
  orders: OPERATIONS,
  reviews: OPERATIONS,
  shifts: OPERATIONS,

  balances: ACCOUNTS,
  bankTransfers: ACCOUNTS,
  dashboard: ACCOUNTS,
  finance: ACCOUNTS,
  marketing: ACCOUNTS,
  offers: ACCOUNTS,
  onlineBooking: ACCOUNTS,
  payroll: ACCOUNTS,
  suppliers: ACCOUNTS,

  arrival: WORKFLOWS,
  clientPage: WORKFLOWS,
  fiscalRegister: WORKFLOWS,
  imports: WORKFLOWS,
  inboundMessages: WORKFLOWS,
  onboarding: WORKFLOWS,
  parts: WORKFLOWS,
  payments: WORKFLOWS,
  sync: WORKFLOWS,
};
