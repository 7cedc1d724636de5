export function SessionFormScreen(): null {
  return null;
}
