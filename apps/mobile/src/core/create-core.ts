import { QueryClient } from '@tanstack/react-query';

import type { Clock } from './clock/clock';
import { createTicker, type Ticker } from './clock/ticker';
import {
  type Database,
  openDatabase,
  type SqlConnection,
} from './database/database';
import { createToasts, type Toasts } from './toasts/toasts';

export interface CoreServices {
  readonly clock: Clock;
  readonly ticker: Ticker;
  readonly database: Database;
  readonly toasts: Toasts;
  readonly queryClient: QueryClient;
}

interface CoreDependencies {
  readonly clock: Clock;
  readonly sqlConnection: SqlConnection;
}

export async function createCore({
  clock,
  sqlConnection,
}: CoreDependencies): Promise<CoreServices> {
  return {
    clock,
    ticker: createTicker(clock),
    database: await openDatabase(sqlConnection),
    toasts: createToasts(),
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
