import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

/**
 * `useSelector` that subscribes only while the screen is focused, so a tab that stays mounted behind
 * another runs no selector and no render on a dispatch. `selector` must return a stable reference.
 */
export function useFocusedSelector(selector) {
  const store = useStore();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener) => (isFocused ? store.subscribe(listener) : () => {}),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
