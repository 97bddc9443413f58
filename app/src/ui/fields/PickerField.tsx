import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState, type ReactNode } from 'react';
import type { Option } from '../Chip';
import { Icon, type IconComponent } from '../Icon';
import { OptionSheet } from '../OptionSheet';
import { PressableView, type PressHandler } from '../PressableView';
import { Text } from '../Text';
import { FieldFrame, useFieldStyles, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconComponent;
  onPress: PressHandler;
}

/** A field whose value is chosen elsewhere: in a sheet, a picker or another screen. */
export function PickerField({
  valueText,
  placeholder = 'Выбрать',
  icon = CaretDownIcon,
  onPress,
  ...frameProps
}: PickerFieldProps): ReactNode {
  const styles = useFieldStyles();
  const text = valueText ?? placeholder;

  return (
    <FieldFrame {...frameProps}>
      <PressableView
        aria-label={`${frameProps.label}: ${text}`}
        onPress={onPress}
        style={[styles.box, !!frameProps.error && styles.invalidBox]}
      >
        <Text fill color={valueText ? 'text' : 'secondary'} numberOfLines={2}>
          {text}
        </Text>
        <Icon icon={icon} size={18} color="secondary" />
      </PressableView>
    </FieldFrame>
  );
}

export interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <PickerField valueText={selectedOption?.label} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
