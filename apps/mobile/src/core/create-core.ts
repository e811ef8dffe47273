import { QueryClient } from '@tanstack/react-query';

import type { Clock } from './clock/clock';
import { createServerClock, type ServerClock } from './clock/server-clock';
import { createTicker, type Ticker } from './clock/ticker';
import {
  type CrashReporter,
  reportError,
} from './crash-reports/crash-reporter';
import {
  type Database,
  openDatabase,
  type SqlConnection,
} from './database/database';
import type { QrCamera } from './qr-scanner/qr-camera';
import type { KeyValueStorage } from './storage/stored-value';
import { createToasts, type Toasts } from './toasts/toasts';

export interface CoreServices {
  readonly clock: Clock;
  readonly serverClock: ServerClock;
  readonly ticker: Ticker;
  readonly database: Database;
  readonly qrCamera: QrCamera;
  readonly toasts: Toasts;
  readonly queryClient: QueryClient;
}

interface CoreDependencies {
  readonly clock: Clock;
  readonly crashReporter: CrashReporter;
  readonly keyValueStorage: KeyValueStorage;
  readonly qrCamera: QrCamera;
  readonly sqlConnection: SqlConnection;
}

export async function createCore({
  clock,
  crashReporter,
  keyValueStorage,
  qrCamera,
  sqlConnection,
}: CoreDependencies): Promise<CoreServices> {
  return {
    clock,
    serverClock: await createServerClock(clock, keyValueStorage),
    ticker: createTicker(clock),
    database: await openDatabase(sqlConnection),
    qrCamera,
    toasts: createToasts(({ textKey, cause }) => {
      // An error without a cause is an expected refusal.
      if (cause === undefined) return;
      reportError(crashReporter, { source: textKey, cause });
    }),
    // A server on the local network is reachable without Internet access, and
    // the user decides on a retry.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}
