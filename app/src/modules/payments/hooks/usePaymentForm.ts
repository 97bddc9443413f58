import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { calculateSpendablePoints } from '@domkrat/core/payments/loyalty/points';
import type { PayableOrder } from '@domkrat/core/payments/paymentOutcome';
import type { PaymentState } from '@domkrat/core/payments/paymentRules';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import {
  useController,
  useForm,
  type FieldErrors,
  type UseFormHandleSubmit,
} from 'react-hook-form';
import { z } from 'zod';
import { useToday } from '../../../common/useNow';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { reportFirstIssue } from '../components/reportFirstIssue';
import { getOpenPlan } from '../model/openPlans';
import {
  createPaymentFormSchema,
  type PaymentFormOutput,
  type PaymentFormValues,
} from '../model/paymentFormSchema';
import type { PaymentFormChanges } from '../model/paymentFormValues';
import { calculatePreview, type PaymentPreview } from '../model/paymentPreview';

export interface PaymentForm {
  state: PaymentState;
  values: PaymentFormValues;
  preview: PaymentPreview;
  errors: FieldErrors<{ payment: PaymentFormValues }>['payment'];
  changeValues: (changes: PaymentFormChanges) => void;
  handleSubmit: UseFormHandleSubmit<{ payment: PaymentFormValues }, { payment: PaymentFormOutput }>;
}

/** A stored order, or a counter sale that is not sent yet. */
type FormOrder = PayableOrder & Pick<WorkOrder, 'client_id' | 'instalment_plan'>;

export function usePaymentForm(order: FormOrder, initialValues: PaymentFormChanges): PaymentForm {
  const { loyalty_max_pay_pct } = useOrganisation();
  const client = useRow('clients', order.client_id);
  const today = useToday();
  const state = {
    order,
    client,
    today,
    openPlan: getOpenPlan(order),
    spendablePoints:
      order.status === 'closed'
        ? 0
        : calculateSpendablePoints(order, client?.loyalty_points ?? 0, loyalty_max_pay_pct),
  };

  const paymentSchema = createPaymentFormSchema(state);

  // The fields depend on each other, so they are one form value that is validated as a whole.
  const { control, handleSubmit, formState, trigger } = useForm({
    resolver: zodResolver(z.object({ payment: paymentSchema })),
    defaultValues: {
      payment: {
        tenders: [],
        cash_received: null,
        is_first_amount_typed: false,
        points_spent: null,
        instalment_plan: null,
        hand_over: false,
        receipt_contact: '',
        ...initialValues,
      },
    },
  });
  const { value: values, onChange } = useController({ control, name: 'payment' }).field;

  // A new schedule or balance can resolve an error without a change of any field.
  const hasErrors = formState.errors.payment !== undefined;
  useEffect(() => {
    if (hasErrors) void trigger();
  }, [hasErrors, trigger, state.openPlan, client]);

  return {
    state,
    values,
    preview: calculatePreview(state, values),
    errors: formState.errors.payment,
    changeValues: (changes) => onChange({ ...values, ...changes }),
    handleSubmit: (onValid) => handleSubmit(onValid, () => reportFirstIssue(paymentSchema, values)),
  };
}
