export function DeleteAllDataScreen(): null {
  return null;
}
