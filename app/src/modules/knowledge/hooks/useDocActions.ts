import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { buildDeleteDocRequest, buildUpdateDocRequest } from '../services/docRequests';

interface DocActions {
  resetAcknowledgements: () => Promise<void>;
  deleteDoc: () => Promise<void>;
}

/** Each action asks for confirmation. A deletion also closes the screen. */
export function useDocActions(doc: Doc): DocActions {
  const navigation = useNavigation();
  const reset = useOnlineWrite(() =>
    buildUpdateDocRequest(doc.id, { changed_fields: {}, require_ack_again: true }),
  );
  const deletion = useOnlineWrite(buildDeleteDocRequest);

  async function resetAcknowledgements(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Ознакомить всех заново?',
      message: 'Сотрудники продолжат работу, только когда снова прочитают регламент.',
      confirmLabel: 'Ознакомить',
    });

    if (isConfirmed && (await reset.sendWrite())) {
      showToast('success', 'Регламент отправлен сотрудникам');
    }
  }

  async function deleteDoc(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Удалить из базы знаний?',
      message: `Текст «${doc.title}» пропадёт у всех сотрудников.`,
      confirmLabel: 'Удалить',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.sendWrite(doc.id))) {
      navigation.goBack();
    }
  }

  return { resetAcknowledgements, deleteDoc };
}
