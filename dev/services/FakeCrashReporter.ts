import type { CrashReporter } from '@/services/crashReporter/CrashReporter';

export class FakeCrashReporter implements CrashReporter {
  readonly messages: string[] = [];
  readonly errors: unknown[] = [];

  log(message: string): void {
    this.messages.push(message);
  }

  recordError(error: unknown): void {
    this.errors.push(error);
  }
}
