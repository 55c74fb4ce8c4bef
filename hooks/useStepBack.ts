import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While defined, `onStepBack` runs in place of Android's back button and iOS's back swipe. */
export function useStepBack(onStepBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  usePreventRemove(onStepBack !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onStepBack?.();
    else navigation.dispatch(action);
  });
}
