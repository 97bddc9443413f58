import { joinDetails } from '@domkrat/core/common/joinDetails';
import { getCheckKey } from '@domkrat/core/inspections/identifiers';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { requestConfirmation } from '../../../../stores/confirmationStore';
import { useTable } from '../../../../sync/useCache';
import {
  Button,
  Card,
  Column,
  Divider,
  ErrorText,
  FormTextField,
  IconButton,
  ListRow,
  Row,
} from '../../../../ui';
import type { TemplateControl } from '../../hooks/useTemplateForm';
import { formatCheckCount } from '../../model/inspectionLabels';
import { TemplateCheckSheet } from './TemplateCheckSheet';

interface Props {
  control: TemplateControl;
  index: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function SectionEditor({ control, index, onMoveUp, onRemove }: Props): ReactNode {
  const services = useTable('services');
  const sections = useWatch({ control, name: 'sections' });
  const checks = useFieldArray({ control, name: `sections.${index}.checks` });
  const checksError = useFormState({ control }).errors.sections?.[index]?.checks;
  // The index after the last check opens the sheet for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedCheck = editedIndex === null ? undefined : checks.fields[editedIndex];

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      checks.fields.length === 0 ||
      (await requestConfirmation({
        title: 'Удалить раздел?',
        message: `В нём ${formatCheckCount(checks.fields.length)}.`,
        confirmLabel: 'Удалить',
        isDestructive: true,
      }));

    if (isConfirmed) onRemove();
  }

  return (
    <Card gap={4}>
      <FormTextField
        control={control}
        name={`sections.${index}.name`}
        label={`Раздел ${index + 1}`}
      />
      <Column>
        {checks.fields.map(({ id, name, measurement_unit, service_id }, checkIndex) => (
          <Column key={id}>
            <Row>
              <Column fill>
                <ListRow
                  title={name}
                  subtitle={joinDetails([
                    measurement_unit && `Замер, ${measurement_unit}`,
                    service_id && services.get(service_id)?.name,
                  ])}
                  trailing={null}
                  onPress={() => setEditedIndex(checkIndex)}
                />
              </Column>
              {checkIndex > 0 && (
                <IconButton
                  icon={ArrowUpIcon}
                  label={`Поднять пункт: ${name}`}
                  onPress={() => checks.move(checkIndex, checkIndex - 1)}
                />
              )}
            </Row>
            <Divider />
          </Column>
        ))}
      </Column>
      <ErrorText message={checksError?.root?.message ?? checksError?.message} />
      <Row wrap gap={16} justify="space-between">
        <Button
          label="+ Пункт"
          accessibilityLabel={`Добавить пункт в раздел ${index + 1}`}
          variant="text"
          size="small"
          onPress={() => setEditedIndex(checks.fields.length)}
        />
        {index > 0 && (
          <Button
            label="Выше"
            accessibilityLabel={`Поднять раздел ${index + 1}`}
            icon={ArrowUpIcon}
            variant="text"
            size="small"
            onPress={onMoveUp}
          />
        )}
        <Button
          label="Удалить"
          accessibilityLabel={`Удалить раздел ${index + 1}`}
          icon={TrashIcon}
          variant="destructiveText"
          size="small"
          onPress={confirmRemoval}
        />
      </Row>
      {editedIndex !== null && (
        <TemplateCheckSheet
          check={editedCheck}
          usedKeys={sections.flatMap((section) => section.checks.map(getCheckKey))}
          onSave={(check) =>
            editedCheck ? checks.update(editedIndex, check) : checks.append(check)
          }
          onRemove={() => checks.remove(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Card>
  );
}
