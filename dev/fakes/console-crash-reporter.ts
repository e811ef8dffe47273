import type { CrashReporter } from '@/core/crash-reports/crash-reporter';

/** Prints what a release would upload. */
export const consoleCrashReporter: CrashReporter = {
  recordError: (error) => console.warn('crash report', error),
};
