import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { TextInput } from 'react-native';

type FieldState = [inputRef: RefObject<TextInput | null>, error: string | undefined];

/** After each submit, focuses the first invalid field, which can be scrolled out of view. */
export function useFocusInvalidField(submitCount: number, fields: FieldState[]): void {
  const focusInvalidField = useEffectEvent(() => {
    const [inputRef] = fields.find(([, error]) => error !== undefined) ?? [];
    inputRef?.current?.focus();
  });

  useEffect(() => {
    if (submitCount > 0) focusInvalidField();
  }, [submitCount]);
}
