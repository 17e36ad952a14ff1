import type { Clock } from '@/services/clock/Clock';

/** Runs at the speed of the system clock, from a time that the caller can set. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  setTime(time: Date | number): void {
    this.offsetMs = Number(time) - Date.now();
  }

  advanceBy(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
