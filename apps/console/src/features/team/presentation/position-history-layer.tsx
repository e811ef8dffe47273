import { splitPositionHistory } from '@northing/client';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Feature } from 'geojson';
import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';

import { useSettings } from '../../../core/core-context';
import { convertToGeometry } from '../../../core/map/convert-geometry';
import { useFeatureLayers } from '../../../core/map/use-feature-layers';
import type { LayerOptions } from '../../../core/map/use-map-layers';
import { useAccount } from '../../account/presentation/account-context';
import type { TimedReport } from '../../group/domain/timed-report';
import {
  useGroupSession,
  useSessionStatus,
} from '../../group/presentation/group-context';
import {
  HISTORY_WINDOW_MS,
  splitLiveHistory,
} from '../../replay/domain/position-history';
import type { Playback } from '../../replay/domain/replay-store';
import { usePlayback } from '../../replay/presentation/replay-context';
import { usePositionHistories } from '../../replay/presentation/use-position-histories';
import { useTeam } from './team-context';

/** In a larger group, only the selected entity's history is legible. */
export const MAX_HISTORY_ENTITY_COUNT = 50;

const LAYER_OPTIONS: LayerOptions = {
  slot: 'history',
  buildLayers: ({ team }) => [
    {
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: { 'line-color': team, 'line-width': 3, 'line-opacity': 0.55 },
    },
  ],
};

/** Draws the last 30 minutes of each member and tracker. */
export function PositionHistoryLayer(): ReactNode {
  const { showPositionHistory } = useSettings();
  const { subscriptionActive } = useAccount();
  const { entities, selectedId } = useTeam();
  const playback = usePlayback();

  const entityId =
    entities.length > MAX_HISTORY_ENTITY_COUNT ? selectedId : undefined;
  if (!showPositionHistory || !subscriptionActive) return null;
  if (entities.length === 0 || entityId === null) return null;

  return playback ? (
    <ReplayedHistory playback={playback} entityId={entityId} />
  ) : (
    <LiveHistory entityId={entityId} />
  );
}

interface HistoryProps {
  /** The default is every entity. */
  readonly entityId?: string;
}

function ReplayedHistory({
  playback,
  entityId,
}: HistoryProps & { readonly playback: Playback }): null {
  const { histories } = usePositionHistories(playback);
  const entityIds = useEntityIds(entityId);
  const toMs = playback.timeMs;

  const features = useMemo(
    () =>
      entityIds.flatMap((id) => {
        const reports = selectReportsAfter(
          histories.get(id),
          toMs - HISTORY_WINDOW_MS
        ).filter(({ timeMs }) => timeMs <= toMs);
        return convertSegments(splitPositionHistory(reports));
      }),
    [entityIds, histories, toMs]
  );
  useFeatureLayers(features, LAYER_OPTIONS);
  return null;
}

/** The long stored part changes once a minute, the short live part often. */
function LiveHistory({ entityId }: HistoryProps): null {
  const nowMs = useSessionStatus('nowMs');
  const recentReports = useStore(useGroupSession().reports.store);
  const { histories } = usePositionHistories({
    timeMs: nowMs,
    endMs: null,
    entityId,
  });
  const entityIds = useEntityIds(entityId);
  const fromMs = startOfMinute(nowMs - HISTORY_WINDOW_MS).getTime();

  const storedHistories = useMemo(
    () =>
      entityIds.map((id) => ({
        id,
        stored: selectReportsAfter(histories.get(id), fromMs),
      })),
    [entityIds, histories, fromMs]
  );
  const storedFeatures = useMemo(
    () =>
      storedHistories.flatMap(({ stored }) =>
        convertSegments(splitPositionHistory(stored))
      ),
    [storedHistories]
  );
  const liveFeatures = useMemo(
    () =>
      storedHistories.flatMap(({ id, stored }) => {
        const recent = selectReportsAfter(recentReports.get(id), fromMs);
        return convertSegments(splitLiveHistory({ stored, recent }));
      }),
    [storedHistories, recentReports, fromMs]
  );
  useFeatureLayers(storedFeatures, LAYER_OPTIONS);
  useFeatureLayers(liveFeatures, LAYER_OPTIONS);
  return null;
}

function useEntityIds(entityId: string | undefined): string[] {
  const { entities } = useTeam();
  return useMemo(
    () => (entityId ? [entityId] : entities.map(({ id }) => id)),
    [entities, entityId]
  );
}

function selectReportsAfter(
  reports: readonly TimedReport[] | undefined,
  fromMs: number
): TimedReport[] {
  return reports?.filter(({ timeMs }) => timeMs > fromMs) ?? [];
}

function convertSegments(segments: readonly TimedReport[][]): Feature[] {
  return segments
    .filter((segment) => segment.length > 1)
    .map((coords) => ({
      type: 'Feature',
      geometry: convertToGeometry({ kind: 'line', coords }),
      properties: {},
    }));
}
