import type { Bay } from '@domkrat/core/schedule/schemas';
import { partition } from 'es-toolkit';
import { GarageIcon } from 'phosphor-react-native/src/icons/Garage';
import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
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
import { useBayForm } from '../hooks/useBayForm';

interface BaySheetProps {
  bay: Bay | undefined;
  defaultName: string;
  onClose: () => void;
}

function BaySheet({ bay, defaultName, onClose }: BaySheetProps): ReactNode {
  const { control, isDirty, isSending, submitForm, toggleArchived } = useBayForm(
    bay,
    defaultName,
    onClose,
  );

  return (
    <Sheet
      title={bay ? 'Пост' : 'Новый пост'}
      onClose={onClose}
      hasUnsavedInput={isDirty}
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
