import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useInterfaceStore } from './app-context';
import type { Choice, Confirmation, DialogContent } from './interface-store';

/** Each promise settles after the dialog has closed, so the caller can open another screen. */
export interface Dialogs {
  askConfirmation(confirmation: Confirmation): Promise<boolean>;
  /** Resolves null when the dialog is dismissed. */
  askChoice<Value>(choice: Choice<Value>): Promise<Value | null>;
  /** Asks before a changed form is dismissed. */
  askToDiscardChanges(): Promise<boolean>;
}

export function useDialogs(): Dialogs {
  const navigation = useNavigation();
  const interfaceStore = useInterfaceStore();

  return useMemo(() => {
    function openDialog(content: DialogContent): Promise<unknown> {
      // A second request while a dialog is open comes from a double tap.
      if (interfaceStore.getState().dialog !== null) return Promise.resolve(null);
      Keyboard.dismiss();
      return new Promise((resolve) => {
        interfaceStore.setState({ dialog: { content, resolve } });
        navigation.navigate('Dialog');
      });
    }

    async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
      return (await openDialog({ kind: 'confirmation', ...confirmation })) === true;
    }

    function askChoice<Value>(choice: Choice<Value>): Promise<Value | null> {
      return openDialog({ kind: 'choice', ...choice }) as Promise<Value | null>;
    }

    function askToDiscardChanges(): Promise<boolean> {
      return askConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
    }

    return { askConfirmation, askChoice, askToDiscardChanges };
  }, [navigation, interfaceStore]);
}
