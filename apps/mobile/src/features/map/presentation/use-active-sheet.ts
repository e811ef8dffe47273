import type { LatLon } from '@northing/geo';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useCore } from '@/core/core-context';
import { pickPosition } from '@/features/objects/domain/edit-vertices';
import {
  useEditorState,
  useObjectsFeature,
} from '@/features/objects/presentation/objects-context';
import {
  usePlannerState,
  useRoutesFeature,
} from '@/features/routes/presentation/routes-context';

import type { MapScreenState } from '../create-map-feature';
import { useMapScreenState } from './map-context';

type ActiveSheet =
  MapScreenState['overlay'] | 'object-editor' | 'route-planner';

/** `name` is that of the marker at `position`, if the user pressed one. */
export type PositionHandler = (position: LatLon, name?: string) => void;

/**
 * Returns the one sheet that is shown over the map. A sheet of lower priority
 * keeps its draft, and is shown again when this one closes.
 */
export function useActiveSheet(): ActiveSheet {
  const overlay = useMapScreenState((state) => state.overlay);
  const isEditingObject = useEditorState(({ draft }) => draft !== null);
  const isPlanningRoute = usePlannerState(({ draft }) => draft !== null);

  if (overlay !== null) return overlay;
  if (isEditingObject) return 'object-editor';
  if (isPlanningRoute) return 'route-planner';
  return null;
}

/** Returns the active sheet's handler of map taps, or `null` if it has none. */
export function useSheetPositionHandler(): PositionHandler | null {
  const activeSheet = useActiveSheet();
  const { toasts } = useCore();
  const { editor } = useObjectsFeature();
  const { planner } = useRoutesFeature();

  return useMemo<PositionHandler | null>(() => {
    if (activeSheet !== 'object-editor' && activeSheet !== 'route-planner') {
      return null;
    }
    return (position, name) => {
      if (Keyboard.isVisible()) {
        // A tap that is meant to close the keyboard must not move a point.
        Keyboard.dismiss();
      } else if (activeSheet === 'object-editor') {
        editor.updateDraft((draft) => pickPosition(draft, position));
      } else {
        planner.addWaypoint(position, name).orTee(toasts.showError);
      }
    };
  }, [activeSheet, editor, planner, toasts]);
}
