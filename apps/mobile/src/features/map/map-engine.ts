import type { CameraPosition, LatLon } from '@northing/geo';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { Settings } from '@/features/settings/domain/settings';

export interface Camera extends CameraPosition {
  /** The true bearing that points up on the screen. */
  readonly headingDeg: number;
}

export interface TileOverlay {
  readonly urlTemplate: string;
  readonly minZoom: number;
  readonly maxZoom: number;
  readonly tileSize: number;
  readonly rowOrder: 'xyz' | 'tms';
}

export interface MapCanvasHandle {
  moveCamera(camera: Camera): void;
}

export interface MapCanvasProps {
  readonly ref: Ref<MapCanvasHandle>;
  readonly initialCamera: Camera;
  readonly baseLayer: Settings['baseLayer'];
  readonly tileOverlay: TileOverlay | null;
  /** Covers the tiles, beneath every shape and marker. */
  readonly tintColor: string | null;
  /** The camera centres between these, and the map's logo stays inside them. */
  readonly padding: { readonly top: number; readonly bottom: number };
  readonly onPress: (position: LatLon) => void;
  readonly onLongPress: (position: LatLon) => void;
  /** The user starts to move the camera; `onCameraIdle` ends the gesture. */
  readonly onGestureStart: () => void;
  readonly onCameraMove: (camera: Camera) => void;
  readonly onCameraIdle: (camera: Camera) => void;
  /** The map has been drawn, and the Internet is reachable. */
  readonly onOnlineLoad: () => void;
  /**
   * Only the engine's markers and shapes, at any depth. Mounted shapes must keep
   * their order: iOS loses a reordered area, and Android draws a reordered shape
   * with its first positions.
   */
  readonly children: ReactNode;
}

export interface MarkerProps {
  readonly position: LatLon;
  readonly label: string;
  /** The fixed size of the marker in dp. `children` must not overflow it. */
  readonly width: number;
  readonly height: number;
  /** The distance in dp from the top edge to the point at `position`. */
  readonly anchorY: number;
  readonly zIndex: number;
  /** Turns the marker with the map, clockwise from true north. */
  readonly rotationDeg?: number;
  readonly onPress?: () => void;
  /** Makes the marker draggable. On a phone, a long press starts the drag. */
  readonly onDragEnd?: (position: LatLon) => void;
  readonly children: ReactNode;
}

export interface LineProps {
  /** Joined by great circles, along which lengths and areas are measured. */
  readonly positions: readonly LatLon[];
  readonly color: string;
  readonly width: number;
  /** A press on the shape then does not reach the canvas. */
  readonly onPress?: () => void;
}

/** `positions` is an open ring: the first vertex is not repeated. */
export interface AreaProps extends LineProps {
  readonly fillColor: string;
}

export interface CircleProps {
  readonly center: LatLon;
  readonly radiusM: number;
  readonly fillColor: string;
}

/** The contract between the map screen and a map library. */
export interface MapEngine {
  readonly MapCanvas: ComponentType<MapCanvasProps>;
  readonly Marker: ComponentType<MarkerProps>;
  readonly Line: ComponentType<LineProps>;
  readonly Area: ComponentType<AreaProps>;
  readonly Circle: ComponentType<CircleProps>;
}
