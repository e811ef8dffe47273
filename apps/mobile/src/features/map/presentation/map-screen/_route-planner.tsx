import { sizes } from '@northing/design';
import { calculateBounds } from '@northing/geo';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetHeightContext } from '@/core/components/sheet';
import { isDraftModified } from '@/features/routes/domain/route-draft';
import { PlannerSheet } from '@/features/routes/presentation/planner-sheet';
import {
  usePlannerState,
  useRoutesFeature,
} from '@/features/routes/presentation/routes-context';

import { useMapFeature } from '../map-context';
import { useSheetHeight } from './_use-sheet-height';

/** The planner's sheet, which fits an opened route into the uncovered map. */
export function RoutePlanner(): ReactNode {
  const { cameraController } = useMapFeature();
  const { planner } = useRoutesFeature();
  const insets = useSafeAreaInsets();
  const routeId = usePlannerState(({ draft }) => draft?.original.id);
  const { sheetHeight, handleHeight } = useSheetHeight();

  function fitDraft(): void {
    const { draft } = planner.store.getState();
    const bounds = draft && calculateBounds(draft.waypoints);
    if (!bounds) return;

    const { width, height } = cameraController.store.getState().viewportSize;
    const uncoveredHeight = height - sheetHeight - insets.top - sizes.mapButton;
    cameraController.fitFocus(
      { bounds },
      {
        width: width - sizes.mapButton,
        height: Math.max(sizes.mapButton, uncoveredHeight - sizes.mapButton),
      }
    );
  }

  const handleOpen = useEffectEvent(() => {
    const { draft } = planner.store.getState();
    // A modified draft is returning from behind another sheet.
    if (draft && !isDraftModified(draft)) fitDraft();
  });
  const isLaidOut = sheetHeight > 0;
  useEffect(() => {
    if (isLaidOut) handleOpen();
  }, [isLaidOut, routeId]);

  return (
    <SheetHeightContext value={handleHeight}>
      <PlannerSheet onCoordinateEntered={fitDraft} />
    </SheetHeightContext>
  );
}
