import { StackActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_CLOSE_TIMING, SHEET_OPEN_TIMING } from '@/theme/motion';

export interface SheetController {
  /** 0 when the sheet is off screen and 1 when it is open. */
  openFraction: SharedValue<number>;
  /** Closes without asking, as after a save. Resolves when the route has been removed. */
  close(): Promise<void>;
  /** Closes as Android's back button does: only if `canDismiss` agrees. */
  dismiss(): void;
}

/**
 * Animates the `BottomSheet` of the current route. Every removal of the route other than `close`
 * first awaits `canDismiss`.
 */
export function useSheet(canDismiss?: () => boolean | Promise<boolean>): SheetController {
  const navigation = useNavigation();
  const openFraction = useSharedValue(0);
  const closingRef = useRef<Promise<void>>(null);
  const isOffScreenRef = useRef(false);

  async function slideOutAndDispatch(action: NavigationAction): Promise<void> {
    Keyboard.dismiss();
    await new Promise<void>((resolve) => {
      const handleFinish = (): void => resolve();
      openFraction.set(withTiming(0, SHEET_CLOSE_TIMING, () => scheduleOnRN(handleFinish)));
    });
    isOffScreenRef.current = true;
    navigation.dispatch(action);
  }

  function closeOnce(action: NavigationAction): Promise<void> {
    closingRef.current ??= slideOutAndDispatch(action);
    return closingRef.current;
  }

  const handleRemoval = useEffectEvent(async (action: NavigationAction) => {
    if (closingRef.current !== null) return;
    if (canDismiss === undefined || (await canDismiss())) await closeOnce(action);
  });

  useEffect(() => {
    openFraction.set(withTiming(1, SHEET_OPEN_TIMING));
  }, [openFraction]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (isOffScreenRef.current) return;
        event.preventDefault();
        void handleRemoval(event.data.action);
      }),
    [navigation],
  );

  function close(): Promise<void> {
    // With a target, the action pops this route even when another route is above it.
    const target = navigation.getState()?.key;
    return closeOnce(target === undefined ? StackActions.pop() : { ...StackActions.pop(), target });
  }

  return { openFraction, close, dismiss: () => navigation.goBack() };
}
