export function QuotesScreen(): null {
  return null;
}
