import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';
import { fromThrowable } from 'neverthrow';

import type { CrashReporter } from './crash-reporter';
import { redactError } from './redact-error';

/** Starts reporting uncaught errors, and returns the reporter for the others. */
export function startCrashlytics(): CrashReporter {
  // This throws if Firebase is unconfigured. The app then runs without reports.
  const crashlytics = fromThrowable(getCrashlytics)().unwrapOr(null);

  // A debug build collects nothing, and keeps its messages for the developer.
  if (crashlytics?.isCrashlyticsCollectionEnabled) {
    // `getCrashlytics` has installed a handler that uploads raw messages.
    const uploadError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((cause, isFatal) =>
      uploadError(redactError(cause, 'uncaught'), isFatal)
    );
  }

  return {
    recordError: (error) => {
      if (crashlytics !== null) recordError(crashlytics, error);
    },
  };
}
