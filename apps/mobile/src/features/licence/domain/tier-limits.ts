import type { AppError } from '@/core/errors/app-error';

import type { Licence } from './licence-store';

export interface TierLimits {
  readonly objectCount: number;
  readonly routeCount: number;
  readonly trackDurationSec: number;
  readonly serverAccess: boolean;
}

const FREE_LIMITS: TierLimits = {
  objectCount: 10,
  routeCount: 1,
  trackDurationSec: 1800,
  serverAccess: false,
};

const FULL_LIMITS: TierLimits = {
  objectCount: Infinity,
  routeCount: Infinity,
  trackDurationSec: Infinity,
  serverAccess: true,
};

export function selectLimits({ full }: Licence): TierLimits {
  return full ? FULL_LIMITS : FREE_LIMITS;
}

/** Returns the error that opens the upgrade prompt when it is shown. */
export function createLimitError(limit: keyof TierLimits): AppError {
  return { textKey: `licence.limit.${limit}`, isUpgradeRequired: true };
}
