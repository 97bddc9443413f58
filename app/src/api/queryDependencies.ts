const ID_PATTERN = /[\da-f-]{36}/g;

/**
 * The database tables that each query reads, by path. A query that is not listed is fetched again
 * after every change. tests/guards/queryDependencies.test.ts compares each entry with its SQL.
 */
export const QUERY_DEPENDENCIES: Partial<Record<string, string[]>> = {
  '/audit-log': ['audit_entries', 'work_orders'],
  '/bookings': ['bookings'],
  '/bookings/:id': ['bookings'],
  '/clients/:id/bookings': ['bookings', 'clients', 'vehicles'],
  '/clients/:id/loyalty-entries': ['clients', 'loyalty_entries', 'vehicles', 'work_orders'],
  '/clients/:id/messages': ['clients', 'message_logs', 'vehicles'],
  '/docs/:id/acknowledgements': ['acknowledgements', 'docs'],
  '/expense-categories': ['expenses'],
  '/expenses': ['expenses'],
  '/expenses/:id': ['expenses'],
  '/inspections/:id': ['inspection_checks', 'inspections'],
  '/items/:id/movements': ['items', 'stock_movements', 'stocktakes', 'work_orders'],
  '/items/:id/price-changes': ['items', 'price_changes'],
  '/map-links': ['map_links'],
  '/messages': ['message_logs'],
  '/orders': ['clients', 'fiscal_documents', 'order_lines', 'vehicles', 'work_orders'],
  '/orders/:id': ['fiscal_documents', 'instalment_plans', 'order_lines', 'payments', 'work_orders'],
  '/orders/:id/history': ['audit_entries', 'work_orders'],
  '/orders/:id/inspections': ['inspection_checks', 'inspections', 'work_orders'],
  '/payroll': ['employees', 'pay_entries', 'pay_period_totals'],
  '/payroll/:id': ['employees', 'pay_entries', 'pay_period_totals'],
  '/reports/balances': ['instalment_plans', 'stock_lots', 'suppliers', 'work_orders'],
  '/reports/cash-flow-entries': [
    'bank_transfers',
    'cash_shifts',
    'clients',
    'employees',
    'expenses',
    'fiscal_documents',
    'pay_entries',
    'payments',
    'supplier_entries',
    'suppliers',
    'work_orders',
  ],
  '/reports/expenses': ['expenses'],
  '/reports/finance': ['finance_daily_totals'],
  '/reports/mechanics': [
    'absences',
    'bookings',
    'employees',
    'order_lines',
    'sale_daily_totals',
    'work_orders',
    'working_hours',
  ],
  '/reports/recommendations': ['recommendations'],
  '/reports/sales': ['bank_transfers', 'payments', 'sale_daily_totals', 'work_orders'],
  '/reports/top-sales': ['items', 'sale_entries', 'services', 'work_orders'],
  '/reports/unassigned-lines': ['order_lines', 'work_orders'],
  '/reports/unassigned-lines/count': ['order_lines', 'work_orders'],
  '/reviews': ['reviews'],
  '/reviews/summary': ['review_counts'],
  '/shifts': ['cash_collections', 'cash_shifts', 'fiscal_documents', 'payments'],
  '/shifts/:id': ['cash_collections', 'cash_shifts', 'fiscal_documents', 'payments'],
  '/shifts/:id/payments': ['cash_shifts', 'fiscal_documents', 'payments', 'work_orders'],
  '/stocktakes': ['stock_movements', 'stocktakes'],
  '/stocktakes/:id': ['stock_movements', 'stocktake_lines', 'stocktakes'],
  '/supplier-entries/:id': ['supplier_entries'],
  '/supplier-orders': ['supplier_orders'],
  '/supplier-orders/:id': ['supplier_orders'],
  '/suppliers/:id/entries': ['supplier_entries', 'suppliers'],
  '/vehicles/:id/inspections': [
    'clients',
    'inspection_checks',
    'inspections',
    'vehicles',
    'work_orders',
  ],
  '/winback/campaigns': ['message_logs', 'winback_campaigns', 'winback_skips'],
  '/winback/campaigns/:id': ['message_logs', 'winback_campaigns', 'winback_skips'],
  '/winback/clients': ['bookings', 'clients', 'message_logs', 'work_orders'],
};

export function isQueryAffected(path: string, changedTables: readonly string[]): boolean {
  const dependencies = QUERY_DEPENDENCIES[path.replace(ID_PATTERN, ':id')];
  if (!dependencies) {
    return true;
  }

  // Any query can use the organisation's settings.
  return changedTables.some((name) => name === 'organisations' || dependencies.includes(name));
}
