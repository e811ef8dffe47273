import type { MapEngine } from '../map-engine';
import { GoogleMapCanvas } from './google-map-canvas';
import { GoogleMarker } from './google-marker';
import { GoogleArea, GoogleCircle, GoogleLine } from './google-shapes';
import { MissingKeyCanvas } from './missing-key-canvas';
import { unmountWhileCovered } from './unmount-while-covered';

export function createGoogleMapEngine({
  hasMapKey,
}: {
  hasMapKey: boolean;
}): MapEngine {
  return {
    // Google's map view crashes the app when it is mounted without a key.
    MapCanvas: hasMapKey ? GoogleMapCanvas : MissingKeyCanvas,
    Marker: unmountWhileCovered(GoogleMarker),
    Line: unmountWhileCovered(GoogleLine),
    Area: unmountWhileCovered(GoogleArea),
    Circle: unmountWhileCovered(GoogleCircle),
  };
}
