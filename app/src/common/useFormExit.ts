import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../stores/confirmationStore';
import { useInterruptionLock } from '../stores/interruptionStore';

/**
 * Asks for confirmation before the screen closes with unsaved input. Returns the function that
 * leaves it after a save, by default with `goBack`.
 */
export function useFormExit(hasUnsavedInput: boolean): (leaveScreen?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useInterruptionLock(useIsFocused());

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSaved.current) {
      navigation.dispatch(data.action);
    } else {
      void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
    }
  });

  return (leaveScreen = () => navigation.goBack()) => {
    isSaved.current = true;
    leaveScreen();
  };
}
