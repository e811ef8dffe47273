import { ApiClient } from '@northing/client';
import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import { createQueryClient } from './server-calls/create-query-client';
import { createSettingsStore, type Settings } from './settings-store';
import { createToasts, type Toasts } from './toasts/toasts';

export interface CoreServices {
  readonly api: ApiClient;
  readonly queryClient: QueryClient;
  readonly settingsStore: StoreApi<Settings>;
  readonly toasts: Toasts;
}

export function createCore(): CoreServices {
  return {
    // The session cookie takes the place of the token.
    api: new ApiClient({ baseUrl: location.origin, token: null, fetch }),
    queryClient: createQueryClient(),
    settingsStore: createSettingsStore(),
    toasts: createToasts(),
  };
}
