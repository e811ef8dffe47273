import { REQUEST_TIMEOUT_MS } from '@northing/client';
import { GOOGLE_MAP_TILES_ORIGIN } from '@northing/protocol';
import { z } from 'zod';

import type { MapView } from '../../../core/map/map-camera';

export type GoogleMapType = 'terrain' | 'satellite';

const sessionSchema = z.object({
  session: z.string(),
  /** Seconds since the epoch, as a string. */
  expiry: z.coerce.number(),
  tileWidth: z.number(),
});
const viewportSchema = z.object({ copyright: z.string() });

export interface GoogleSession {
  readonly expiresAtMs: number;
  readonly tileSize: number;
  /** The `session` and `key` parameters, which every request carries. */
  readonly credentials: string;
}

/** See https://developers.google.com/maps/documentation/tile/session_tokens */
export async function createGoogleSession(
  key: string,
  mapType: GoogleMapType
): Promise<GoogleSession> {
  const { region = '' } = new Intl.Locale(navigator.language).maximize();
  const body = await fetchJson(
    `/v1/createSession?${new URLSearchParams({ key })}`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        mapType,
        language: navigator.language,
        // The API takes two letters, and a tag such as `es-419` has digits.
        region: region.length === 2 ? region : 'US',
        ...(mapType === 'terrain' && { layerTypes: ['layerRoadmap'] }),
      }),
    }
  );

  const { session, expiry, tileWidth } = sessionSchema.parse(body);
  return {
    expiresAtMs: expiry * 1000,
    tileSize: tileWidth,
    credentials: String(new URLSearchParams({ session, key })),
  };
}

export function getGoogleTileUrl({ credentials }: GoogleSession): string {
  return `${GOOGLE_MAP_TILES_ORIGIN}/v1/2dtiles/{z}/{x}/{y}?${credentials}`;
}

/** Returns the data attribution that must be displayed with `view`. */
export async function fetchGoogleCopyright(
  { credentials }: GoogleSession,
  { camera, bounds }: MapView
): Promise<string> {
  const viewport = new URLSearchParams({
    zoom: String(Math.max(0, Math.round(camera.zoom))),
    north: bounds.n.toFixed(6),
    south: bounds.s.toFixed(6),
    east: bounds.e.toFixed(6),
    west: bounds.w.toFixed(6),
  });
  const body = await fetchJson(`/tile/v1/viewport?${credentials}&${viewport}`);
  return viewportSchema.parse(body).copyright;
}

async function fetchJson(path: string, init?: RequestInit): Promise<unknown> {
  const response = await fetch(GOOGLE_MAP_TILES_ORIGIN + path, {
    ...init,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok)
    throw new Error(`Map Tiles API answered with status ${response.status}`);
  return response.json();
}
