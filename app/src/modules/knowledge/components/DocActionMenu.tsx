import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { showToast } from '../../../stores/toastStore';
import { ActionMenu } from '../../../ui';
import { buildDeleteDocRequest, buildUpdateDocRequest } from '../services/docRequests';

export function DocActionMenu({ doc }: { doc: Doc }): ReactNode {
  const navigation = useNavigation();
  const { sendWrite } = useOnlineWrite();

  async function resetAcknowledgements(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Ознакомить всех заново?',
      message: 'Сотрудники продолжат работу, только когда снова прочитают регламент.',
      confirmLabel: 'Ознакомить',
    });
    const request = buildUpdateDocRequest(doc.id, { changed_fields: {}, require_ack_again: true });
    if (isConfirmed && (await sendWrite(request))) {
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
    if (isConfirmed && (await sendWrite(buildDeleteDocRequest(doc.id)))) {
      navigation.goBack();
    }
  }

  return (
    <ActionMenu
      actions={[
        {
          label: 'Изменить',
          icon: PencilSimpleIcon,
          onPress: () => navigation.navigate('DocEditor', { docId: doc.id }),
        },
        doc.requires_ack && {
          label: 'Ознакомить заново',
          icon: ArrowClockwiseIcon,
          onPress: resetAcknowledgements,
        },
        { label: 'Удалить', icon: TrashIcon, isDestructive: true, onPress: deleteDoc },
      ]}
    />
  );
}
