import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Calls `onBack` in place of closing the route when Android's Back button is pressed. Other
 * actions go through, so the screen closes itself with `navigation.pop`, never `goBack`.
 * Only one mounted component of a route may use this hook.
 */
export function useSystemBack(onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });
}
