const LONG_PRESS_DELAY_MS = 300;
const GESTURE_VIEW_SELECTOR =
  '[style*="touch-action: none"]:is([role="button"], :has([role="button"]))';

/**
 * On a phone, a swipe that starts on a draggable card scrolls the list. In a browser the gesture
 * handler disables scrolling there, so this enables it again unless the touch is a long press.
 */
export function enableTouchScrolling(): void {
  const style = document.createElement('style');
  style.textContent = `${GESTURE_VIEW_SELECTOR} { touch-action: pan-x pan-y !important; }`;
  document.head.append(style);

  let touchStartTime = 0;
  document.addEventListener('touchstart', (event) => {
    touchStartTime = event.timeStamp;
  });

  document.addEventListener(
    'touchmove',
    (event) => {
      const isLongPress = event.timeStamp - touchStartTime >= LONG_PRESS_DELAY_MS;
      const isOnGestureView =
        event.target instanceof Element && event.target.closest(GESTURE_VIEW_SELECTOR) !== null;
      if (isLongPress && isOnGestureView && event.cancelable) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
