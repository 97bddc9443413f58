import { createEmptyTables } from '../../../sync/tables';
import { getAuthorName } from './getAuthorName';

describe('getAuthorName', () => {
  it.each([
    { action: 'recommendation.approved', employee_id: null, expectedName: 'Клиент' },
    { action: 'recommendation.approved', employee_id: 'uncached', expectedName: 'Сотрудник' },
    { action: 'receipt.duplicate_reversed', employee_id: null, expectedName: 'Автоматически' },
  ])('returns $expectedName for $action by $employee_id', ({ expectedName, ...entry }) => {
    expect(getAuthorName(entry, createEmptyTables())).toBe(expectedName);
  });
});
