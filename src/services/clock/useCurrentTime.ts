import { useEffect, useState } from 'react';

import { useServices } from '../ServicesContext';

/** Returns the clock's time, and renders again every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);
  return now;
}
