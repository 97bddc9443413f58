import type { Doc } from '@domkrat/core/knowledge/schemas';
import { useNavigation } from '@react-navigation/native';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { ActionMenu } from '../../../ui';
import { useDocActions } from '../hooks/useDocActions';

export function DocActionMenu({ doc }: { doc: Doc }): ReactNode {
  const navigation = useNavigation();
  const { resetAcknowledgements, deleteDoc } = useDocActions(doc);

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
