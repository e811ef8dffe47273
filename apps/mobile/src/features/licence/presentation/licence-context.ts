import { createContext } from 'react';

import type { LicenceFeature } from '../create-licence-feature';

export const LicenceContext = createContext<LicenceFeature | null>(null);
