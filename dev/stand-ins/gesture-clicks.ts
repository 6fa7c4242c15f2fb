/**
 * A browser sends a click after a touch, to whatever is then under the finger. A phone does not,
 * so a tap on a gesture surface must not also press the dialog that it has just opened.
 */
export function suppressClicksAfterGestures(): void {
  document.addEventListener(
    'touchend',
    (event) => {
      // Gesture Handler sets `touch-action: none` on its views.
      const isGestureView =
        event.target instanceof HTMLElement && event.target.style.touchAction === 'none';
      if (isGestureView && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
