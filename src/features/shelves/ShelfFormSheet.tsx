import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { TextField } from '@/components/TextField';
import { getShelfNameError } from '@/logic/shelf-changes';
import { collapseWhitespace } from '@/logic/text';
import { countCodePoints } from '@/schemas/fields';
import { MAX_SHELF_NAME_LENGTH, type Shelf } from '@/schemas/shelf';
import { useLibraryStore } from '@/state/app-context';
import { createId } from '@/state/create-id';
import { addShelf, renameShelf } from '@/state/shelf-actions';
import { useDialogs } from '@/state/use-dialogs';
import { useRunAction } from '@/state/use-run-action';

/** Renames `shelf`, or adds a shelf when it is undefined. */
export function ShelfFormSheet({ shelf }: { shelf: Shelf | undefined }): ReactElement {
  const store = useLibraryStore();
  const runAction = useRunAction();
  const { askToDiscardChanges } = useDialogs();
  const [{ id, name: initialName }] = useState(() => shelf ?? { id: createId(), name: '' });
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = collapseWhitespace(text);
  const error = getShelfNameError(name);
  const sheet = useSheet(() => name === initialName || askToDiscardChanges());

  async function saveAndClose(): Promise<void> {
    setIsSubmitted(true);
    if (error !== undefined) return;
    const saveShelf = shelf === undefined ? addShelf : renameShelf;
    if (await runAction(() => saveShelf(store, { id, name }))) await sheet.close();
  }

  return (
    <BottomSheet
      controller={sheet}
      title={shelf === undefined ? 'Add shelf' : 'Rename shelf'}
      footer={<Button label="Save" onPress={saveAndClose} />}
    >
      <TextField
        label="Name"
        labelNote={`${countCodePoints(name)} / ${MAX_SHELF_NAME_LENGTH}`}
        placeholder="Up next, Poetry, Lent out…"
        value={text}
        error={isSubmitted || name !== '' ? error : undefined}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={saveAndClose}
      />
    </BottomSheet>
  );
}
