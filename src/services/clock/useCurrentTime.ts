import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToForeground } from '../appState/subscribeToForeground';
import { useServices } from '../ServicesContext';

/** Returns the clock's time, and renders again every `intervalMs` while the screen has focus. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNow(clock.now());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      // A timer does not run in the background, and can take a whole interval to fire afterwards.
      const unsubscribe = subscribeToForeground(updateTime);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    }, [clock, intervalMs]),
  );
  return now;
}
