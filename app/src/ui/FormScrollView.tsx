import { useContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FIELD_CLEARANCE } from './fields/FieldFrame';
import { ScreenFooterContext } from './ScreenFooterContext';

/** Keeps the focused field and its error above the keyboard and the footer that moves with it. */
export function FormScrollView(props: ScrollViewProps): ReactNode {
  const { footerHeight } = useContext(ScreenFooterContext);

  return <KeyboardAwareScrollView bottomOffset={footerHeight + FIELD_CLEARANCE} {...props} />;
}
