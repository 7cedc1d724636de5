export function ShelfFormScreen(): null {
  return null;
}
