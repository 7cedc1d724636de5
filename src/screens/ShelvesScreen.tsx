export function ShelvesScreen(): null {
  return null;
}
