import type { TyreSet, TyreSetStatus, UpdateTyreSetInput } from '@domkrat/core/tyreStorage/schemas';
import { pickChangedFields } from '../../../common/formValues';
import { requestConfirmation, type ConfirmationRequest } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useOfflineWrite, type OfflineWrite } from '../../../sync/useEnqueueOperation';
import { updateTyreSetOperation } from '../../tyreSets/services/tyreSetOperations';

const STATUS_TEXTS: Record<TyreSetStatus, ConfirmationRequest & { resultText: string }> = {
  released: {
    title: 'Выдать комплект?',
    message: 'Сверьте количество и состояние шин с квитанцией.',
    confirmLabel: 'Выдать',
    resultText: 'Комплект выдан',
  },
  cancelled: {
    title: 'Отменить приём?',
    message: 'Для комплекта, записанного по ошибке. Плату за хранение уберите в самом заказе.',
    confirmLabel: 'Отменить приём',
    cancelLabel: 'Оставить',
    isDestructive: true,
    resultText: 'Приём отменён',
  },
  stored: {
    title: 'Вернуть на хранение?',
    message: 'Номер, место и срок останутся прежними. На новый сезон примите шины из заказа.',
    confirmLabel: 'Вернуть',
    resultText: 'Комплект снова на хранении',
  },
};

/** The returned function saves the fields that differ from `tyreSet`. */
export function useTyreSetPatch(
  tyreSet: TyreSet,
): OfflineWrite<UpdateTyreSetInput['changed_fields']> {
  const updateTyreSet = useOfflineWrite(updateTyreSetOperation);

  return async (fields) => {
    const changed_fields = pickChangedFields(fields, tyreSet);
    return (
      Object.keys(changed_fields).length === 0 ||
      updateTyreSet({ id: tyreSet.id, changed_fields, base_revision: tyreSet.revision })
    );
  };
}

/** The returned function asks for confirmation first. */
export function useTyreSetStatusChange(tyreSet: TyreSet): (status: TyreSetStatus) => Promise<void> {
  const patchTyreSet = useTyreSetPatch(tyreSet);

  return async (status) => {
    const { resultText, ...confirmation } = STATUS_TEXTS[status];
    if ((await requestConfirmation(confirmation)) && (await patchTyreSet({ status }))) {
      showToast('success', resultText);
    }
  };
}
