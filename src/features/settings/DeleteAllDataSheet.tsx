import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { useSheet } from '@/components/sheet/use-sheet';
import { TextField } from '@/components/TextField';
import {
  describeLibraryReset,
  isResetConfirmed,
  RESET_CONFIRMATION_WORD,
} from '@/logic/library-reset';
import { useLibraryState, useLibraryStore, useServices } from '@/state/app-context';
import { deleteAllData } from '@/state/settings-actions';
import { useRunAction } from '@/state/use-run-action';
import { useShowToast } from '@/state/use-show-toast';

/** Mount it after the reading log has loaded: its text counts sessions and quotes. */
export function DeleteAllDataSheet(): ReactElement {
  const navigation = useNavigation();
  const { temporaryFiles } = useServices();
  const store = useLibraryStore();
  const runAction = useRunAction();
  const showToast = useShowToast();
  const sheet = useSheet();
  const hasPurchase = useLibraryState((state) => state.entitlementStatus !== 'none');
  // Computed once, so that the text does not change while the sheet closes.
  const [description] = useState(() => describeLibraryReset(store.getState().library));
  const [input, setInput] = useState('');
  const isConfirmed = isResetConfirmed(input);

  async function deleteAndClose(): Promise<void> {
    if (!(await runAction(() => deleteAllData(store)))) return;
    // If this fails, the next launch deletes the files.
    temporaryFiles.deleteAllFiles().catch(console.warn);
    navigation.dispatch(StackActions.popTo('Shelf'));
    showToast({ message: 'All data deleted' });
  }

  const deleteButton = (
    <Button
      label="Delete everything"
      variant="danger"
      isDisabled={!isConfirmed}
      onPress={deleteAndClose}
    />
  );

  return (
    <BottomSheet controller={sheet} title="Delete all data?" footer={deleteButton}>
      <AppText tone="muted">{description}</AppText>
      {hasPurchase && <AppText tone="muted">You keep Spinery Plus.</AppText>}
      <TextField
        label={`Type ${RESET_CONFIRMATION_WORD} to confirm`}
        value={input}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setInput}
      />
    </BottomSheet>
  );
}
