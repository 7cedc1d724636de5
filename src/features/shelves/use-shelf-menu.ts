import type { Shelf } from '@/schemas/shelf';
const openMenu = (): void => undefined;
export function useShelfMenu(): (shelf: Shelf) => void {
  return openMenu;
}
