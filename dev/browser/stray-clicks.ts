/**
 * After a tap, a browser sends a click to whatever is then under the finger, which can be a button
 * of the screen that the tap opened. A phone sends none, so this discards it.
 */
export function discardStrayClicks(): void {
  let touchedElement: Node | null = null;
  document.addEventListener(
    'pointerdown',
    (event) => {
      touchedElement = event.pointerType === 'touch' ? (event.target as Node) : null;
    },
    true,
  );
  document.addEventListener(
    'click',
    (event) => {
      const isCovered =
        touchedElement instanceof Element &&
        touchedElement.isConnected &&
        !touchedElement.checkVisibility();
      touchedElement = null;
      if (isCovered) event.stopPropagation();
    },
    true,
  );
}
