import { ROLES, type Role } from '@domkrat/core/employees/permissions';

interface Logins {
  phone: string;
  email: string;
}

export function getDemoShopLogins(role: Role): Logins {
  return { phone: `+7900000000${ROLES.indexOf(role) + 1}`, email: `${role}@demo.test` };
}

export function getEmptyShopLogins(role: Role): Logins {
  return { phone: `+7900000001${ROLES.indexOf(role) + 1}`, email: `${role}@empty.test` };
}
