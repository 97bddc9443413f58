import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../stores/confirmationStore';
import { useInterruptionLock } from '../stores/interruptionStore';

/**
 * Asks for confirmation before the screen closes with unsaved input. Returns the function that
 * leaves it after a save, by default with `goBack`. `onInputResolved` runs when the screen closes
 * because its input was saved or discarded.
 */
export function useFormExit(
  hasUnsavedInput: boolean,
  onInputResolved?: () => void,
): (leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useInterruptionLock(useIsFocused());

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    function closeScreen(): void {
      onInputResolved?.();
      navigation.dispatch(data.action);
    }

    if (isSaved.current) {
      closeScreen();
    } else {
      void confirmDiscard().then((isConfirmed) => isConfirmed && closeScreen());
    }
  });

  return (leaveScreen = () => navigation.goBack()) => {
    isSaved.current = true;
    leaveScreen();
  };
}
