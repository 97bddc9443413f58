import type { OrderLine, WorkOrder } from '@domkrat/core/orders/schemas';
import {
  listMatchingLines,
  reassignLineSchema,
  type ReassignLineInput,
} from '@domkrat/core/payroll/corrections';
import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useForm, useWatch } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import type { SchemaControl } from '../../../common/SchemaControl';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { buildReassignLineRequest } from '../../orders/services/payRequests';

interface ReassignmentForm {
  control: SchemaControl<typeof reassignLineSchema>;
  /** The lines that `includes_matching_lines` would also reassign. */
  matchingLines: OrderLine[];
  isChanged: boolean;
  isSending: boolean;
  submitForm: () => Promise<void>;
}

export function useReassignmentForm(
  order: WorkOrder,
  line: OrderLine,
  onSaved: () => void,
): ReassignmentForm {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reassignLineSchema),
    defaultValues: { mechanic_shares: line.mechanic_shares, includes_matching_lines: false },
  });
  const shares = useWatch({ control, name: 'mechanic_shares' });
  const { sendWrite, isSending } = useOnlineWrite((input: ReassignLineInput) =>
    buildReassignLineRequest(line, input),
  );

  const submitForm = useFormSubmit(handleSubmit, sendWrite, () => {
    showToast('success', 'Механик исправлен', 'Зарплата и выработка пересчитаны');
    onSaved();
  });

  return {
    control,
    matchingLines: listMatchingLines(order.lines, line, shares.length),
    isChanged: !isEqual(shares, line.mechanic_shares),
    isSending,
    submitForm,
  };
}
