import { NIGHT_MAP_TINT, sizes } from '@northing/design';
import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useMapFocusRequests } from '@/core/navigation/show-on-map';
import { useThemeName } from '@/core/theme/theme-context';
import { useIsForeground } from '@/core/use-is-foreground';
import {
  useActiveOfflineMap,
  useOfflineMapsFeature,
} from '@/features/offline-maps/presentation/offline-maps-context';
import { useReadinessFeature } from '@/features/readiness/presentation/readiness-context';
import { useSetting } from '@/features/settings/presentation/settings-context';

import type { MapCanvasHandle, MapCanvasProps } from '../../map-engine';
import { EntityLayer } from '../layers/entity-layer';
import { GridLayer } from '../layers/grid-layer';
import { ObjectDraftLayer } from '../layers/object-draft-layer';
import { ObjectLayer } from '../layers/object-layer';
import { OptionalLayer } from '../layers/optional-layer';
import { OwnPositionLayer } from '../layers/own-position-layer';
import { RouteLayer } from '../layers/route-layer';
import { SelectionLine } from '../layers/selection-line';
import { TrackLayer } from '../layers/track-layer';
import { useCameraState, useMapFeature } from '../map-context';
import { useSheetPositionHandler } from '../use-active-sheet';
import { useAddPoint } from './_use-add-point';

interface MapViewProps {
  readonly padding: MapCanvasProps['padding'];
  /** The distance from the top edge to the end of the top controls. */
  readonly topControlsHeight: number;
  /** The distance from the bottom edge to the top of the bar or the sheet. */
  readonly bottomControlsHeight: number;
}

/** Each layer subscribes to its own state, so an update skips the others. */
export function MapView({
  padding,
  topControlsHeight,
  bottomControlsHeight,
}: MapViewProps): ReactNode {
  const { engine, cameraController, setSelection, saveCamera } =
    useMapFeature();
  const { getTileUrlTemplate } = useOfflineMapsFeature();
  const { recordOnlineMapLoad } = useReadinessFeature();
  const offlineMap = useActiveOfflineMap();
  const baseLayer = useSetting('baseLayer');
  const isNight = useThemeName() === 'night';
  const isForeground = useIsForeground();
  const { width, height } = useCameraState((state) => state.viewportSize);
  const addPoint = useAddPoint();
  const pickPosition = useSheetPositionHandler();
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [initialCamera] = useState(() => {
    const { requestedCamera, camera } = cameraController.store.getState();
    return requestedCamera ?? camera;
  });

  useEffect(
    () =>
      cameraController.store.subscribe(({ requestedCamera }, previous) => {
        if (requestedCamera && requestedCamera !== previous.requestedCamera) {
          canvasRef.current?.moveCamera(requestedCamera);
        }
      }),
    [cameraController]
  );

  useEffect(() => {
    if (!isForeground) void saveCamera();
  }, [isForeground, saveCamera]);

  const cameraCenterY = (padding.top + height - padding.bottom) / 2;
  // The height around the camera's centre that no control covers.
  const uncoveredHeight =
    2 *
    Math.min(
      cameraCenterY - topControlsHeight,
      height - bottomControlsHeight - cameraCenterY
    );

  useMapFocusRequests((focus) => {
    setSelection(focus.selection ?? null);
    cameraController.fitFocus(focus, {
      width: width - sizes.mapButton,
      // The focused item adds a row to the bottom bar.
      height: Math.max(height / 3, uncoveredHeight - 2 * sizes.listRow),
    });
  });

  return (
    <engine.MapCanvas
      ref={canvasRef}
      initialCamera={initialCamera}
      baseLayer={baseLayer}
      tileOverlay={
        offlineMap && {
          ...offlineMap,
          urlTemplate: getTileUrlTemplate(offlineMap),
        }
      }
      tintColor={isNight ? NIGHT_MAP_TINT : null}
      padding={padding}
      onPress={pickPosition ?? (() => setSelection(null))}
      onLongPress={pickPosition ?? addPoint}
      onGestureStart={cameraController.handleGestureStart}
      onCameraMove={cameraController.handleCameraMove}
      onCameraIdle={cameraController.handleCameraIdle}
      onOnlineLoad={recordOnlineMapLoad}
    >
      <OptionalLayer settingName="showGrid">
        <GridLayer labelAreaHeight={Math.max(0, uncoveredHeight)} />
      </OptionalLayer>
      <OptionalLayer settingName="showTracks">
        <TrackLayer />
      </OptionalLayer>
      <RouteLayer />
      <SelectionLine />
      <OptionalLayer settingName="showObjects" selectionType="object">
        <ObjectLayer />
      </OptionalLayer>
      <OptionalLayer settingName="showTeam" selectionType="entity">
        <EntityLayer />
      </OptionalLayer>
      <ObjectDraftLayer />
      <OwnPositionLayer />
    </engine.MapCanvas>
  );
}
