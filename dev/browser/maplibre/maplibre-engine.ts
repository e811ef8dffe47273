import 'maplibre-gl/dist/maplibre-gl.css';

import { setWorkerUrl } from 'maplibre-gl';

import type { MapEngine } from '@/features/map/map-engine';

import { MapLibreCanvas } from './maplibre-canvas';
import { MapLibreMarker } from './maplibre-marker';
import { MapLibreArea, MapLibreCircle, MapLibreLine } from './maplibre-shapes';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

/** Stands in for Google Maps. It has no online base layer. */
export const mapLibreEngine: MapEngine = {
  MapCanvas: MapLibreCanvas,
  Marker: MapLibreMarker,
  Line: MapLibreLine,
  Area: MapLibreArea,
  Circle: MapLibreCircle,
};
