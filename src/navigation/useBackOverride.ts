import { usePreventRemove } from '@react-navigation/native';
import { useAppNavigation } from './navigation';

/** Dispatched by the header's arrow, Android Back and the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, going back calls `onBack` instead of removing the screen. `showTab` still removes it. */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useAppNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack();
    else navigation.dispatch(action);
  });
}
