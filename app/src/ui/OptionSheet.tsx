import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Props<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => unknown;
  onClose: () => void;
}

/** Picks one value from a short list and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            trailing={
              option.value === value && <Icon icon={CheckIcon} color="brandText" weight="bold" />
            }
            onPress={() => selectOption(option)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
