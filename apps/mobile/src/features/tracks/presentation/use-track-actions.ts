import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { showOnMap } from '@/core/navigation/show-on-map';

import type { TrackSummary } from '../domain/track';
import { useTracksFeature } from './tracks-context';

/** Each action reports its own failure. */
interface TrackActions {
  /** Returns to the map, which draws and fits `track`. */
  readonly showTrackOnMap: (track: TrackSummary) => Promise<void>;
  /** Resolves to `true` if `track` was deleted. */
  readonly deleteTrackWithUndo: (track: TrackSummary) => Promise<boolean>;
}

export function useTrackActions(): TrackActions {
  const { toasts } = useCore();
  const { showTrack, deleteTrack, restoreTrack } = useTracksFeature();

  return {
    showTrackOnMap: async (track) => {
      const result = await showTrack(track.id);
      result.match((bounds) => showOnMap({ bounds }), toasts.showError);
    },
    deleteTrackWithUndo: async (track) => {
      const result = await deleteTrack(track);
      result.match(
        () =>
          toasts.showMessage(t('tracks.deleted', { name: track.name }), {
            label: t('common.undo'),
            onPress: () => toasts.reportFailure(restoreTrack(track)),
          }),
        toasts.showError
      );
      return result.isOk();
    },
  };
}
