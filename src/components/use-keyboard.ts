import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

// Android reports the keyboard only after it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';
const MAX_LANDSCAPE_PHONE_HEIGHT = 500;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

/** True while the keyboard leaves room for little more than one field, as on a phone in landscape. */
export function useIsHeightConstrained(): boolean {
  const { height } = useWindowDimensions();
  return useIsKeyboardVisible() && height < MAX_LANDSCAPE_PHONE_HEIGHT;
}
