import { createContext } from 'react';

import type { CoreServices } from './create-core';
import { useRequiredContext } from './use-required-context';

export const CoreContext = createContext<CoreServices | null>(null);

export function useCore(): CoreServices {
  return useRequiredContext(CoreContext);
}
