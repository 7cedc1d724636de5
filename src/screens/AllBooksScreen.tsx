export function AllBooksScreen(): null {
  return null;
}
