import { getFieldLabel } from '@domkrat/core/imports/fields';
import type { DecimalSeparator, FileLayout } from '@domkrat/core/imports/schemas';
import { useState, type ReactNode } from 'react';
import { Button, ScrollContent, SelectField, StackScreen, Text, type Option } from '../../../ui';
import { useColumnMapping } from '../hooks/useColumnMapping';
import type { FileImport, ImportAttempt } from '../hooks/useFileImport';
import { getColumnLabel, getMappingPrompt } from '../model/importLabels';
import { ImportErrorNotice } from './ImportErrorNotice';

const SEPARATOR_OPTIONS: Option<DecimalSeparator | null>[] = [
  { value: null, label: 'Определить по файлу' },
  { value: ',', label: 'Запятая', description: '1,500 — полтора, 1.500 — полторы тысячи' },
  { value: '.', label: 'Точка', description: '1.500 — полтора, 1,500 — полторы тысячи' },
];

interface Props {
  fileImport: FileImport;
  attempt: ImportAttempt;
  layout: FileLayout;
}

function listColumnOptions(layout: FileLayout): Option<number | null>[] {
  const options = layout.columns.flatMap(({ title, example }, index) =>
    title || example
      ? [{ value: index, label: getColumnLabel(layout, index), description: example }]
      : [],
  );
  return [{ value: null, label: 'Не загружать' }, ...options];
}

export function MappingStep({
  fileImport: { error, previewFile },
  attempt,
  layout,
}: Props): ReactNode {
  const { entity_type: entityType, decimal_separator = null } = attempt.options;
  const { fields, mapping, missingFields, selectColumn } = useColumnMapping(entityType, layout);
  const columnOptions = listColumnOptions(layout);

  const [separator, setSeparator] = useState(decimal_separator);

  return (
    <StackScreen
      title="Столбцы файла"
      subtitle={attempt.file.name}
      footer={
        <Button
          label="Проверить"
          size="large"
          isDisabled={missingFields.length > 0}
          onPress={() =>
            previewFile(attempt, {
              column_mapping: mapping,
              decimal_separator: separator ?? undefined,
            })
          }
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        <ImportErrorNotice error={error} />
        <Text color="secondary">
          Укажите, в каком столбце что лежит. Ненужные поля можно пропустить.
        </Text>

        {layout.sheet_names.length > 1 && (
          <SelectField
            label="Лист"
            options={layout.sheet_names.map((name) => ({ value: name, label: name }))}
            value={layout.sheet_name}
            onChange={(name) =>
              void previewFile(attempt, {
                sheet_name: name,
                column_mapping: undefined,
                group_overrides: undefined,
              })
            }
          />
        )}
        {fields.map((field) => {
          const columnIndex = mapping[field] ?? null;
          const example = columnIndex !== null && layout.columns[columnIndex]?.example;
          const isUnresolved =
            missingFields.includes(field) ||
            (columnIndex === null && layout.unresolved_fields.includes(field));

          return (
            <SelectField
              key={field}
              label={getFieldLabel(entityType, field)}
              options={columnOptions}
              value={columnIndex}
              hint={example ? `Например: ${example}` : undefined}
              error={isUnresolved ? getMappingPrompt(field) : undefined}
              onChange={(index) => selectColumn(field, index)}
            />
          );
        })}
        <SelectField
          label="Разделитель дробной части"
          options={SEPARATOR_OPTIONS}
          value={separator}
          onChange={setSeparator}
        />
      </ScrollContent>
    </StackScreen>
  );
}
