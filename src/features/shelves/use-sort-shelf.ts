import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Ruler from 'lucide-react-native/icons/ruler';
import UserRound from 'lucide-react-native/icons/user-round';
import { useCallback } from 'react';
import type { SortCriterion } from '@/logic/sorting/shelf-sort';
import type { Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import type { ChoiceOption } from '@/state/interface-store';
import { saveShelfSort, undoShelfSort } from '@/state/shelf-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';

const SORT_OPTIONS: readonly ChoiceOption<SortCriterion>[] = [
  {
    value: 'title',
    label: 'Title',
    description: 'A to Z, ignoring “The”, “A” and “An”',
    icon: ArrowDownAZ,
  },
  { value: 'author', label: 'Author', description: 'A to Z by surname', icon: UserRound },
  { value: 'color', label: 'Colour', description: 'A rainbow, then the neutrals', icon: Rainbow },
  { value: 'height', label: 'Height', description: 'Tallest first', icon: Ruler },
  { value: 'dateAdded', label: 'Date added', description: 'Newest first', icon: CalendarDays },
];

/** Returns a function that asks for a criterion, sorts the shelf and offers Undo in a toast. */
export function useSortShelf(): (shelf: Shelf) => Promise<void> {
  const store = useLibraryStore();
  const { askChoice } = useDialogs();
  const runAction = useRunAction();
  const showToast = useShowToast();

  return useCallback(
    async (shelf) => {
      const chosenOption = await askChoice({
        title: `Sort “${shelf.name}” by`,
        options: SORT_OPTIONS.map((option) => ({ ...option, value: option })),
      });
      if (chosenOption === null) return;
      const criterionName = chosenOption.label.toLowerCase();

      await runAction(async () => {
        const previousBookIds = await saveShelfSort(store, shelf.id, chosenOption.value);
        if (previousBookIds === null) {
          showToast({ message: `Already sorted by ${criterionName}` });
          return;
        }
        const undoSort = async (): Promise<void> => {
          await undoShelfSort(store, shelf.id, previousBookIds);
          showToast({ message: 'Sort undone' });
        };
        showToast({
          message: `Sorted by ${criterionName}`,
          action: { label: 'Undo', onPress: () => runAction(undoSort) },
        });
      });
    },
    [store, askChoice, runAction, showToast],
  );
}
