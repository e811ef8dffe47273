import { sizes } from '@northing/design';
import type { LatLon } from '@northing/geo';
import { type ReactNode, useMemo } from 'react';

import { useFreshFix } from '@/features/location/presentation/location-context';
import {
  getPreviousWaypoint,
  getTarget,
  type Guidance,
  hasRoute,
  isGuiding,
  listRemainingWaypoints,
} from '@/features/routes/domain/guidance';
import {
  type DraftWaypoint,
  moveWaypoint,
} from '@/features/routes/domain/route-draft';
import {
  useGuidanceState,
  usePlannerState,
  useRoutesFeature,
} from '@/features/routes/presentation/routes-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import { useMapFeature } from '../map-context';
import { useMapPalette } from '../use-map-palette';
import { CulledLine } from './culled-shapes';
import { WaypointMarkers } from './waypoint-markers';

const MAX_MARKER_COUNT = 25;
const ROUTE_LINE_WIDTH = 2 * sizes.outline;

/** The guided route and the route in the planner. */
export function RouteLayer(): ReactNode {
  const showRoutes = useSetting('showRoutes');
  const guidance = useGuidanceState((state) => state.guidance);
  const draftWaypoints = usePlannerState(({ draft }) => draft?.waypoints);

  return (
    <>
      {showRoutes && guidance !== null && (
        <>
          {isGuiding(guidance) && <BearingLine target={getTarget(guidance)} />}
          {hasRoute(guidance) && !draftWaypoints && (
            <GuidedRoute guidance={guidance} />
          )}
        </>
      )}
      {draftWaypoints && <DraftRoute waypoints={draftWaypoints} />}
    </>
  );
}

function BearingLine({ target }: { readonly target: LatLon }): ReactNode {
  const { Line } = useMapFeature().engine;
  const color = useMapPalette().route;
  const fix = useFreshFix();
  if (fix === null) return null;

  return <Line positions={[fix, target]} color={color} width={sizes.outline} />;
}

/** The current leg and those after it. */
function GuidedRoute({ guidance }: { readonly guidance: Guidance }): ReactNode {
  const color = useMapPalette().route;
  const positions = useMemo(() => {
    const previous = getPreviousWaypoint(guidance);
    const remaining = listRemainingWaypoints(guidance);
    return previous === null ? remaining : [previous, ...remaining];
  }, [guidance]);

  return (
    <>
      <CulledLine
        positions={positions}
        color={color}
        width={ROUTE_LINE_WIDTH}
      />
      <WaypointMarkers
        waypoints={listRemainingWaypoints(guidance).map((waypoint) => ({
          ...waypoint,
          key: String(waypoint.number),
        }))}
        maxCount={MAX_MARKER_COUNT}
        highlightedIndex={0}
      />
    </>
  );
}

function DraftRoute({
  waypoints,
}: {
  readonly waypoints: readonly DraftWaypoint[];
}): ReactNode {
  const color = useMapPalette().route;
  const { showWaypoint, updateDraft } = useRoutesFeature().planner;
  const page = usePlannerState((state) => state.page);

  return (
    <>
      <CulledLine
        positions={waypoints}
        color={color}
        width={ROUTE_LINE_WIDTH}
      />
      <WaypointMarkers
        waypoints={waypoints.map((waypoint, index) => ({
          ...waypoint,
          number: index + 1,
        }))}
        maxCount={MAX_MARKER_COUNT}
        highlightedIndex={
          page.name === 'waypoint'
            ? waypoints.findIndex(({ key }) => key === page.key)
            : null
        }
        onPress={showWaypoint}
        onDragEnd={(key, position) =>
          updateDraft((draft) => moveWaypoint(draft, { ...position, key }))
        }
      />
    </>
  );
}
