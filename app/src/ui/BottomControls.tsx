import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { reserveBottomArea } from '../stores/toastPlacementStore';

/** Controls at the bottom of a screen. A toast appears above them while the screen is focused. */
export function BottomControls(props: Omit<ViewProps, 'onLayout'>): ReactNode {
  const view = useRef<View>(null);
  const frame = useSafeAreaFrame();
  const [reservedHeight, setReservedHeight] = useState(0);

  useFocusEffect(useCallback(() => reserveBottomArea(reservedHeight), [reservedHeight]));

  function measureReservedHeight(): void {
    view.current?.measure((_x, _y, _width, height, _pageX, pageY) => {
      // A hidden screen has no layout.
      if (height > 0) setReservedHeight(frame.height - pageY);
    });
  }

  return <View {...props} ref={view} onLayout={measureReservedHeight} />;
}
