import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { IsOnBandContext } from '../IconButton';
import { PressableView } from '../PressableView';
import { ScreenFooterContext } from '../ScreenFooterContext';
import { useFieldStyles } from './FieldFrame';
import { PlainInput } from './PlainInput';

interface Props {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ placeholder, value, onChange, autoFocus }: Props): ReactNode {
  const fieldStyles = useFieldStyles();
  const isOnBand = useContext(IsOnBandContext);
  const { setIsSearching } = useContext(ScreenFooterContext);
  const [isFocused, setIsFocused] = useState(false);

  // A field that unmounts while it is focused reports no blur.
  useEffect(() => {
    if (!isFocused) return undefined;

    setIsSearching(true);
    return () => setIsSearching(false);
  }, [isFocused, setIsSearching]);

  return (
    <View style={[fieldStyles.box, isOnBand && styles.onBand]}>
      <Icon icon={MagnifyingGlassIcon} size={18} color="secondary" />
      <PlainInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={200}
      />
      {value !== '' && (
        <PressableView aria-label="Очистить поиск" hitSlop={12} onPress={() => onChange('')}>
          <Icon icon={XCircleIcon} size={20} color="secondary" />
        </PressableView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ onBand: { minHeight: 44, borderWidth: 0, borderRadius: 14 } });
