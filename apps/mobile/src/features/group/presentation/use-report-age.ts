import {
  formatAge,
  getReportFreshness,
  type ReportFreshness,
} from '@northing/client';

import { useTimeSelector } from '@/core/clock/use-time-selector';
import { useCore } from '@/core/core-context';

/** {@link useTimeSelector} on the server's clock. */
export function useServerTimeSelector<T extends string | number | null>(
  selector: (serverNowMs: number) => T
): T {
  const { serverClock } = useCore();
  return useTimeSelector((nowMs) =>
    selector(nowMs + serverClock.getOffsetMs())
  );
}

/** A missing fix time `at` counts as expired. */
export function useReportFreshness(at: string | null): ReportFreshness {
  return useServerTimeSelector((nowMs) =>
    at === null ? 'expired' : getReportFreshness({ at }, nowMs)
  );
}

export function useAgeLabel(at: string): string {
  return useServerTimeSelector((nowMs) => formatAge(nowMs - Date.parse(at)));
}
