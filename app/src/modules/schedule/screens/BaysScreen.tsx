import { bayFieldsSchema, type Bay } from '@domkrat/core/schedule/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { partition } from 'es-toolkit';
import { GarageIcon } from 'phosphor-react-native/src/icons/Garage';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { sortByName } from '../../../common/sortByName';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { requestConfirmation } from '../../../stores/confirmationStore';
import { useRows } from '../../../sync/useCache';
import {
  Button,
  FloatingButton,
  FormTextField,
  ListCard,
  ListRow,
  ScrollContent,
  Section,
  Sheet,
  StackScreen,
  StateMessage,
} from '../../../ui';
import { buildCreateBayRequest, buildUpdateBayRequest } from '../services/scheduleRequests';

interface BaySheetProps {
  bay: Bay | undefined;
  defaultName: string;
  onClose: () => void;
}

function BaySheet({ bay, defaultName, onClose }: BaySheetProps): ReactNode {
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(bayFieldsSchema),
    defaultValues: { name: bay?.name ?? defaultName },
  });
  const submitForm = useFormSubmit(
    handleSubmit,
    (fields) =>
      sendWrite(bay ? buildUpdateBayRequest(bay.id, fields) : buildCreateBayRequest(fields)),
    onClose,
  );

  async function toggleArchived({ id, archived }: Bay): Promise<void> {
    const isConfirmed =
      archived ||
      (await requestConfirmation({
        title: 'Убрать пост в архив?',
        message: 'Предстоящие записи сохранят время и механика, но останутся без поста.',
        confirmLabel: 'Убрать в архив',
        isDestructive: true,
      }));

    if (isConfirmed && (await sendWrite(buildUpdateBayRequest(id, { archived: !archived })))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={bay ? 'Пост' : 'Новый пост'}
      onClose={onClose}
      hasUnsavedInput={formState.isDirty}
      footer={<Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />}
    >
      <FormTextField control={control} name="name" label="Название" selectTextOnFocus />
      {bay && (
        <Button
          label={bay.archived ? 'Вернуть из архива' : 'Убрать в архив'}
          variant={bay.archived ? 'text' : 'destructiveText'}
          size="small"
          onPress={() => toggleArchived(bay)}
        />
      )}
    </Sheet>
  );
}

export function BaysScreen(): ReactNode {
  const bays = sortByName(useRows('bays'));
  const [archivedBays, activeBays] = partition(bays, (bay) => bay.archived);
  const [sheet, setSheet] = useState<{ bay?: Bay } | null>(null);

  function openEmptySheet(): void {
    setSheet({});
  }

  function renderBay(bay: Bay): ReactNode {
    return (
      <ListRow
        key={bay.id}
        icon={GarageIcon}
        iconTone={bay.archived ? 'neutral' : 'brand'}
        title={bay.name}
        onPress={() => setSheet({ bay })}
      />
    );
  }

  return (
    <StackScreen title="Посты" subtitle="Подъёмники, ямы и стенды">
      <ScrollContent hasFloatingButton>
        {activeBays.length > 0 ? (
          <ListCard>{activeBays.map(renderBay)}</ListCard>
        ) : (
          <StateMessage
            icon={GarageIcon}
            title="Постов пока нет"
            hint="Добавьте их, и расписание не даст поставить две машины на один подъёмник."
            action={{ label: 'Добавить пост', onPress: openEmptySheet }}
          />
        )}
        {archivedBays.length > 0 && (
          <Section title="В архиве">
            <ListCard>{archivedBays.map(renderBay)}</ListCard>
          </Section>
        )}
      </ScrollContent>
      {activeBays.length > 0 && (
        <FloatingButton label="Пост" accessibilityLabel="Добавить пост" onPress={openEmptySheet} />
      )}
      {sheet && (
        <BaySheet
          bay={sheet.bay}
          defaultName={`Пост ${bays.length + 1}`}
          onClose={() => setSheet(null)}
        />
      )}
    </StackScreen>
  );
}
