import type { DailySteps, StepRange } from '@sorrel/domain';

import type { StepAccess, StepReadResult, StepSource } from '@/services/steps/StepSource';

/** Granted with `days`, granted but empty (the default), or denied through `promptResult`. */
export class FakeStepSource implements StepSource {
  /** What the member answers on the consent screen. */
  promptResult: StepAccess = 'granted';
  isGranted = false;
  days: DailySteps[] = [];
  readonly requestedRanges: StepRange[] = [];

  constructor(
    readonly id: StepSource['id'],
    public isOffered = true,
  ) {}

  async isAvailable(): Promise<boolean> {
    return this.isOffered;
  }

  async requestAccess(): Promise<StepAccess> {
    this.isGranted = this.promptResult === 'granted';
    return this.promptResult;
  }

  async readSteps(range: StepRange): Promise<StepReadResult> {
    this.requestedRanges.push(range);
    if (!this.isGranted) return { status: 'denied' };
    const days = this.days.filter(({ date }) => date >= range.startDate && date <= range.endDate);
    return { status: 'granted', days };
  }

  async revokeAccess(): Promise<void> {
    this.isGranted = false;
  }
}
