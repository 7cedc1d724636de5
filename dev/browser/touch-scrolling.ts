function isTouchScrollingDisabled(element: Element | null): boolean {
  if (element === null) return false;
  return (
    getComputedStyle(element).touchAction === 'none' ||
    isTouchScrollingDisabled(element.parentElement)
  );
}

/**
 * Makes `scrollEnabled={false}` apply to a touch in progress, as it does on a phone. A browser
 * reads `touch-action` only when the touch starts, and would cancel a vertical drag.
 */
export function enableScrollLocking(): void {
  // Touch events go to the element where the touch started even after it is unmounted.
  document.addEventListener(
    'touchstart',
    ({ target }) => {
      if (!(target instanceof Element)) return;
      const listeners = new AbortController();
      const options = { passive: false, signal: listeners.signal };
      let isLocked = false;
      target.addEventListener(
        'touchmove',
        (event) => {
          isLocked ||= isTouchScrollingDisabled(target);
          if (isLocked && event.cancelable) event.preventDefault();
        },
        options,
      );
      target.addEventListener('touchend', () => listeners.abort(), options);
      target.addEventListener('touchcancel', () => listeners.abort(), options);
    },
    { capture: true, passive: false },
  );
}
