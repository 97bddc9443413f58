import { describe, expect, it } from 'vitest';
import { selectAssigneeId } from './selectAssigneeId';

const ADMIN = { id: 'admin', role: 'admin' } as const;

describe('selectAssigneeId', () => {
  it('selects an author who is a mechanic', () => {
    expect(selectAssigneeId({ id: 'author', role: 'mechanic' }, [{ mechanic_id: 'first' }])).toBe(
      'author',
    );
  });

  it("selects the order's only assignee for another author", () => {
    expect(selectAssigneeId(ADMIN, [{ mechanic_id: 'first' }, { mechanic_id: null }])).toBe(
      'first',
    );
  });

  it('returns null when the order has several assignees', () => {
    expect(
      selectAssigneeId(ADMIN, [{ mechanic_id: 'first' }, { mechanic_id: 'second' }]),
    ).toBeNull();
  });
});
