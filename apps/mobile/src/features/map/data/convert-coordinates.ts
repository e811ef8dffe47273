import { type LatLon, normalizeLongitude } from '@northing/geo';
import type { Camera as NativeCamera, LatLng } from 'react-native-maps';

import type { Camera } from '../map-engine';

export function convertToLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: normalizeLongitude(longitude) };
}

/** Android throws if `pitch` or `heading` is missing. */
export function convertToNativeCamera({
  center,
  zoom,
  headingDeg,
}: Camera): NativeCamera {
  return {
    center: convertToLatLng(center),
    zoom,
    heading: headingDeg,
    pitch: 0,
  };
}

/** Only Apple Maps omits `zoom`. */
export function convertFromNativeCamera({
  center,
  zoom = 0,
  heading,
}: NativeCamera): Camera {
  return { center: convertFromLatLng(center), zoom, headingDeg: heading };
}
