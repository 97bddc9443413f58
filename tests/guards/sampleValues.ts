import type { Route } from '@domkrat/server/http/route';
import { buildMarkingCode } from '../support/markingFixtures';
import { getMoscowInstant, SCHEDULE_DATE } from '../support/scheduleFixtures';
import { IMPORT_KEY, type PopulatedOrganisation } from './populatedOrganisation';
import { formatRoute, type JsonSchema } from './requestSchema';

const NEW_RECORD_ID = '00000000-0000-4000-8000-000000000001';

/** Resources whose table is not named after them. */
const TABLE_NAMES = {
  advisor: 'employees',
  column: 'board_columns',
  device: 'device_sessions',
  ids: 'notifications',
  line: 'order_lines',
  mechanic: 'employees',
  media: 'media_files',
  order: 'work_orders',
  original_order: 'work_orders',
  photo: 'media_files',
  previous: 'recommendations',
  replaced_entry: 'supplier_entries',
  service: 'services',
  source_client: 'clients',
  source_vehicle: 'vehicles',
  target_column: 'board_columns',
  template: 'inspection_templates',
  video: 'media_files',
};

/** Routes that accept only a company or a debt. */
const POOL_NAMES_BY_PATH = {
  '/bank-transfers': { client: 'companies' },
  '/clients/:id/advance-repayments': { client: 'companies' },
  '/orders/:id/debt-write-offs': { order: 'opening_debts' },
  '/orders/:id/debt-write-offs/reverse': { order: 'opening_debts' },
  '/orders/:id/cancel-import': { order: 'opening_debts' },
};

/** Fields with a rule that JSON Schema does not express. */
const VALUES_BY_FIELD_NAME = {
  // A declined recommendation ignores the offer of the request.
  answer: ['approved'],
  email: ['new-employee@domkrat.test'],
  end: [getMoscowInstant('16:00')],
  end_date: ['2027-01-31'],
  extra_phones: ['+79990001133'],
  first_due_date: ['2027-01-25'],
  key: [IMPORT_KEY],
  login: ['unknown@domkrat.test'],
  marking_code: [buildMarkingCode(1)],
  marking_codes: [buildMarkingCode(2)],
  new_marking_code: [buildMarkingCode(3)],
  period: ['2027-01'],
  phone: ['+79990001122'],
  plate: ['В456ОР96'],
  qr: ['t=20270115T1200&s=2000.00&fn=7281440500123456&i=415&fp=2883326683&n=1'],
  start_date: ['2027-01-01'],
};

const VALUES_BY_TYPE = {
  boolean: [true, false],
  date: [SCHEDULE_DATE],
  'date-time': [getMoscowInstant('15:00')],
  integer: [1, 2, 600],
  null: [null],
  number: [1],
  string: ['123456', ''],
};

function getSingular(name: string) {
  return name.replaceAll('-', '_').replace(/ies$/, 'y').replace(/s$/, '');
}

/** `client_id`, `client_ids` and the `id` of `/clients/:id` all name the table `clients`. */
function listRecordIds({ idsByTable }: PopulatedOrganisation, route: Route, fieldName: string) {
  const resourceName =
    fieldName === 'id'
      ? route.path.split('/:id')[0].split('/').at(-1)
      : fieldName.replace(/_ids?$/, '');
  const singularName = getSingular(resourceName);
  const tableName =
    POOL_NAMES_BY_PATH[route.path]?.[singularName] ??
    TABLE_NAMES[resourceName] ??
    TABLE_NAMES[singularName] ??
    Object.keys(idsByTable).find((name) => `_${getSingular(name)}`.endsWith(`_${singularName}`));

  if (!idsByTable[tableName]) {
    throw new Error(
      `No record matches ${fieldName} of ${formatRoute(route)}: extend createPopulatedOrganisation or TABLE_NAMES`,
    );
  }
  return idsByTable[tableName];
}

/** Lists plausible values for the scalar at `keys`. An id is that of a record of `organisation`. */
export function listSampleValues(
  organisation: PopulatedOrganisation,
  route: Route,
  keys: string[],
  schema: JsonSchema,
): unknown[] {
  const fieldName = keys.findLast((key) => key !== '0');

  if ('const' in schema) return [schema.const];

  if (fieldName === 'org_id') return [organisation.orgId];
  if (fieldName === 'request_id' && route.path === '/auth/verify') return [NEW_RECORD_ID];
  if (fieldName === 'token') return [organisation.orderLinkToken];
  if (fieldName === 'id' && keys[0] === 'body') return [NEW_RECORD_ID];
  if (schema.format === 'uuid') return listRecordIds(organisation, route, fieldName);
  // A further part must not overlap the first one.
  if (keys.includes('additional_slots') && schema.format === 'date-time')
    return [getMoscowInstant(fieldName === 'start' ? '17:00' : '18:00')];
  if (fieldName === 'share_pct') return [100];
  if (schema.type === 'string' && fieldName in VALUES_BY_FIELD_NAME)
    return VALUES_BY_FIELD_NAME[fieldName];
  if (schema.enum) return schema.enum;
  return VALUES_BY_TYPE[schema.format] ?? VALUES_BY_TYPE[schema.type] ?? VALUES_BY_TYPE.string;
}
