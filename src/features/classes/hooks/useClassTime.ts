import { useCurrentTime } from '@/services/clock/useCurrentTime';

const TICK_INTERVAL_MS = 2000;

/** The time by which countdowns run and Join buttons become enabled. */
export function useClassTime(): number {
  return useCurrentTime(TICK_INTERVAL_MS);
}
