import type { WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useHasPermission, useRow } from '../../../sync/useCache';
import {
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
  type IconComponent,
  type PressHandler,
} from '../../../ui';
import { PhotoStrip } from '../../media/components/PhotoStrip';
import { useCanEditLines } from '../../orders/hooks/useCanEditLines';
import { useOrderRepair } from '../../orders/hooks/useOrderRepair';
import { describeDamage } from '../../orders/model/damageLabels';
import { useOrderPhotoActions } from '../hooks/useOrderPhotoActions';
import { usePayFieldEditor } from '../hooks/usePayFieldEditor';
import { AdvisorSheet } from './AdvisorSheet';
import { OrderNotesSheet } from './OrderNotesSheet';

interface DetailRowProps {
  icon: IconComponent;
  title: string;
  text: string;
  onPress: PressHandler | undefined;
}

/** A row that opens no form is the only place to read `text`, so it does not truncate it. */
function DetailRow({ icon, title, text, onPress }: DetailRowProps): ReactNode {
  if (onPress) {
    return <ListRow icon={icon} title={title} subtitle={text} onPress={onPress} />;
  }

  return (
    <Row gap={12} style={styles.readOnlyRow}>
      <IconTile icon={icon} size={32} />
      <Column fill gap={2}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="detail" color="secondary" selectable>
          {text}
        </Text>
      </Column>
    </Row>
  );
}

/** The intake details, photos and notes. The notes stay editable after the order is finished. */
export function OrderDetailsSection({ order }: { order: WorkOrder }): ReactNode {
  const navigation = useNavigation();
  const canEditIntake = useCanEditLines(order);
  const canEditNotes = useHasPermission('orders.edit');
  const formatDateTime = useDateTimeFormatter();
  const { addPhotos, removePhoto } = useOrderPhotoActions(order.id);
  const [isEditingNotes, setIsEditingNotes] = useState(useOrderRepair().hasNotes);
  const [isSelectingAdvisor, setIsSelectingAdvisor] = useState(false);
  const canChangeAdvisor = usePayFieldEditor(order).canEdit;
  const advisor = useRow('employees', order.advisor_id);

  const { id, promised_at, notes, photos } = order;
  const damageText = compact([...describeDamage(order.damage_marks), order.visible_damage]).join(
    '. ',
  );

  function openIntakeForm(): void {
    navigation.navigate('OrderIntake', { orderId: id });
  }

  return (
    <Section
      title="Приёмка и заметки"
      action={
        canEditIntake && (
          <Button
            label="Изменить"
            accessibilityLabel="Изменить данные приёмки"
            variant="text"
            size="small"
            onPress={openIntakeForm}
          />
        )
      }
    >
      <ListCard>
        {advisor && (
          <DetailRow
            icon={UserIcon}
            title="Приёмщик"
            text={advisor.name}
            onPress={canChangeAdvisor ? () => setIsSelectingAdvisor(true) : undefined}
          />
        )}
        {(canEditIntake || promised_at !== null) && (
          <DetailRow
            icon={ClockIcon}
            title="Срок готовности"
            text={promised_at ? formatDateTime(promised_at) : 'Не назначен'}
            onPress={canEditIntake ? openIntakeForm : undefined}
          />
        )}
        {damageText !== '' && (
          <DetailRow
            icon={CarProfileIcon}
            title="Повреждения"
            text={damageText || 'Не отмечены'}
            onPress={canEditIntake ? openIntakeForm : undefined}
          />
        )}
        <DetailRow
          icon={NotePencilIcon}
          title="Заметка"
          text={notes || 'Не добавлена'}
          onPress={canEditNotes ? () => setIsEditingNotes(true) : undefined}
        />
      </ListCard>
      {canEditIntake ? (
        <PhotoStrip photoIds={photos} onAdd={addPhotos} onRemove={removePhoto} />
      ) : (
        photos.length > 0 && <PhotoStrip photoIds={photos} />
      )}
      {isEditingNotes && <OrderNotesSheet order={order} onClose={() => setIsEditingNotes(false)} />}
      {isSelectingAdvisor && (
        <AdvisorSheet order={order} onClose={() => setIsSelectingAdvisor(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ readOnlyRow: { paddingVertical: 10 } });
