import { appStorage } from '../../../common/appStorage';
import { createStocktakeDraft } from './createStocktakeDraft';

const item = { id: 'filter', qty: 5 };

async function loadDraft(employeeId = 'admin') {
  const draft = createStocktakeDraft({
    employeeId,
    storage: appStorage,
    getServerTime: () => '2027-03-10T10:00:00.000Z',
    onStorageError: (error) => {
      throw error;
    },
  });
  await draft.loadStoredCounts();
  return draft;
}

async function readStoredCounts(employeeId?: string) {
  return (await loadDraft(employeeId)).store.getState().countsByItemId;
}

beforeEach(() => appStorage.clear());

describe('createStocktakeDraft', () => {
  it('restores a count with its time and the quantity at that time', async () => {
    await (await loadDraft()).setCount(item, 3);

    expect((await readStoredCounts()).filter).toEqual({
      item_id: 'filter',
      counted_qty: 3,
      counted_at: '2027-03-10T10:00:00.000Z',
      expected_qty: 5,
    });
  });

  it("does not load another employee's counts", async () => {
    await (await loadDraft()).setCount(item, 3);

    expect(await readStoredCounts('director')).toEqual({});
  });

  it('counts each of two scans made before the first is stored', async () => {
    const draft = await loadDraft();

    await Promise.all([draft.incrementCount(item), draft.incrementCount(item)]);

    expect((await readStoredCounts()).filter?.counted_qty).toBe(2);
  });

  it('subtracts a unit that was sold between two scans and advises a recount', async () => {
    const draft = await loadDraft();
    await draft.setCount({ ...item, qty: 4 }, 3);

    await draft.incrementCount({ ...item, qty: 3 });

    expect((await readStoredCounts()).filter).toMatchObject({
      counted_qty: 3,
      expected_qty: 3,
      is_recount_advised: true,
    });
  });

  it('clears a count that is still being stored', async () => {
    const draft = await loadDraft();

    await Promise.all([draft.setCount(item, 3), draft.clearCounts()]);

    expect(await readStoredCounts()).toEqual({});
  });
});
