import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While mounted, the bar's Back, Android's back and iOS's swipe call `onBack` and keep the route. */
export function useBackOverride(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
