import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { showToast } from '../../../stores/toastStore';
import { useEnqueueOperation } from '../../../sync/useEnqueueOperation';
import { acknowledgeDocOperation } from '../services/docRequests';

/** Returns a handler that acknowledges the doc's current version and closes the screen. */
export function useAcknowledgeDoc(doc: Doc): () => Promise<unknown> {
  const navigation = useNavigation();
  const enqueueOperation = useEnqueueOperation();
  const { runAction } = useAsyncAction();

  async function acknowledgeDoc(): Promise<void> {
    const payload = { id: randomUUID(), doc_id: doc.id, version: doc.version };
    if (await enqueueOperation(acknowledgeDocOperation, payload)) {
      showToast('success', 'Ознакомление отмечено');
      navigation.goBack();
    }
  }

  return () => runAction(acknowledgeDoc);
}
