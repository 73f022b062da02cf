import { useRef, type FocusEvent } from 'react';

function hasVisibleFocus(): boolean {
  const { activeElement, body } = document;
  return activeElement !== null && activeElement !== body && activeElement.checkVisibility();
}

/**
 * A browser drops focus when the focused control's screen is hidden or removed. The screen that
 * appears takes it, on the control that it last had focused if there is one.
 */
export function useScreenFocus() {
  const screenRef = useRef<HTMLElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  function restoreFocus(): void {
    if (hasVisibleFocus()) return;
    const target = lastFocusedRef.current?.isConnected ? lastFocusedRef : screenRef;
    target.current?.focus({ preventScroll: true });
  }

  function recordFocus({ target, currentTarget }: FocusEvent<HTMLElement>): void {
    // React also bubbles events from the screen's sheets, which are outside its element.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  // A hidden screen has no size, so `onLayout` fires each time that it appears.
  return { ref: screenRef, tabIndex: -1, onLayout: restoreFocus, onFocus: recordFocus };
}
