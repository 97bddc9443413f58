import { createEmptyTables } from '../../../sync/tables';
import { employeeActionDescriptions } from '../../employees/model/employeeActionDescriptions';
import { describeAuditEntry } from './describeAuditEntry';

describe('describeAuditEntry', () => {
  it('returns a generic title without values for an unknown action', () => {
    const entry = { action: 'warranty.extended', details: { reason: 'goodwill' } };

    expect(describeAuditEntry(entry, employeeActionDescriptions, createEmptyTables())).toEqual({
      title: 'Изменены данные',
      values: [],
    });
  });

  it('replaces an unknown enum value in the details with a generic label', () => {
    const entry = { action: 'employee.created', details: { name: 'Артём', role: 'storekeeper' } };

    const { values } = describeAuditEntry(entry, employeeActionDescriptions, createEmptyTables());

    expect(values).toEqual(['Артём, другое']);
  });
});
