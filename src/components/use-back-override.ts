import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While enabled, the bar's Back, Android's back and iOS's swipe call `onBack` and keep the route. */
export function useBackOverride(onBack: () => void, isEnabled = true): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
