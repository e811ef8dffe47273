import { useAccount } from '@/features/account/presentation/account-context';
import { useGroupState } from '@/features/group/presentation/group-context';
import { useServerTimeSelector } from '@/features/group/presentation/use-report-age';

import {
  calculateEntityLayout,
  type EntityLayout,
  MAX_ENTITY_MARKER_COUNT,
} from '../../domain/entity-layout';
import { useMapScreenState } from '../map-context';
import { useViewport } from './use-viewport';

/**
 * Lays the entities out once per second and not for each report, because that
 * costs O(group size). Each marker follows its own reports in between.
 */
export function useEntityLayout(): EntityLayout {
  const viewport = useViewport();
  const ownId = useAccount()?.userId;
  const selectedId = useMapScreenState(({ selection }) => selection?.id);
  const reports = useGroupState((state) => state.reportsByEntityId);
  // In a small group, a new entity appears without waiting for the next second.
  const cappedCount = useGroupState(({ reportsByEntityId }) =>
    Math.min(reportsByEntityId.size, MAX_ENTITY_MARKER_COUNT)
  );
  const serverNowMs = useServerTimeSelector((nowMs) =>
    cappedCount > 0 ? nowMs : 0
  );

  return calculateEntityLayout(reports.values(), {
    viewport,
    serverNowMs,
    ownId,
    selectedId,
  });
}
