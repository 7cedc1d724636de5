const EDGE_ZONE_HEIGHT = 72;
const MAX_POINTS_PER_SECOND = 1100;

/** Returns points per second, negative upwards, for a finger `fingerY` below the viewport's top. */
export function getAutoScrollSpeed(fingerY: number, viewportHeight: number): number {
  'worklet';
  const zoneHeight = Math.min(EDGE_ZONE_HEIGHT, viewportHeight / 4);
  const edgeDistance = Math.min(fingerY, viewportHeight - fingerY);
  if (edgeDistance >= zoneHeight) return 0;
  const depth = Math.min(1, 1 - edgeDistance / zoneHeight);
  return (fingerY < viewportHeight / 2 ? -1 : 1) * depth * depth * MAX_POINTS_PER_SECOND;
}
