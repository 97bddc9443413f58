import { createSchedule } from '@domkrat/core/payments/instalments/schedule';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import type { PaymentFormValues } from './paymentFormSchema';
import { changePoints, changeTender, removeTender, selectMethod } from './paymentFormValues';
import { calculatePreview, previewSchedule } from './paymentPreview';

const PLAN_TERMS = { instalment_count: 4, first_due_date: '2027-01-10' };

const STATE: PaymentState = {
  order: { status: 'ready', total: 200_000, paid: 0, points_spent: 0, returned_amount: 0 },
  openPlan: null,
  spendablePoints: 600,
  today: '2027-02-15',
};

function buildValues(changes: Partial<PaymentFormValues> = {}): PaymentFormValues {
  return {
    tenders: [],
    cash_received: null,
    is_first_amount_typed: false,
    points_spent: null,
    instalment_plan: null,
    hand_over: true,
    receipt_contact: '',
    ...changes,
  };
}

describe('selectMethod', () => {
  it('offers the overdue amount of an open plan', () => {
    const state = { ...STATE, openPlan: createSchedule(200_000, PLAN_TERMS) };

    expect(selectMethod(state, buildValues(), 'card').tenders).toEqual([
      { method: 'card', amount: 100_000 },
    ]);
  });

  it('keeps a typed amount', () => {
    const values = buildValues({ tenders: [{ method: 'cash', amount: 50_000 }] });

    expect(selectMethod(STATE, values, 'fps').tenders).toEqual([{ method: 'fps', amount: 50_000 }]);
  });
});

describe('changePoints', () => {
  it('lowers a tender that paid the whole amount', () => {
    const values = buildValues({ tenders: [{ method: 'cash', amount: 200_000 }] });

    expect(changePoints(STATE, values, 500).tenders).toEqual([{ method: 'cash', amount: 150_000 }]);
  });

  it('keeps a partial tender', () => {
    const values = buildValues({ tenders: [{ method: 'cash', amount: 50_000 }] });

    expect(changePoints(STATE, values, 500)).toEqual({ points_spent: 500 });
  });
});

describe('a form with two tenders', () => {
  const values = buildValues({
    tenders: [
      { method: 'cash', amount: 74_900 },
      { method: 'card', amount: 125_100 },
    ],
    cash_received: 100_000,
  });

  it('subtracts points from the tender that was not typed', () => {
    expect(changePoints(STATE, values, 500).tenders).toEqual([
      { method: 'cash', amount: 24_900 },
      { method: 'card', amount: 125_100 },
    ]);
  });

  it('lowers the typed tender when points exceed the other one', () => {
    expect(changePoints({ ...STATE, spendablePoints: 900 }, values, 900).tenders).toEqual([
      { method: 'card', amount: 110_000 },
    ]);
  });

  it('gives the remainder to the last tender', () => {
    expect(changeTender(STATE, values, 0, { amount: 50_000 }).tenders?.[1]?.amount).toBe(150_000);
  });

  it('calculates the change from the cash tender only', () => {
    expect(calculatePreview(STATE, values).changeAmount).toBe(25_100);
  });
});

describe('a second tender added to a first one that covers the amount due', () => {
  const values = buildValues({
    tenders: [
      { method: 'cash', amount: 200_000 },
      { method: 'card', amount: NaN },
    ],
  });

  function typeAmount(
    currentValues: PaymentFormValues,
    index: number,
    amount: number,
  ): PaymentFormValues {
    return { ...currentValues, ...changeTender(STATE, currentValues, index, { amount }) };
  }

  it('lowers the first amount by its own', () => {
    expect(typeAmount(values, 1, 50_000).tenders[0]?.amount).toBe(150_000);
  });

  it('leaves a typed first amount unchanged', () => {
    expect(typeAmount(typeAmount(values, 0, 70_000), 1, 50_000).tenders[0]?.amount).toBe(70_000);
  });

  it('restores the first amount when it is removed', () => {
    expect(removeTender(STATE, typeAmount(values, 1, 50_000), 1).tenders).toEqual([
      { method: 'cash', amount: 200_000 },
    ]);
  });
});

describe('previewSchedule', () => {
  it.each([NaN, 100.5, -1])('counts the invalid tender amount %d as 0', (amount) => {
    const values = buildValues({
      tenders: [{ method: null, amount }],
      instalment_plan: PLAN_TERMS,
    });

    expect(previewSchedule(STATE, values)).toMatchObject({ total: 200_000, paid: 0 });
  });
});
