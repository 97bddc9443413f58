import { describe, expect, it } from 'vitest';
import { listUngrantablePermissions, setPermissionOverride } from './permissionGrants';

const admin = { role: 'admin', permissions: {} };
const mechanic = { role: 'mechanic', permissions: {} };
const cashier = { role: 'cashier', permissions: {} };

describe('listUngrantablePermissions', () => {
  it('finds a permission that a role change grants', () => {
    const change = { before: mechanic, after: cashier };

    expect(listUngrantablePermissions(admin, change, 'mechanic')).toEqual(['payments.refund']);
  });

  it('finds a permission that the removal of an override grants', () => {
    const before = { role: 'cashier', permissions: { 'payments.refund': false } };

    expect(listUngrantablePermissions(admin, { before, after: cashier }, 'mechanic')).toEqual([
      'payments.refund',
    ]);
  });

  it('finds a grant of the till that cashier mode hides', () => {
    const manager = { role: 'admin', permissions: { 'till.operate': false } };
    const change = { before: manager, after: admin };

    expect(listUngrantablePermissions(manager, change, 'cashier')).toEqual(['till.operate']);
  });

  it('ignores a permission that the employee already has', () => {
    expect(
      listUngrantablePermissions(admin, { before: cashier, after: cashier }, 'mechanic'),
    ).toEqual([]);
  });
});

describe('setPermissionOverride', () => {
  it('stores a value that differs from the role default', () => {
    expect(setPermissionOverride(mechanic, 'orders.edit', false, 'mechanic')).toEqual({
      'orders.edit': false,
    });
  });

  it('removes the override when the value returns to the role default', () => {
    const employee = { role: 'mechanic', permissions: { 'cost.view': true } };

    expect(setPermissionOverride(employee, 'cost.view', false, 'mechanic')).toEqual({});
  });

  it('stores revenue.view for a mechanic in cashier mode', () => {
    expect(setPermissionOverride(mechanic, 'revenue.view', true, 'cashier')).toEqual({
      'revenue.view': true,
    });
  });
});
