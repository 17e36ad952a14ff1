import type { TimeZone } from '@/services/clock/TimeZone';

export class FakeTimeZone implements TimeZone {
  hasDeviceMoved = false;

  isStale(): boolean {
    return this.hasDeviceMoved;
  }

  async refresh(): Promise<void> {
    this.hasDeviceMoved = false;
  }
}
