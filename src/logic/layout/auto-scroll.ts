const EDGE_ZONE_HEIGHT = 72;
const MAX_POINTS_PER_SECOND = 1100;
/** An item lifted inside an edge zone scrolls only after it moves this far towards that edge. */
const MIN_TRANSLATION = 8;

/** Returns points per second, negative upwards, for a drag that began `startY` below the viewport's top. */
export function getAutoScrollSpeed(
  startY: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  const fingerY = startY + translationY;
  const direction = fingerY < viewportHeight / 2 ? -1 : 1;
  const zoneHeight = Math.min(EDGE_ZONE_HEIGHT, viewportHeight / 4);
  const edgeDistance = Math.min(fingerY, viewportHeight - fingerY);
  if (edgeDistance >= zoneHeight || direction * translationY < MIN_TRANSLATION) return 0;
  const depth = Math.min(1, 1 - edgeDistance / zoneHeight);
  return direction * depth * depth * MAX_POINTS_PER_SECOND;
}
