import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface BackOverrideOptions {
  isEnabled?: boolean;
  /** Awaited before any other action, such as a widget link, removes the route. */
  canLeave?(): boolean | Promise<boolean>;
}

/** The bar's Back, Android's back and iOS's swipe call `onBack` and keep the route. */
export function useBackOverride(
  onBack: () => void,
  { isEnabled = true, canLeave }: BackOverrideOptions = {},
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else if (canLeave === undefined || (await canLeave())) navigation.dispatch(action);
  });
}
