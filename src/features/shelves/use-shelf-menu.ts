import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { countShelfBooks } from '@/logic/book-order';
import { getAvailableShelfMoves, SHELF_MOVE_LABELS } from '@/logic/shelf-moves';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import type { ChoiceOption } from '@/state/interface-store';
import { useDialogs } from '@/state/use-dialogs';
import { useDeleteShelf } from './use-delete-shelf';
import { useMoveShelf } from './use-move-shelf';
import { useSortShelf } from './use-sort-shelf';

const MOVE_ICONS = { up: ArrowUp, down: ArrowDown, top: ArrowUpToLine, bottom: ArrowDownToLine };

interface MenuItem extends ChoiceOption<() => unknown> {
  isHidden?: boolean;
}

/** Returns a referentially stable function that opens the menu of a shelf. */
export function useShelfMenu({ hasMoveOptions = false } = {}): (shelf: Shelf) => void {
  const navigation = useNavigation();
  const store = useLibraryStore();
  const { askChoice } = useDialogs();
  const sortShelf = useSortShelf();
  const moveShelf = useMoveShelf();
  const deleteShelf = useDeleteShelf();

  return useCallback(
    async (shelf) => {
      const { books, shelves } = store.getState().library;
      const bookCount = countShelfBooks(books, shelf.id);
      const routeParams = { shelfId: shelf.id };
      const items: MenuItem[] = [
        {
          label: 'Add a book here',
          icon: Plus,
          value: () => navigation.navigate('BookForm', routeParams),
        },
        {
          label: 'Sort books',
          icon: ArrowDownAZ,
          isHidden: bookCount < 2,
          value: () => sortShelf(shelf),
        },
        {
          label: 'Export this shelf',
          icon: Share,
          isHidden: bookCount === 0,
          value: () => navigation.navigate('Export', routeParams),
        },
        {
          label: 'Rename',
          icon: Pencil,
          value: () => navigation.navigate('ShelfForm', routeParams),
        },
        ...getAvailableShelfMoves(shelf.order, shelves.length).map((move) => ({
          label: SHELF_MOVE_LABELS[move],
          icon: MOVE_ICONS[move],
          isHidden: !hasMoveOptions,
          value: () => moveShelf(shelf, move),
        })),
        {
          label: 'Delete shelf',
          icon: Trash,
          isDestructive: true,
          isHidden: shelves.length === 1,
          value: () => deleteShelf(shelf),
        },
      ];
      const options = items.filter((item) => !item.isHidden);
      const runMenuItem = await askChoice({ title: shelf.name, options });
      runMenuItem?.();
    },
    [navigation, store, askChoice, sortShelf, moveShelf, deleteShelf, hasMoveOptions],
  );
}
