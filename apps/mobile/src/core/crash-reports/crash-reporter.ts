import { redactError } from './redact-error';

export interface CrashReporter {
  /** Uploads `error` as it is, so call it only through {@link reportError}. */
  recordError(error: Error): void;
}

/** Reports a non-fatal error. `source` must be a constant. */
export function reportError(
  crashReporter: CrashReporter,
  { source, cause }: { readonly source: string; readonly cause: unknown }
): void {
  crashReporter.recordError(redactError(cause, source));
}
