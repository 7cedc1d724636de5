import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useInterfaceStore } from './app-context';

/** Returns a function that goes back to the shelf, scrolls to a book and highlights it. */
export function useShowOnShelf(): (bookId: string) => void {
  const navigation = useNavigation();
  const interfaceStore = useInterfaceStore();
  return useCallback(
    (bookId) => {
      navigation.dispatch(StackActions.popToTop());
      interfaceStore.setState({ reveal: { bookId, effect: 'highlight' } });
    },
    [navigation, interfaceStore],
  );
}
