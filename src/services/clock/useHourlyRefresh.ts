import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `refresh` on mount, when it changes, on return to the foreground and every hour. */
export function useHourlyRefresh(refresh: () => Promise<void>): void {
  useEffect(() => {
    void refresh();
    const timer = setInterval(() => void refresh(), millisecondsInHour);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refresh();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refresh]);
}
