import type { Service } from '@domkrat/core/catalogue/schemas';
import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { useToday } from '../../../common/useNow';
import type { DraftOffer } from '../../../drafts/useDraft';
import { useFormDraft } from '../../../drafts/useFormDraft';
import { useRows } from '../../../sync/useCache';
import { useOfflineWrite } from '../../../sync/useEnqueueOperation';
import { buildFreeTextEntry, getServiceEntry } from '../../catalogue/model/pickerEntry';
import { useLinePicks } from '../../orderLines/hooks/useLinePicks';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { createTyreSetOperation } from '../../tyreSets/services/tyreSetOperations';
import { buildIntakeFields, isStorageFee } from '../model/intakeValues';
import { tyreSetFormSchema, type TyreSetFormValues } from '../model/tyreSetFormSchema';

export interface TyreIntakeForm {
  form: UseFormReturn<TyreSetFormValues>;
  canAddFee: boolean;
  hasFeeLine: boolean;
  feeServices: Service[];
  draftOffer: DraftOffer | undefined;
  submitForm: () => Promise<void>;
}

export function useTyreIntakeForm(order: WorkOrder): TyreIntakeForm {
  const navigation = useNavigation();
  const today = useToday();
  const createTyreSet = useOfflineWrite(createTyreSetOperation);
  const { addEntry } = useLinePicks(order.id);
  const canAddFee = useCanEditLines(order);

  const hasFeeLine = order.lines.some((line) => line.kind === 'service' && isStorageFee(line));
  const feeServices = sortBy(
    useRows('services').filter((service) => !service.archived && isStorageFee(service)),
    ['price'],
  );
  const earlierSets = useRows('tyre_sets').filter(
    (row) => row.client_id === order.client_id && row.vehicle_id === order.vehicle_id,
  );

  const form = useForm<TyreSetFormValues>({
    resolver: zodResolver(tyreSetFormSchema),
    defaultValues: {
      fields: buildIntakeFields(sortBy(earlierSets, ['accepted_at']).at(-1), today),
      fee_service_id: hasFeeLine ? null : (feeServices[0]?.id ?? null),
      fee_amount: null,
    },
  });
  const draft = useFormDraft(form, {
    formName: `tyre-intake:${order.id}`,
    schema: tyreSetFormSchema,
  });
  const exitForm = useFormExit(form.formState.isDirty, draft.clearDraft);

  async function addFeeLine({ fee_service_id, fee_amount }: TyreSetFormValues): Promise<void> {
    const service = feeServices.find(({ id }) => id === fee_service_id);
    if (service) {
      await addEntry(getServiceEntry(service));
    } else if (fee_amount) {
      await addEntry(
        buildFreeTextEntry({
          kind: 'service',
          name: 'Хранение шин',
          unit: 'set',
          price: fee_amount,
        }),
      );
    }
  }

  async function saveTyreSet(values: TyreSetFormValues): Promise<string | false> {
    const { id } = draft;
    const isSaved = await createTyreSet({ ...values.fields, id, order_id: order.id });
    if (isSaved && canAddFee) {
      await addFeeLine(values);
    }
    return isSaved && id;
  }

  const submitForm = useFormSubmit(form.handleSubmit, saveTyreSet, (tyreSetId) =>
    exitForm(() => navigation.dispatch(StackActions.replace('TyreSet', { tyreSetId }))),
  );

  return { form, canAddFee, hasFeeLine, feeServices, draftOffer: draft.offer, submitForm };
}
