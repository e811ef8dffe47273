import { useMemo } from 'react';

import {
  buildRosterEntries,
  filterNonReporting,
  type RosterEntry,
} from '../../domain/roster-entries';
import { useGroupFeature, useGroupState } from '../group-context';
import { useServerTimeSelector } from '../use-report-age';

/** Reports are polled, because filtering per report would cost O(group size). */
const REFRESH_INTERVAL_MS = 5000;

export const ROSTER_FILTERS = ['all', 'non-reporting'] as const;

export type RosterFilter = (typeof ROSTER_FILTERS)[number];

export function useRosterEntries(): Record<RosterFilter, RosterEntry[]> {
  const { store } = useGroupFeature();
  const roster = useGroupState((state) => state.roster);
  const serverNowMs = useServerTimeSelector(
    (nowMs) => nowMs - (nowMs % REFRESH_INTERVAL_MS)
  );
  const entries = useMemo(() => buildRosterEntries(roster), [roster]);

  return {
    all: entries,
    'non-reporting': filterNonReporting(entries, {
      reportsByEntityId: store.getState().reportsByEntityId,
      serverNowMs,
    }),
  };
}
