export function SessionEndScreen(): null {
  return null;
}
