import { describe, expect, it } from 'vitest';
import { resolvePermissions, type Role } from './permissions';

describe('resolvePermissions', () => {
  it('grants only the overrides to an unknown role', () => {
    const employee = { role: 'storekeeper' as Role, permissions: { 'stock.edit': true } };

    expect([...resolvePermissions(employee, 'mechanic')]).toEqual(['stock.edit']);
  });

  it('gives a mechanic the till and revenue in mechanic mode', () => {
    const permissions = resolvePermissions({ role: 'mechanic', permissions: {} }, 'mechanic');

    expect([...permissions]).toEqual(['orders.edit', 'till.operate', 'revenue.view']);
  });

  it('removes the till and revenue from a mechanic in cashier mode', () => {
    const employee = { role: 'mechanic', permissions: { 'till.operate': true } };

    expect([...resolvePermissions(employee, 'cashier')]).toEqual(['orders.edit']);
  });

  it('applies overrides to the role defaults', () => {
    const overrides = { 'payments.refund': false, 'finance.view': true };

    const permissions = resolvePermissions({ role: 'cashier', permissions: overrides }, 'cashier');

    expect([...permissions]).toEqual([
      'clients.view_contacts',
      'till.operate',
      'revenue.view',
      'finance.view',
    ]);
  });

  it('grants cost.view with suppliers.manage, despite an override', () => {
    const admin = { role: 'admin', permissions: { 'cost.view': false } } as const;

    expect(resolvePermissions(admin, 'mechanic').has('cost.view')).toBe(true);
  });

  it('grants clients.view_contacts with clients.edit, despite an override', () => {
    const overrides = { 'clients.edit': true, 'clients.view_contacts': false };

    expect(resolvePermissions({ role: 'mechanic', permissions: overrides }, 'mechanic')).toContain(
      'clients.view_contacts',
    );
  });

  it('ignores overrides for a director', () => {
    const employee = { role: 'director', permissions: { 'team.manage': false } };

    expect(resolvePermissions(employee, 'cashier')).toContain('team.manage');
  });
});
