import { formatCount, t } from '@/core/i18n/translate';

import { useRecorderState, useTracksState } from './tracks-context';

/** Returns the status line of the Tracks menu item. */
export function useTracksStatus(): string {
  const state = useRecorderState(({ recording }) => recording?.track.state);
  const trackCount = useTracksState(({ tracksById }) => tracksById.size);

  if (state === 'recording' || state === 'paused') {
    return t(`tracks.status.${state}`);
  }
  return trackCount === 0
    ? t('tracks.empty.title')
    : formatCount('tracks.count', trackCount);
}
