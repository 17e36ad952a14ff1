import { useEffect } from 'react';
import { AppState } from 'react-native';

const MS_PER_HOUR = 60 * 60_000;

/** Calls `refresh` on mount, when it changes, on return to the foreground and every hour. */
export function useHourlyRefresh(refresh: () => Promise<void>): void {
  useEffect(() => {
    void refresh();
    const timer = setInterval(() => void refresh(), MS_PER_HOUR);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refresh();
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [refresh]);
}
