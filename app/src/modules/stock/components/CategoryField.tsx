import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { Button, Row, SelectField, type Option } from '../../../ui';
import { CategorySheet } from './CategorySheet';

interface Props {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ value, onChange }: Props): ReactNode {
  const categories = sortByName(useRows('categories'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options: Option<string | null>[] = [
    { value: null, label: 'Без категории' },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <Row align="flex-end">
      <SelectField fill label="Категория" options={options} value={value} onChange={onChange} />
      <Button
        label="Новая"
        accessibilityLabel="Новая категория"
        icon={PlusIcon}
        variant="outlined"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CategorySheet onSaved={({ id }) => onChange(id)} onClose={() => setIsSheetOpen(false)} />
      )}
    </Row>
  );
}
