import type { CoreServices } from '@/core/create-core';
import { catchAsError } from '@/core/errors/app-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import type { LocationFeature } from '@/features/location/create-location-feature';

import { SqliteTrackRepository } from './data/sqlite-track-repository';
import { connectRecorder } from './domain/connect-recorder';
import { createRecorder, type Recorder } from './domain/recorder';
import type { RecordingNotifier } from './domain/recording-notifier';
import { IDLE_STATE } from './domain/recording-store';
import { recoverRecording } from './domain/recover-recording';
import {
  createShownTrackStore,
  type ShownTrackStore,
} from './domain/shown-track-store';
import { createTracksStore, type TracksStore } from './domain/tracks-store';

export interface TracksFeature extends TracksStore, ShownTrackStore {
  readonly recorder: Recorder;
}

interface TracksDependencies extends Pick<
  CoreServices,
  'clock' | 'ticker' | 'database' | 'toasts'
> {
  readonly licence: Pick<LicenceFeature, 'getLimits'>;
  readonly location: LocationFeature;
  readonly recordingNotifier: RecordingNotifier;
}

export async function createTracksFeature(
  services: TracksDependencies
): Promise<TracksFeature> {
  const repository = new SqliteTrackRepository(services.database);
  const summaries = await repository.listTracks();
  const tracks = createTracksStore(
    summaries.filter(({ state }) => state === 'finished'),
    { ...services, repository }
  );
  const dependencies = { ...services, repository, tracks };

  const unfinishedTrack = summaries.find(({ state }) => state !== 'finished');
  const recorderState = unfinishedTrack
    ? await recoverRecording(unfinishedTrack, dependencies)
    : IDLE_STATE;
  const recorder = createRecorder(recorderState, dependencies);
  connectRecorder(recorder, dependencies);

  services.toasts.reportFailure(
    catchAsError('error.saveFailed', () => repository.purgeDeletedTracks())
  );
  return {
    ...tracks,
    ...createShownTrackStore(tracks),
    recorder,
  };
}
