import { splitPositionHistory } from '@northing/client';
import { applyAlpha } from '@northing/design';
import { memo, type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useGroupFeature } from '@/features/group/presentation/group-context';

import { useMapPalette } from '../use-map-palette';
import { CulledLine } from './culled-shapes';

const LINE_WIDTH_DP = 3;
const LINE_ALPHA = 0.7;

/** The recent positions of one entity, with gaps left open. */
export const PositionHistoryLines = memo(function PositionHistoryLines({
  entityId,
}: {
  readonly entityId: string;
}): ReactNode {
  const { positionHistory } = useGroupFeature();
  const { team } = useMapPalette();
  const { positions } = useStore(positionHistory.getStore(entityId));
  const segments = useMemo(
    () => splitPositionHistory(positions).filter(({ length }) => length > 1),
    [positions]
  );
  useEffect(() => {
    void positionHistory.watchEntity(entityId);
  }, [positionHistory, entityId]);

  return segments.map((segment, index) => (
    <CulledLine
      key={index}
      positions={segment}
      color={applyAlpha(team, LINE_ALPHA)}
      width={LINE_WIDTH_DP}
    />
  ));
});
