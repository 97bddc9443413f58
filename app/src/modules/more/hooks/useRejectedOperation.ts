import { CommonActions, useNavigation } from '@react-navigation/native';
import { useManifests } from '../../../manifest/ManifestsContext';
import { useSession } from '../../../session/SessionContext';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showErrorToast } from '../../../stores/toastStore';
import { findDefinition, type FormRoute, type Operation } from '../../../sync/operation';
import { useSyncState } from '../../../sync/useCache';

interface RejectedOperationActions {
  /** Undefined when the edit has no form, or its record can no longer be edited. */
  openForm: (() => void) | undefined;
  retryOperation: () => Promise<void>;
  /** Asks for confirmation. */
  discardOperation: () => Promise<void>;
}

export function useRejectedOperation(operation: Operation): RejectedOperationActions {
  const { sync } = useSession();
  const navigation = useNavigation();
  const tables = useSyncState((state) => state.tables);
  const definitions = useManifests().flatMap(({ operations = [] }) => operations);
  const form = findDefinition(definitions, operation)?.form;
  const formRoute = form?.getRoute(operation.payload, tables);

  function openForm([screenName, params]: FormRoute): void {
    sync.setRepairedOperation(operation);
    navigation.dispatch(CommonActions.navigate(screenName, params));
  }

  async function retryOperation(): Promise<void> {
    await sync.retryOperation(operation.id).catch(showErrorToast);
  }

  async function discardOperation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить правку?',
      message: 'Она и связанные с ней правки не попадут на сервер.',
      confirmLabel: 'Удалить правку',
      isDestructive: true,
    });
    if (isConfirmed) {
      await sync.discardOperation(operation.id).catch(showErrorToast);
    }
  }

  return { openForm: formRoute && (() => openForm(formRoute)), retryOperation, discardOperation };
}
