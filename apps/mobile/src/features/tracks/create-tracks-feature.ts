import type { CoreServices } from '@/core/create-core';
import { catchAsError } from '@/core/errors/app-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import type { LocationFeature } from '@/features/location/create-location-feature';

import { SqliteTrackRepository } from './data/sqlite-track-repository';
import {
  createShownTrackStore,
  type ShownTrackStore,
} from './domain/shown-track-store';
import { createTracksStore, type TracksStore } from './domain/tracks-store';

export interface TracksFeature extends TracksStore, ShownTrackStore {}

interface TracksDependencies extends CoreServices {
  readonly licence: LicenceFeature;
  readonly location: LocationFeature;
}

export async function createTracksFeature(
  dependencies: TracksDependencies
): Promise<TracksFeature> {
  const { database, clock, toasts } = dependencies;
  const repository = new SqliteTrackRepository(database);
  const summaries = await repository.listTracks();
  const tracks = createTracksStore(
    summaries.filter(({ state }) => state === 'finished'),
    { repository, database, clock }
  );
  toasts.reportFailure(
    catchAsError('error.saveFailed', () => repository.purgeDeletedTracks())
  );

  return { ...tracks, ...createShownTrackStore(tracks) };
}
