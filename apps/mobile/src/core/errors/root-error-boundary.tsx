import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import {
  type CrashReporter,
  reportError,
} from '../crash-reports/crash-reporter';
import { FatalErrorScreen } from './fatal-error-screen';

interface RootErrorBoundaryProps {
  readonly crashReporter: CrashReporter;
  readonly children: ReactNode;
}

/** An uncaught render error would reach a crash report with its raw message. */
export function RootErrorBoundary({
  crashReporter,
  children,
}: RootErrorBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      FallbackComponent={FatalErrorScreen}
      onError={(cause) => {
        hideSplashScreen();
        reportError(crashReporter, { source: 'render', cause });
      }}
    >
      {children}
    </ErrorBoundary>
  );
}
