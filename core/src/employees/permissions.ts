export const ROLES = ['director', 'admin', 'mechanic', 'cashier'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  director: 'Директор',
  admin: 'Администратор',
  mechanic: 'Механик',
  cashier: 'Кассир',
};

export const TILL_MODES = ['mechanic', 'cashier'] as const;
export type TillMode = (typeof TILL_MODES)[number];

export const PERMISSIONS = [
  'orders.edit',
  'orders.manage',
  'clients.view_contacts',
  'clients.edit',
  'schedule.edit',
  'stock.edit',
  'suppliers.manage',
  'cost.view',
  'marketing.manage',
  'till.operate',
  'revenue.view',
  'payments.refund',
  'invoices.manage',
  'balances.adjust',
  'finance.view',
  'payroll.manage',
  'knowledge.edit',
  'settings.manage',
  'team.manage',
] as const;
export type Permission = (typeof PERMISSIONS)[number];
export type PermissionOverrides = Partial<Record<Permission, boolean>>;

/** One permission, any of several, or `authenticated` for every signed-in employee. */
export type PermissionRequirement = Permission | readonly Permission[] | 'authenticated';

const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  director: PERMISSIONS,
  admin: [
    'orders.edit',
    'orders.manage',
    'clients.view_contacts',
    'clients.edit',
    'schedule.edit',
    'stock.edit',
    'suppliers.manage',
    'cost.view',
    'marketing.manage',
    'till.operate',
    'revenue.view',
    'invoices.manage',
  ],
  mechanic: ['orders.edit', 'till.operate', 'revenue.view'],
  cashier: ['clients.view_contacts', 'till.operate', 'revenue.view', 'payments.refund'],
};

/** The screens of `impliedBy` show what `permission` protects, so no override can deny it. */
export const IMPLIED_PERMISSIONS: readonly { permission: Permission; impliedBy: Permission }[] = [
  { permission: 'clients.view_contacts', impliedBy: 'clients.edit' },
  { permission: 'cost.view', impliedBy: 'suppliers.manage' },
];

/** Applies the employee's overrides and the till mode to the role's defaults. */
export function resolvePermissions(
  { role, permissions: overrides }: { role: Role; permissions: PermissionOverrides },
  tillMode: TillMode,
): ReadonlySet<Permission> {
  if (role === 'director') {
    return new Set(PERMISSIONS);
  }

  // The app can receive a role from a newer server. Such a role has no defaults here.
  const roleDefaults = role in ROLE_PERMISSIONS ? ROLE_PERMISSIONS[role] : [];
  const permissions = new Set(
    PERMISSIONS.filter((name) => overrides[name] ?? roleDefaults.includes(name)),
  );

  for (const { permission, impliedBy } of IMPLIED_PERMISSIONS) {
    if (permissions.has(impliedBy)) permissions.add(permission);
  }

  if (tillMode === 'cashier' && role !== 'cashier') {
    permissions.delete('till.operate');
  }

  // By default a mechanic sees revenue only while they may operate the till.
  if (role === 'mechanic' && !permissions.has('till.operate') && !overrides['revenue.view']) {
    permissions.delete('revenue.view');
  }

  return permissions;
}

export function hasPermission(
  permissions: ReadonlySet<Permission>,
  requirement: PermissionRequirement,
): boolean {
  if (requirement === 'authenticated') return true;
  if (typeof requirement === 'string') return permissions.has(requirement);
  return requirement.some((permission) => permissions.has(permission));
}
