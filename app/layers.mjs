const FOUNDATION = 1;
const RECORDS = 2;
const DOMAIN = 3;
const FEATURES = 4;
const WORKFLOWS = 5;
const OVERVIEWS = 6;

/** The layer of each directory in src/modules. A module imports only lower layers. */
export const appLayers = {
  auth: FOUNDATION,
  documents: FOUNDATION,
  fiscal: FOUNDATION,
  media: FOUNDATION,
  notifications: FOUNDATION,

  clients: RECORDS,
  employees: RECORDS,
  knowledge: RECORDS,
  shifts: RECORDS,
  stock: RECORDS,

  catalogue: DOMAIN,
  dueServices: DOMAIN,
  imports: DOMAIN,
  messages: DOMAIN,
  orders: DOMAIN,
  organisations: DOMAIN,
  payroll: DOMAIN,
  suppliers: DOMAIN,
  tyreSets: DOMAIN,

  conversations: FEATURES,
  finance: FEATURES,
  goodsReceipts: FEATURES,
  marketing: FEATURES,
  onlineBooking: FEATURES,
  orderDocuments: FEATURES,
  orderLines: FEATURES,
  parts: FEATURES,
  payments: FEATURES,
  recommendations: FEATURES,
  schedule: FEATURES,
  telephony: FEATURES,
  widgets: FEATURES,

  board: WORKFLOWS,
  counterSale: WORKFLOWS,
  inspections: WORKFLOWS,
  intake: WORKFLOWS,
  invoices: WORKFLOWS,
  tyreStorage: WORKFLOWS,

  audit: OVERVIEWS,
  clientCard: OVERVIEWS,
  home: OVERVIEWS,
  more: OVERVIEWS,
  orderCard: OVERVIEWS,
  team: OVERVIEWS,
};
