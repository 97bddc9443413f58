import { requireData, type TestEmployee } from './testClient';

/** `float` is in kopecks. */
export function openTestShift(employee: TestEmployee, float = 0) {
  return requireData(employee.post('/shifts', { float }));
}

export function closeTestShift(employee: TestEmployee, shift: { id: string }, countedCash = 0) {
  return requireData(employee.post(`/shifts/${shift.id}/close`, { counted_cash: countedCash }));
}

export async function getExpectedCash(employee: TestEmployee, shift: { id: string }) {
  return (await requireData(employee.get(`/shifts/${shift.id}`))).expected_cash;
}
