import { isUnchecked } from '@domkrat/core/inspections/checks';
import type { Inspection, InspectionCheck } from '@domkrat/core/inspections/schemas';
import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { formatCheckCount } from '../model/inspectionLabels';
import {
  passRemainingOperation,
  removeInspectionOperation,
  undoRemainingPassOperation,
} from '../services/inspectionOperations';

interface InspectionActions {
  /** Passes the unchecked ones of `checks`, with an undo in the toast. */
  passRemaining: (checks: InspectionCheck[]) => Promise<void>;
  removeAndExit: () => Promise<void>;
}

export function useInspectionActions({ id, name }: Inspection): InspectionActions {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();

  async function passRemaining(checks: InspectionCheck[]): Promise<void> {
    const check_ids = checks.filter(isUnchecked).map((check) => check.id);

    if (await enqueueOperation(passRemainingOperation, { id, check_ids })) {
      showToast('success', `В норме: ${formatCheckCount(check_ids.length)}`, undefined, {
        label: 'Отменить',
        onPress: () => void enqueueOperation(undoRemainingPassOperation, { id, check_ids }),
      });
    }
  }

  async function removeAndExit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить осмотр?',
      message:
        'Клиент его не увидит, а рекомендации останутся в заказе. Если начать этот осмотр снова, отметки вернутся.',
      confirmLabel: 'Удалить',
      isDestructive: true,
    });

    if (isConfirmed && (await enqueueOperation(removeInspectionOperation, { id, name }))) {
      navigation.goBack();
    }
  }

  return { passRemaining, removeAndExit };
}
