import type { ExchangeTrack } from '@northing/formats';
import { Result } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { TrackSummary } from '@/features/tracks/domain/track';
import type { TracksStore } from '@/features/tracks/domain/tracks-store';

/** Loads the points of each of `summaries`. */
export async function loadTracks(
  summaries: readonly TrackSummary[],
  { loadPoints }: TracksStore
): AppResult<ExchangeTrack[]> {
  const results = await Promise.all(
    summaries.map(async ({ id, name }) =>
      (await loadPoints(id)).map((points) => ({ name, points }))
    )
  );
  return Result.combine(results);
}
