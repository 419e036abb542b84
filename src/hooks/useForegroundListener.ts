import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` on mount and whenever the app enters or leaves the background. */
export function useForegroundListener(listener: (isForeground: boolean) => void): void {
  useEffect(() => {
    listener(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
