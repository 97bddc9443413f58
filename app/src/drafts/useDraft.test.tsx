import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { appStorage } from '../common/appStorage';
import { SessionContext } from '../session/SessionContext';
import { createSyncStore } from '../sync/syncState';
import { useDraftStore } from './draftStore';
import { DRAFTS_KEY } from './storedDrafts';
import { useSubmittedDraftCleanup } from './submittedDrafts';
import { useFormDraft } from './useFormDraft';

const formSchema = z.object({ name: z.string().min(3), price: z.number() });
const record = { id: 'item-1', revision: 7 };

let syncStore;
beforeEach(() => {
  syncStore = createSyncStore();
  useDraftStore.setState({ drafts: [] });
});

function openForm({
  employeeId = 'admin',
  defaultValues = { name: '', price: 0 },
  ...identity
} = {}) {
  const session = { employeeId, sync: { store: syncStore } };

  const { result, unmount } = renderHook(
    () => {
      const form = useForm({ defaultValues });
      useSubmittedDraftCleanup();
      return { form, ...useFormDraft(form, { formName: 'item', schema: formSchema, ...identity }) };
    },
    { wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext> },
  );

  return {
    result,
    unmount,
    enterValue: (field, value) =>
      act(() => result.current.form.setValue(field, value, { shouldDirty: true })),
    restoreValues() {
      act(() => result.current.offer.restoreDraft());
      return result.current.form.getValues();
    },
  };
}

/** Keeps only what was stored while `form` was open. */
async function restartApp(form) {
  const storedText = await appStorage.getItem(DRAFTS_KEY);
  form.unmount();
  useDraftStore.setState({ drafts: [] });
  await appStorage.setItem(DRAFTS_KEY, storedText);
  await useDraftStore.persist.rehydrate();
}

/** Returns the id of the draft. */
async function interruptForm(values, options?) {
  const form = openForm(options);
  Object.entries(values).forEach(([field, value]) => form.enterValue(field, value));
  const { id } = form.result.current;
  await restartApp(form);
  return id;
}

describe('useFormDraft', () => {
  it('restores unfinished input after a restart', async () => {
    await interruptForm({ name: 'Фи', price: null });

    expect(openForm().restoreValues()).toEqual({ name: 'Фи', price: null });
  });

  it('restores the id of the new record', async () => {
    const id = await interruptForm({ name: 'Фильтр' });
    const form = openForm();

    form.restoreValues();

    expect(form.result.current.id).toBe(id);
  });

  it('keeps a restored draft through a second restart', async () => {
    await interruptForm({ name: 'Фильтр' });
    const form = openForm();
    form.restoreValues();

    await restartApp(form);

    expect(openForm().restoreValues().name).toBe('Фильтр');
  });

  it("does not offer another employee's draft", async () => {
    await interruptForm({ name: 'Фильтр' });

    expect(openForm({ employeeId: 'director' }).result.current.offer).toBeUndefined();
  });

  it('does not offer the input of a form that is still open', () => {
    openForm().enterValue('name', 'Фильтр');

    expect(openForm().result.current.offer).toBeUndefined();
  });

  it('does not offer a cleared draft', async () => {
    const form = openForm();
    form.enterValue('name', 'Фильтр');

    act(() => form.result.current.clearDraft());
    await restartApp(form);

    expect(openForm().result.current.offer).toBeUndefined();
  });

  it('keeps an ignored draft when other input is saved', async () => {
    await interruptForm({ name: 'Фильтр' });
    const form = openForm();
    form.enterValue('name', 'Ремень');

    act(() => form.result.current.clearDraft());
    await restartApp(form);

    expect(openForm().restoreValues().name).toBe('Фильтр');
  });

  it('does not offer a draft whose record is in the outbox', async () => {
    const id = await interruptForm({ name: 'Фильтр' });

    syncStore.setState({ operations: [{ request: { body: { id } } }] });

    expect(openForm().result.current.offer).toBeUndefined();
  });

  it('does not offer a draft after its unconfirmed write is confirmed', async () => {
    const id = await interruptForm({ name: 'Фильтр' });
    syncStore.setState({ unconfirmedWrites: [{ request: { body: { id } } }] });
    openForm({ formName: 'other' }).unmount();

    syncStore.setState({ unconfirmedWrites: [] });

    expect(openForm().result.current.offer).toBeUndefined();
  });

  it('drops only the field whose type has changed', async () => {
    await interruptForm({ name: 'Фильтр', price: '500 ₽' });

    expect(openForm().restoreValues()).toEqual({ name: 'Фильтр', price: 0 });
  });

  it("keeps a colleague's change to another field of the record", async () => {
    await interruptForm({ name: 'Фильтр' }, { record });

    const form = openForm({ record, defaultValues: { name: '', price: 900 } });

    expect(form.restoreValues()).toEqual({ name: 'Фильтр', price: 900 });
  });

  it('restores the revision from which the edit started', async () => {
    await interruptForm({ name: 'Фильтр' }, { record });
    const form = openForm({ record: { ...record, revision: 9 } });

    form.restoreValues();

    expect(form.result.current.baseRevision).toBe(7);
  });

  it('does not offer an edit that the record already holds', async () => {
    await interruptForm({ name: 'Фильтр' }, { record });

    const form = openForm({ record, defaultValues: { name: 'Фильтр', price: 0 } });

    expect(form.result.current.offer).toBeUndefined();
  });
});
