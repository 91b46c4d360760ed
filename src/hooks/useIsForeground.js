import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** iOS is 'inactive' behind a system prompt, which still counts as the foreground. */
export function useIsForeground() {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsForeground(appState !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}
