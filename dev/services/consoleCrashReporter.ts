import type { CrashReporter } from '@/services/crashReporter/CrashReporter';

export const consoleCrashReporter: CrashReporter = {
  log: (message) => console.info(message),
  recordError: (error) => console.error(error),
};
