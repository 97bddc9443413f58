import { createContext, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type HostInstance } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SCREEN_PADDING } from '../theme';
import { FIELD_CLEARANCE } from './fields/FieldFrame';

/** An input in a sheet reports itself on focus and null on blur. Outside a sheet it is null. */
export const SheetFocusContext = createContext<((input: HostInstance | null) => void) | null>(null);

interface Span {
  top: number;
  height: number;
}

/** Returns the scroll offset nearest to `viewport.top` at which `input` is visible. */
function calculateRevealOffset(viewport: Span, input: Span): number {
  const clearance = Math.min(FIELD_CLEARANCE, (viewport.height - input.height) / 2);
  const minOffset = input.top + input.height + clearance - viewport.height;
  const maxOffset = input.top - clearance;

  return Math.max(0, minOffset, Math.min(viewport.top, maxOffset));
}

/** The content of a sheet. It keeps the focused input visible when the keyboard shrinks the sheet. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<View>(null);
  const viewport = useRef<Span>({ top: 0, height: 0 });
  const focusedInput = useRef<HostInstance>(null);

  function revealFocusedInput(): void {
    if (!content.current || viewport.current.height === 0) return;

    focusedInput.current?.measureLayout(content.current, (_left, top, _width, height) =>
      scrollView.current?.scrollTo({ y: calculateRevealOffset(viewport.current, { top, height }) }),
    );
  }

  function setFocusedInput(input: HostInstance | null): void {
    focusedInput.current = input;
    revealFocusedInput();
  }

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        revealFocusedInput();
      }}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <SheetFocusContext value={setFocusedInput}>{children}</SheetFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 16 },
});
