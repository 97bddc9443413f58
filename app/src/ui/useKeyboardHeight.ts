import { useKeyboardState } from 'react-native-keyboard-controller';

/** The keyboard covers the app without resizing it. Returns 0 while it is closed. */
export function useKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
