import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';

import { subscribeToForeground } from '../appState/subscribeToForeground';

/** Calls `refresh` on mount, when it changes, on return to the foreground and every hour. */
export function useHourlyRefresh(refresh: () => Promise<void>): void {
  useEffect(() => {
    void refresh();
    const timer = setInterval(() => void refresh(), millisecondsInHour);
    const unsubscribe = subscribeToForeground(() => void refresh());
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [refresh]);
}
